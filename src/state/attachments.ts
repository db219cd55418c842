import { useEffect, useState } from 'react';
import { removeUnusedFiles, storeFile } from '@/data/storedFiles';
import { type Attachment, fileTypeOf, isPdf, PDF } from '@/domain/attachment';
import { LIMITS } from '@/domain/limits';
import { useTexts } from '@/i18n/context';
import { attachmentTexts } from '@/i18n/texts/attachments';
import { pickDocument } from '@/platform/documents';
import {
  pendingPhotos,
  type PickedImage,
  pickFromGallery,
  reencode,
  takePhoto,
} from '@/platform/images';
import { openPdf, release } from '@/platform/localFiles';
import { openSystemSettings } from '@/platform/systemSettings';
import { useAddresses } from './fileAddresses';
import { useStore } from './store';

type Source = 'gallery' | 'camera' | 'file' | 'pendingCamera';

interface Options {
  kind: 'photos' | 'receipts';
  value: Attachment[];
  onChange: (value: Attachment[]) => void;
  /** Android may end the app while a picker is open. */
  beforePicking?: () => Promise<void>;
}

export interface Attaching {
  kind: Options['kind'];
  items: { id: string; isPdf: boolean; needsPaper: boolean; address: string | null | undefined }[];
  problem: { message: string; openSettings?: (() => Promise<void>) | null } | null;
  onAdd: (source: Source) => Promise<void>;
  onRemove: (index: number) => void;
  onMove: (from: number, to: number) => void;
  onOpenPdf: (index: number) => Promise<void>;
}

/** Stores picked files at once, and removes those that are unused when the form closes. */
export function useAttachments({ kind, value, onChange, beforePicking }: Options): Attaching {
  const texts = useTexts(attachmentTexts);
  const store = useStore();
  const [written] = useState<string[]>([]);
  const [problem, setProblem] = useState<Attaching['problem']>(null);
  const addresses = useAddresses(value.map(({ filePath }) => filePath));
  const limit = kind === 'photos' ? LIMITS.photosPerVehicle : LIMITS.receiptsPerEntry;
  useEffect(() => () => void removeUnusedFiles(store, written), [store, written]);

  const refuse = (message: string): [] => {
    setProblem({ message });
    return [];
  };
  const keep = async (bytes: Uint8Array<ArrayBuffer>): Promise<Attachment[]> => {
    const { mime, extension } = fileTypeOf(bytes);
    const filePath = await storeFile(store, bytes, extension);
    written.push(filePath);
    return [{ id: store.newId(), filePath, mime }];
  };
  const keepImage = async (image: PickedImage): Promise<Attachment[]> => {
    if (image.pixels > LIMITS.megapixels * 1e6)
      return refuse(texts.tooManyPixels(LIMITS.megapixels));
    const bytes = await reencode(image, LIMITS.longEdge).catch(() => null);
    return bytes ? keep(bytes) : refuse(texts.unreadable);
  };
  const pickFile = async (): Promise<Attachment[]> => {
    const file = await pickDocument([PDF, 'image/*']);
    if (!file) return [];
    if (file.size > LIMITS.fileMegabytes * 1e6) return refuse(texts.tooLarge(LIMITS.fileMegabytes));
    const bytes = await file.read(0, file.size);
    if (!isPdf(bytes)) return keepImage({ uri: file.uri, pixels: 0, type: file.name });
    release(file.uri);
    return keep(bytes);
  };
  const pickImages = async (source: Source, room: number): Promise<Attachment[]> => {
    const picked = await (source === 'gallery'
      ? pickFromGallery(room)
      : source === 'camera'
        ? takePhoto()
        : pendingPhotos());
    if (picked === 'denied') {
      setProblem({ message: texts.cameraDenied, openSettings: openSystemSettings });
      return [];
    }
    if (picked.length > room) refuse(texts.atLimit[kind](limit));
    const added: Attachment[] = [];
    for (const image of picked.slice(0, room)) added.push(...(await keepImage(image)));
    return added;
  };

  return {
    kind,
    items: value.map(({ id, mime, filePath }, index) => ({
      id,
      isPdf: mime === PDF,
      needsPaper: filePath.endsWith('.png'),
      address: addresses[index],
    })),
    problem,
    async onAdd(source) {
      setProblem(null);
      const room = Math.max(0, limit - value.length);
      if (room === 0 && source !== 'pendingCamera') return void refuse(texts.atLimit[kind](limit));
      await beforePicking?.();
      const added = await (source === 'file' ? pickFile() : pickImages(source, room));
      if (added.length > 0) onChange([...value, ...added]);
    },
    onRemove(index) {
      setProblem(null);
      onChange(value.filter((_, other) => other !== index));
    },
    onMove(from, to) {
      const moved = [...value];
      moved.splice(to, 0, ...moved.splice(from, 1));
      onChange(moved);
    },
    onOpenPdf: (index) => openPdf(value[index]?.filePath ?? ''),
  };
}
