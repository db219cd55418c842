import { File, Paths } from 'expo-file-system';
import type { FilePrintOptions, FilePrintResult } from 'expo-print';
import { randomUUID } from 'node:crypto';

/** Leaves a file under a random name in the cache, as both phones do. */
export const printToFileAsync = jest.fn(
  async ({ html = '', width, height }: FilePrintOptions = {}): Promise<FilePrintResult> => {
    if (![width ?? 0, height ?? 0].every(Number.isInteger)) {
      throw new Error('Android takes the paper size in whole points.');
    }
    const file = new File(Paths.cache, `${randomUUID()}.pdf`);
    await file.write(new TextEncoder().encode(`%PDF-1.4\n${html}`));
    return { uri: file.uri, numberOfPages: 1 };
  },
);
