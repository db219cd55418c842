import { File, Paths } from 'expo-file-system';
import { randomUUID } from 'node:crypto';

export const SaveFormat = { JPEG: 'jpeg' };

/** An image is its size as text, with tags after it. Saving keeps the size alone. */
export const ImageManipulator = {
  manipulate: (uri: string, { maxWidth = Infinity, maxHeight = Infinity } = {}) => ({
    release() {},
    async renderAsync() {
      const [, width, height] = /^(\d+)x(\d+)/
        .exec(new TextDecoder().decode(await new File(uri).bytes()))!
        .map(Number);
      const scale = Math.min(1, maxWidth / width!, maxHeight / height!);
      return {
        release() {},
        async saveAsync({ format }: { format: string }) {
          const saved = new File(Paths.cache, `${randomUUID()}.${format}`);
          await saved.write(
            new TextEncoder().encode(`${width! * scale}x${height! * scale} ${format}`),
          );
          return { uri: saved.uri };
        },
      };
    },
  }),
};
