import type { ReactNode } from 'react';
import type { Placed } from '@/domain/figures/order';
import { useTexts } from '@/i18n/context';
import { entryValues } from '@/i18n/entryValues';
import type { Format } from '@/i18n/format';
import { termTexts } from '@/i18n/texts/terms';
import { useNavigate } from '@/state/routes';
import { Group, Section } from '@/ui/Card';
import { EntryIcon } from '@/ui/EntryIcon';
import { ListRow } from '@/ui/ListRow';
import { Paged } from '@/ui/Paged';

interface Props {
  title: string;
  note?: string;
  /** Oldest first. They are shown newest first. */
  entries: readonly Placed[];
  format: Format;
}

export function EntryLinks({ title, note, entries, format }: Props): ReactNode {
  const { entryType } = useTexts(termTexts);
  const navigation = useNavigate();
  if (entries.length === 0) return null;
  return (
    <Section title={title} note={note}>
      <Paged items={[...entries].reverse()}>
        {(shown) => (
          <Group>
            {shown.map(({ entry, localTime }) => (
              <ListRow
                key={entry.id}
                leading={<EntryIcon type={entry.type} />}
                title={`${entryType[entry.type]}, ${format.date(localTime)}`}
                detail={entryValues(entry, format)}
                onPress={() => navigation.navigate('EntryEditor', { entryId: entry.id })}
              />
            ))}
          </Group>
        )}
      </Paged>
    </Section>
  );
}
