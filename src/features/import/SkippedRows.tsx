import type { ReactNode } from 'react';
import type { Skipped } from '@/formats/import/interpret';
import { useFormat, useTexts } from '@/i18n/context';
import { importTexts } from '@/i18n/texts/import';
import { Group, Section } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { Paged } from '@/ui/Paged';

export function SkippedRows({ skipped }: { skipped: Skipped[] }): ReactNode {
  const texts = useTexts(importTexts);
  const format = useFormat();
  if (skipped.length === 0) return null;
  // Duplicates need no attention, so they must not hide the rows that do.
  const ordered = [false, true].flatMap((isDuplicate) =>
    skipped.filter(({ reason }) => (reason === 'duplicate') === isDuplicate),
  );
  return (
    <Section title={texts.skipped(format.number(skipped.length))}>
      <Paged items={ordered}>
        {(shown) => (
          <Group>
            {shown.map(({ sheet, line, reason }, index) => (
              <ListRow
                key={index}
                title={texts.line(line)}
                detail={sheet}
                value={texts.reason[reason]}
              />
            ))}
          </Group>
        )}
      </Paged>
    </Section>
  );
}
