/** A phone runs the app once, so there is nobody to wait for. */
export function claimExclusiveUse(_onWaiting: () => void): Promise<void> {
  return Promise.resolve();
}
