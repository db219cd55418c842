export const PDF = 'application/pdf';
export const JPEG = 'image/jpeg';
export const PNG = 'image/png';

/** A photo or receipt as a form holds it. Its file is stored already. */
export interface Attachment {
  id: string;
  filePath: string;
  mime: string;
}

export function isPdf(bytes: Uint8Array): boolean {
  return String.fromCharCode(...bytes.subarray(0, 1024)).includes('%PDF-');
}

/** Of a file that the app has stored or is about to. */
export function fileTypeOf(bytes: Uint8Array): { mime: string; extension: 'jpg' | 'png' | 'pdf' } {
  if (String.fromCharCode(...bytes.subarray(0, 4)) === '\x89PNG')
    return { mime: PNG, extension: 'png' };
  return isPdf(bytes) ? { mime: PDF, extension: 'pdf' } : { mime: JPEG, extension: 'jpg' };
}
