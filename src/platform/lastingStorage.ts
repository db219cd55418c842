/** Whether a browser has promised not to evict the data. Null on a phone, which never does. */
export function requestLastingStorage(): Promise<boolean | null> {
  return Promise.resolve(null);
}
