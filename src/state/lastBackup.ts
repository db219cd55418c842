import { lastBackupAt } from '@/data/backupNeed';
import { localTimeAt } from '@/domain/time';
import { useFormat, useTexts } from '@/i18n/context';
import { backupNoticeTexts } from '@/i18n/texts/backupNotice';
import { useRead } from './store';

/** When the last backup was exported, in words. */
export function useLastBackup(): string {
  const texts = useTexts(backupNoticeTexts);
  const format = useFormat();
  const at = useRead(['lastBackupAt'], ({ db }) => lastBackupAt.read(db)).data;
  if (at === undefined) return '';
  return at === null ? texts.never : texts.last(format.date(localTimeAt(at)));
}
