/** A file that the owner picked. Nothing is read until asked for, so its size can refuse it. */
export interface PickedDocument {
  name: string;
  size: number;
  bytes: () => Promise<Uint8Array<ArrayBuffer>>;
  /** From the start, in large chunks. May be called again. */
  chunks: () => AsyncIterable<Uint8Array>;
}

/** Lets the owner pick any file. Null if they cancel. */
export type PickDocument = () => Promise<PickedDocument | null>;

export interface OutgoingDocument {
  name: string;
  mime: string;
  /** Text is written as UTF-8. */
  chunks: Iterable<string | Uint8Array> | AsyncIterable<string | Uint8Array>;
}

/** Opens the share sheet, or downloads in a browser. It also resolves if the owner cancels. */
export type ShareDocument = (document: OutgoingDocument) => Promise<void>;
