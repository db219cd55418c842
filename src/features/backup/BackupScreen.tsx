import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactNode, useState } from 'react';
import { backupDocument } from '@/data/backup';
import { automaticBackups, lastBackupAt } from '@/data/backupNeed';
import { useTexts } from '@/i18n/context';
import { backupTexts } from '@/i18n/texts/backup';
import { backupNoticeTexts } from '@/i18n/texts/backupNotice';
import { type BackupFolder, backupFolder } from '@/platform/backupFolder';
import { shareDocument } from '@/platform/documents';
import { useLastBackup } from '@/state/lastBackup';
import { useRead, useStore, useWrite } from '@/state/store';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Group, Section } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { useProgress } from '@/ui/Progress';
import { Screen } from '@/ui/Screen';
import { Toggle } from '@/ui/Toggle';
import { SafetyCopies } from './SafetyCopies';
import { StorageNote } from './StorageNote';

export function BackupScreen(): ReactNode {
  const texts = useTexts(backupTexts);
  const { automaticFailed } = useTexts(backupNoticeTexts);
  const store = useStore();
  const write = useWrite();
  const automatic = useRead(['automaticBackups'], ({ db }) => automaticBackups.read(db)).data;
  const [withFiles, setWithFiles] = useState(true);
  const [bar, track] = useProgress();

  const exportBackup = async (): Promise<void> => {
    const startedAt = store.now();
    await track(texts.exporting, (onProgress) =>
      shareDocument(backupDocument(store, { withFiles, onProgress })),
    );
    // A full disk must not make a backup that was handed over look failed.
    await write(({ db }) => lastBackupAt.write(db, startedAt), { leavesLog: true }).catch(
      () => undefined,
    );
  };
  const setAutomatic = async ({ pick }: BackupFolder, isOn: boolean): Promise<void> => {
    const folder = isOn ? await pick() : null;
    await write(
      ({ db }) =>
        folder
          ? automaticBackups.write(db, { folder, lastAt: 0, hasFailed: false })
          : automaticBackups.clear(db),
      { leavesLog: true },
    );
  };

  const footer = (
    <>
      {bar}
      <Button label={texts.export} onPress={exportBackup} />
    </>
  );
  return (
    <Screen title={texts.title} footer={footer}>
      <Section note={texts.about}>
        <Group>
          <ListRow glyph={ShieldCheck} title={useLastBackup()} />
          <Toggle
            label={texts.withFiles}
            detail={texts.withFilesHint}
            value={withFiles}
            onChange={setWithFiles}
          />
          {backupFolder && (
            <Toggle
              label={texts.automatic}
              detail={texts.automaticHint}
              value={Boolean(automatic && !automatic.hasFailed)}
              onChange={setAutomatic.bind(null, backupFolder)}
            />
          )}
        </Group>
      </Section>
      {automatic?.hasFailed && <Banner tone="warning" message={automaticFailed} />}
      <StorageNote />
      <SafetyCopies />
    </Screen>
  );
}
