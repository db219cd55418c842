import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { backupPromptDismissedAt, isBackupDue } from '@/data/backupNeed';
import { useTexts } from '@/i18n/context';
import { backupNoticeTexts } from '@/i18n/texts/backupNotice';
import { useNavigate } from '@/state/routes';
import { useRead, useWrite } from '@/state/store';
import { Banner } from '@/ui/Banner';

export function BackupPrompt(): ReactNode {
  const texts = useTexts(backupNoticeTexts);
  const navigation = useNavigate();
  const write = useWrite();
  if (!useRead(['isBackupDue'], ({ db, now }) => isBackupDue(db, now())).data) return null;
  return (
    <Banner
      glyph={ShieldAlert}
      message={texts.prompt}
      action={texts.promptAction}
      onPress={() => navigation.navigate('Backup')}
      onDismiss={() =>
        write(({ db, now }) => backupPromptDismissedAt.write(db, now()), { leavesLog: true })
      }
    />
  );
}
