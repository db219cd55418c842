export const PDF = 'application/pdf';
export const JPEG = 'image/jpeg';

/** A photo or receipt as a form holds it. Its file is stored already. */
export interface Attachment {
  id: string;
  filePath: string;
  mime: string;
}

export function isPdf(bytes: Uint8Array): boolean {
  return String.fromCharCode(...bytes.subarray(0, 1024)).includes('%PDF-');
}
