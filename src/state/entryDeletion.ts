import { deleteEntries, restoreEntries } from '@/data/entries';
import { pathsOf, removeUnusedFiles } from '@/data/storedFiles';
import { useTexts } from '@/i18n/context';
import { commonTexts } from '@/i18n/texts/common';
import { entryTexts } from '@/i18n/texts/entries';
import { useStore, useWrite } from './store';

interface UndoNotice {
  message: string;
  action: { label: string; onPress: () => Promise<void> };
  onLapse: () => void;
}

/** Deletes entries, and returns the notice that can bring them back. Their files go when it does. */
export function useDeleteEntries(): (ids: readonly string[]) => Promise<UndoNotice> {
  const texts = useTexts(entryTexts);
  const { undo } = useTexts(commonTexts);
  const store = useStore();
  const write = useWrite();
  return async (ids) => {
    const deleted = await write(() => deleteEntries(store, ids));
    return {
      message: texts.deleted(ids.length),
      action: { label: undo, onPress: () => write(() => restoreEntries(store, deleted)) },
      onLapse: () => void removeUnusedFiles(store, pathsOf(deleted.receipts)),
    };
  };
}
