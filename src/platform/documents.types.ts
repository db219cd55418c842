/** A file that the owner picked. Nothing is read until asked for, so its size can refuse it. */
export interface PickedDocument {
  name: string;
  size: number;
  /** For the image decoder. */
  uri: string;
  /** Fewer bytes than asked for mean the end. */
  read: (offset: number, length: number) => Promise<Uint8Array<ArrayBuffer>>;
}

export type Chunk = string | Uint8Array<ArrayBuffer>;

/** A file on its way out. `write` hands over a piece at a time, so that none is held whole. */
export interface OutgoingDocument {
  name: string;
  mime: string;
  write: (append: (chunk: Chunk) => Promise<void>) => Promise<void>;
}
