/** A file that the owner picked. Nothing is read until asked for, so its size can refuse it. */
export interface PickedDocument {
  name: string;
  size: number;
  bytes: () => Promise<Uint8Array>;
}
