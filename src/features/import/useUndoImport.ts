import { type PastImport, undoImport } from '@/data/import';
import { useTexts } from '@/i18n/context';
import { importTexts } from '@/i18n/texts/import';
import { termTexts } from '@/i18n/texts/terms';
import { useWrite } from '@/state/store';
import { useDialogs } from '@/ui/dialogs';

/** Asks first, and tells whether it was undone. */
export function useUndoImport(): (past: PastImport) => Promise<boolean> {
  const texts = useTexts(importTexts);
  const terms = useTexts(termTexts);
  const write = useWrite();
  const { confirm, notify } = useDialogs();
  return async (past) => {
    const question = {
      title: past.fileName,
      message: texts.undoMessage(terms.entries(past.entries)),
    };
    if (!(await confirm({ ...question, action: texts.undo, danger: true }))) return false;
    await write((store) => undoImport(store, past));
    notify({ message: texts.undone });
    return true;
  };
}
