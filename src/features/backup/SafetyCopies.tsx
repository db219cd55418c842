import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { returnToCopy } from '@/data/returnToCopy';
import {
  deleteSafetyCopies,
  listSafetyCopies,
  type SafetyCopy,
  safetyCopyBytes,
} from '@/data/safetyCopies';
import { localTimeAt } from '@/domain/time';
import { useFormat, useTexts } from '@/i18n/context';
import { backupTexts } from '@/i18n/texts/backup';
import { useRead, useWrite } from '@/state/store';
import { Group, Section } from '@/ui/Card';
import { useDialogs } from '@/ui/dialogs';
import { ListRow } from '@/ui/ListRow';

export function SafetyCopies(): ReactNode {
  const texts = useTexts(backupTexts);
  const format = useFormat();
  const write = useWrite();
  const { confirm, confirmDelete, notify } = useDialogs();
  const { data } = useRead(['safetyCopies'], async (store) => ({
    copies: await listSafetyCopies(store.db),
    bytes: await safetyCopyBytes(store),
  }));
  if (!data?.copies.length) return null;

  const dateOf = ({ takenAt }: SafetyCopy): string => format.dateAndTime(localTimeAt(takenAt));
  const goBack = async (copy: SafetyCopy): Promise<void> => {
    if (
      !(await confirm({
        title: texts.returnTitle(dateOf(copy)),
        message: texts.returnMessage,
        action: texts.returnAction,
      }))
    )
      return;
    await write((store) => returnToCopy(store, copy));
    notify({ message: texts.returned });
  };
  const free = async (): Promise<void> => {
    if (await confirmDelete(texts.freeTitle)) await write(deleteSafetyCopies, { leavesLog: true });
  };
  return (
    <Section title={texts.copies} note={texts.copiesNote}>
      <Group>
        {data.copies.map((copy) => (
          <ListRow
            key={copy.dump}
            glyph={Undo}
            title={texts.before[copy.before]}
            detail={dateOf(copy)}
            onPress={() => goBack(copy)}
          />
        ))}
        <ListRow
          color="danger"
          title={texts.freeSpace(`${format.number(Math.max(0.1, data.bytes / 1e6), 1)} MB`)}
          trailing={null}
          onPress={free}
        />
      </Group>
    </Section>
  );
}
