import { useState } from 'react';
import { answerFinding, undoAnswer } from '@/data/logFixes';
import type { Finding, Fix } from '@/domain/check/finding';
import { useTexts } from '@/i18n/context';
import { commonTexts } from '@/i18n/texts/common';
import { logCheckTexts } from '@/i18n/texts/logCheck';
import { useWrite } from '@/state/store';
import { useDialogs } from '@/ui/dialogs';

interface Answering {
  answer: (finding: Finding, fix: Fix | null) => Promise<void>;
  /** A long log takes a moment to be checked again. Until then, these must not be offered. */
  answered: readonly Finding[];
}

export function useAnswer(): Answering {
  const texts = useTexts(logCheckTexts);
  const common = useTexts(commonTexts);
  const write = useWrite();
  const { notify } = useDialogs();
  const [answered, setAnswered] = useState<Finding[]>([]);

  const messageOf = (fix: Fix | null): string => {
    if (!fix) return texts.confirmed;
    if (fix.action === 'mergeInto') return texts.merged;
    return fix.action === 'recordReplacement' ? texts.recorded : texts.corrected;
  };
  const answer: Answering['answer'] = async (finding, fix) => {
    const undo = await write((store) => answerFinding(store, finding, fix));
    setAnswered((earlier) => [...earlier, finding]);
    notify({
      message: messageOf(fix),
      action: { label: common.undo, onPress: () => write((store) => undoAnswer(store, undo)) },
    });
  };
  return { answer, answered };
}
