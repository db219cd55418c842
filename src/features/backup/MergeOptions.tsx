import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useId } from 'react';
import { restoredRows } from '@/data/restore';
import { type MergeChoices, PLAIN_MERGE } from '@/domain/merge/merge';
import type { Twin } from '@/domain/merge/twins';
import { RECORD_TABLES, type Snapshot } from '@/domain/records';
import type { Backup } from '@/formats/backup/readBackup';
import { useTexts } from '@/i18n/context';
import { backupTexts } from '@/i18n/texts/backup';
import { Group, Section } from '@/ui/Card';
import { choicesOf, Segmented } from '@/ui/Segmented';
import { Toggle } from '@/ui/Toggle';

interface Props {
  mine: Snapshot;
  backup: Backup;
  twins: Twin[];
  value: MergeChoices;
  onChange: (value: MergeChoices) => void;
}

/** How many rows each of the two choices would save. */
async function countDeletions(mine: Snapshot, backup: Backup): Promise<number[]> {
  if (mine.Tombstone.length + backup.rows.Tombstone.length === 0) return [];
  const size = async (choices: Partial<MergeChoices>): Promise<number> => {
    const merged = await restoredRows(mine, backup, { ...PLAIN_MERGE, ...choices });
    return RECORD_TABLES.reduce((sum, table) => sum + merged[table].length, 0);
  };
  const plain = await size({});
  return [
    (await size({ keepDeletedThere: true })) - plain,
    (await size({ bringBackDeletedHere: true })) - plain,
  ];
}

export function MergeOptions({ mine, backup, twins, value, onChange }: Props): ReactNode {
  const texts = useTexts(backupTexts);
  const [deletedThere = 0, deletedHere = 0] =
    useQuery({
      queryKey: ['mergeDeletions', useId()],
      queryFn: () => countDeletions(mine, backup),
      staleTime: 'static',
      gcTime: 0,
    }).data ?? [];
  return (
    <>
      {twins.map((twin) => (
        <Section key={twin.theirs} title={texts.isSame(twin.name)}>
          <Segmented
            label={texts.isSame(twin.name)}
            choices={choicesOf(['same', 'different'], texts.sameChoices)}
            value={value.same.includes(twin) ? 'same' : 'different'}
            onChange={(answer) =>
              onChange({
                ...value,
                same: twins.filter((one) =>
                  one === twin ? answer === 'same' : value.same.includes(one),
                ),
              })
            }
          />
        </Section>
      ))}
      {deletedThere + deletedHere > 0 && (
        <Group>
          {deletedThere > 0 && (
            <Toggle
              label={texts.keepDeleted(deletedThere)}
              value={value.keepDeletedThere}
              onChange={(keepDeletedThere) => onChange({ ...value, keepDeletedThere })}
            />
          )}
          {deletedHere > 0 && (
            <Toggle
              label={texts.bringBack(deletedHere)}
              value={value.bringBackDeletedHere}
              onChange={(bringBackDeletedHere) => onChange({ ...value, bringBackDeletedHere })}
            />
          )}
        </Group>
      )}
    </>
  );
}
