/**
 * The app's own flat folder of photos, receipts and safety copies. Names are generated and
 * relative, since the iOS container moves with updates.
 */
export interface FileStore {
  write: (name: string, bytes: Uint8Array<ArrayBuffer>) => Promise<void>;
  /** Rejects if the file is missing. */
  read: (name: string) => Promise<Uint8Array<ArrayBuffer>>;
  /** A missing file is no error. */
  remove: (name: string) => Promise<void>;
  list: () => Promise<StoredFile[]>;
}

export interface StoredFile {
  name: string;
  size: number;
}
