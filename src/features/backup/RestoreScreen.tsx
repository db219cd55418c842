import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { type ReactNode, useState } from 'react';
import { readSnapshot } from '@/data/snapshot';
import { readBackup } from '@/formats/backup/readBackup';
import { BackupRefusal } from '@/formats/backup/refusal';
import { useTexts } from '@/i18n/context';
import { backupTexts } from '@/i18n/texts/backup';
import { pickDocument } from '@/platform/documents';
import { useStore } from '@/state/store';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { useProgress } from '@/ui/Progress';
import { Screen } from '@/ui/Screen';
import { type Picked, RestoreReview } from './RestoreReview';

export function RestoreScreen(): ReactNode {
  const texts = useTexts(backupTexts);
  const { db } = useStore();
  const [picked, setPicked] = useState<Picked | null>(null);
  const [refusal, setRefusal] = useState<BackupRefusal | null>(null);
  const [bar, track] = useProgress();

  const pick = async (): Promise<void> => {
    const file = await pickDocument();
    if (!file) return;
    try {
      setRefusal(null);
      const backup = await track(texts.checking, (onProgress) => readBackup(file, { onProgress }));
      setPicked({ file, backup, mine: await db.transaction().execute(readSnapshot) });
    } catch (error) {
      if (!(error instanceof BackupRefusal)) throw error;
      setRefusal(error);
    }
  };

  if (picked) return <RestoreReview {...picked} />;
  return (
    <Screen title={texts.restore}>
      <EmptyState glyph={ArchiveRestore} title={texts.restore} message={texts.restoreHint}>
        {refusal && (
          <Banner tone="danger" message={`${texts.refusal[refusal.reason]} ${texts.unchanged}`} />
        )}
        {bar}
        <Button label={texts.pick} onPress={pick} />
      </EmptyState>
    </Screen>
  );
}
