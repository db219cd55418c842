import type { ReactNode } from 'react';
import type { ImportFile } from '@/formats/import/readFile';
import type { Mapping } from '@/formats/import/source';
import { useTexts } from '@/i18n/context';
import { importTexts } from '@/i18n/texts/import';
import { Group, Section } from '@/ui/Card';
import { More } from '@/ui/More';
import { Select } from '@/ui/Select';

const ROLES = [
  'date',
  'odometer',
  'trip',
  'quantity',
  'unitPrice',
  'total',
  'type',
  'full',
  'missed',
  'note',
] as const;
const MOST_COLUMNS = 100;

interface Props {
  file: ImportFile;
  mappings: Record<number, Mapping>;
  onChange: (mappings: Record<number, Mapping>) => void;
}

/** Open for a hand-kept sheet. A known app's columns need no checking. */
export function ColumnMapping({ file, mappings, onChange }: Props): ReactNode {
  const texts = useTexts(importTexts);
  return (
    <More label={texts.columns} startsOpen={file.source.name === '' && file.parts.length === 1}>
      {file.parts.map(({ headers, rows, columns, sheet, source }, index) => {
        if (source.name !== '' && Object.keys(columns).length === 0) return null;
        const mapping = mappings[index] ?? columns;
        const choices = headers.slice(0, MOST_COLUMNS).map((header, value) => ({
          value,
          label: header.slice(0, 60) || texts.column(value + 1),
          detail: rows[0]?.cells[value]?.slice(0, 60),
        }));
        // A column has one role, so choosing it for another frees it.
        const assign = (role: (typeof ROLES)[number], column: number | undefined): void => {
          const others = Object.entries(mapping).filter(
            ([name, taken]) => name !== role && taken !== column,
          );
          onChange({
            ...mappings,
            [index]: Object.fromEntries(
              column === undefined ? others : [...others, [role, column]],
            ),
          });
        };
        return (
          <Section
            key={index}
            title={
              file.parts.length > 1
                ? `${sheet} ${texts.line(rows[0]?.line ?? 1)}`.trim()
                : undefined
            }
          >
            <Group>
              {ROLES.map((role) => (
                <Select
                  key={role}
                  label={texts.role[role]}
                  choices={[
                    {
                      value: undefined,
                      label:
                        role === 'date' && 'day' in mapping
                          ? [mapping.day, mapping.month, mapping.year]
                              .map((column) => headers[column ?? -1])
                              .join(', ')
                          : texts.noColumn,
                    },
                    ...choices,
                  ]}
                  value={mapping[role]}
                  onChange={(column) => assign(role, column)}
                />
              ))}
            </Group>
          </Section>
        );
      })}
    </More>
  );
}
