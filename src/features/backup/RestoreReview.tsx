import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type ReactNode, useId, useState } from 'react';
import { currenciesDiffer, restoreBackup, restoredRows, type RestoreMode } from '@/data/restore';
import { renamedAsIn } from '@/domain/merge/aliases';
import { changesBetween } from '@/domain/merge/changes';
import { type MergeChoices, PLAIN_MERGE } from '@/domain/merge/merge';
import { findTwins } from '@/domain/merge/twins';
import { RECORD_TABLES, type Snapshot } from '@/domain/records';
import { localTimeAt } from '@/domain/time';
import type { Backup, BackupFile } from '@/formats/backup/readBackup';
import { useFormat, useTexts } from '@/i18n/context';
import { backupTexts } from '@/i18n/texts/backup';
import { useNavigate } from '@/state/routes';
import { useWrite } from '@/state/store';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Group, Section } from '@/ui/Card';
import { useDialogs } from '@/ui/dialogs';
import { ListRow } from '@/ui/ListRow';
import { Pending } from '@/ui/Pending';
import { useProgress } from '@/ui/Progress';
import { Screen } from '@/ui/Screen';
import { choicesOf, Segmented } from '@/ui/Segmented';
import { Table } from '@/ui/Table';
import { MergeOptions } from './MergeOptions';

export interface Picked {
  file: BackupFile;
  backup: Backup;
  mine: Snapshot;
}

export function RestoreReview({ file, backup, mine }: Picked): ReactNode {
  const texts = useTexts(backupTexts);
  const format = useFormat();
  const navigation = useNavigate();
  const write = useWrite();
  const { confirm, notify } = useDialogs();
  const { rows } = backup;
  const isEmpty = mine.Vehicle.length + mine.Tariff.length === 0;
  const [twins] = useState(() => findTwins(mine, rows));
  const [way, setWay] = useState<'merge' | 'replace'>(isEmpty ? 'replace' : 'merge');
  const [choices, setChoices] = useState<MergeChoices>({ ...PLAIN_MERGE, same: twins });
  const [bar, track] = useProgress();
  const mode: RestoreMode = way === 'replace' ? way : choices;
  const isRefused = way === 'merge' && currenciesDiffer(mine, rows);
  const planned = useQuery({
    queryKey: ['restoreChanges', useId(), mode],
    queryFn: async () => {
      if (isRefused || isEmpty) return [];
      const after = await restoredRows(mine, backup, mode);
      const all = await changesBetween(await renamedAsIn(after, mine), after);
      return all.filter(
        ({ added, changed, deleted }) => added.length + changed.length + deleted.length > 0,
      );
    },
    placeholderData: keepPreviousData,
    structuralSharing: false,
    staleTime: 'static',
    gcTime: 0,
  });
  const changes = planned.data;
  const withoutFile = [...rows.VehiclePhoto, ...rows.Receipt].filter(
    ({ filePath }) => !backup.fileNames.has(filePath),
  ).length;

  const start = async (): Promise<void> => {
    const question = {
      title: texts.replaceTitle,
      message: texts.replaceMessage,
      action: texts.modes.replace,
      danger: true,
    };
    if (way === 'replace' && !isEmpty && !(await confirm(question))) return;
    await track(texts.restoring, (report) =>
      write((store) => restoreBackup(store, { file, backup }, mode, report)),
    );
    notify({ message: way === 'merge' ? texts.merged : texts.restored });
    if (navigation.isFocused()) navigation.popTo('Home', { screen: 'Timeline' });
  };

  const footer = (
    <>
      {bar}
      <Button
        label={isEmpty ? texts.start : texts.modes[way]}
        disabled={isRefused || !changes || planned.isPlaceholderData}
        onPress={start}
      />
    </>
  );
  return (
    <Screen title={texts.restore} footer={footer}>
      <Section title={texts.from(format.dateAndTime(localTimeAt(backup.createdAt)))}>
        <Group testID="backup-summary">
          {RECORD_TABLES.filter((table) => rows[table].length > 0 || table === 'Vehicle').map(
            (table) => (
              <ListRow
                key={table}
                title={texts.table[table]}
                detail={
                  table === 'Vehicle'
                    ? rows.Vehicle.slice(0, 10)
                        .map(({ name }) => name)
                        .join(', ')
                    : null
                }
                value={format.number(rows[table].length)}
              />
            ),
          )}
        </Group>
      </Section>
      {withoutFile > 0 && <Banner message={texts.withoutFiles(withoutFile)} />}
      {!isEmpty && (
        <Section note={texts.modeHint[way]}>
          <Segmented
            label={texts.mode}
            choices={choicesOf(['merge', 'replace'], texts.modes)}
            value={way}
            onChange={setWay}
          />
        </Section>
      )}
      {isRefused && (
        <Banner
          tone="danger"
          message={texts.currencies(rows.Settings[0]?.currency ?? '', format.locale.currency)}
        />
      )}
      {way === 'merge' && !isRefused && (
        <MergeOptions
          mine={mine}
          backup={backup}
          twins={twins}
          value={choices}
          onChange={setChoices}
        />
      )}
      {!isEmpty && !isRefused && changes?.length === 0 && <Banner message={texts.nothingChanges} />}
      {!changes && <Pending read={planned} />}
      {changes && changes.length > 0 && (
        <Table
          label={texts.onThisDevice}
          narrow
          head={[texts.onThisDevice, texts.added, texts.changed, texts.deleted]}
          rows={changes.map(({ table, added, changed, deleted }) => [
            texts.table[table],
            ...[added, changed, deleted].map(({ length }) => format.number(length)),
          ])}
        />
      )}
    </Screen>
  );
}
