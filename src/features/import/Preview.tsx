import type { ReactNode } from 'react';
import type { Share } from '@/data/importPlan';
import { localTimeOf } from '@/domain/time';
import { useTexts } from '@/i18n/context';
import { entryValues } from '@/i18n/entryValues';
import type { Format } from '@/i18n/format';
import { entryTexts } from '@/i18n/texts/entries';
import { importTexts } from '@/i18n/texts/import';
import { termTexts } from '@/i18n/texts/terms';
import { Group, Section } from '@/ui/Card';
import { EntryIcon } from '@/ui/EntryIcon';
import { ListRow } from '@/ui/ListRow';

const ROWS = 10;

/** The first rows, as they will be stored. */
export function Preview({ shares, format }: { shares: Share[]; format: Format }): ReactNode {
  const { noPrice, partial } = useTexts(entryTexts);
  const { entryType } = useTexts(termTexts);
  const { preview } = useTexts(importTexts);
  const rows = shares
    .flatMap(({ vehicle, entries }) => entries.slice(0, ROWS).map((entry) => ({ vehicle, entry })))
    .slice(0, ROWS);
  if (rows.length === 0) return null;
  return (
    <Section title={preview}>
      <Group>
        {rows.map(({ vehicle, entry }, index) => (
          <ListRow
            key={index}
            testID="preview-row"
            leading={<EntryIcon type={entry.type} />}
            title={format.date(localTimeOf(entry))}
            detail={[
              entryType[entry.type],
              entryValues({ ...entry, totalCost: null }, format.forVehicle(vehicle)),
              entry.type === 'fuel' && !entry.fullFill && partial,
              entry.note?.slice(0, 80),
            ]
              .filter(Boolean)
              .join(' · ')}
            value={
              entry.totalCost === null
                ? entry.type === 'reading'
                  ? null
                  : noPrice
                : format.money(entry.totalCost)
            }
          />
        ))}
      </Group>
    </Section>
  );
}
