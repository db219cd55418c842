import { useEffect } from 'react';
import { backUpAutomatically } from '@/data/automaticBackup';
import { automaticBackups } from '@/data/backupNeed';
import { sweepUnusedFiles } from '@/data/storedFiles';
import { useTexts } from '@/i18n/context';
import { backupNoticeTexts } from '@/i18n/texts/backupNotice';
import { backupFolder } from '@/platform/backupFolder';
import { useReturns } from '@/state/clock';
import { useSession } from '@/state/session';
import { useRead, useStore, useWrite } from '@/state/store';
import { useDialogs } from '@/ui/dialogs';
import { useLastingStorage } from './StorageNote';

export function Housekeeping(): null {
  const store = useStore();
  const write = useWrite();
  const { notify } = useDialogs();
  const { automaticFailed } = useTexts(backupNoticeTexts);
  const returns = useReturns();
  const automatic = useRead(['automaticBackups'], ({ db }) => automaticBackups.read(db)).data;
  const { folder, hasFailed } = automatic ?? {};
  useLastingStorage(useSession().active !== null);

  // What these two cannot do now, they do at the next start.
  useEffect(() => void sweepUnusedFiles(store).catch(() => undefined), [store]);
  useEffect(() => {
    if (!backupFolder || !folder) return;
    if (hasFailed) return notify({ message: automaticFailed });
    backUpAutomatically(store, backupFolder)
      .then((tried) => (tried ? write(() => Promise.resolve(), { leavesLog: true }) : undefined))
      .catch(() => undefined);
  }, [store, write, notify, automaticFailed, folder, hasFailed, returns]);
  return null;
}
