import { type ReactNode, useState } from 'react';
import { changeEntries, restoreEntries } from '@/data/entries';
import { buildEntry, type Entry, type EntryType, isFill } from '@/domain/entry';
import { entryTypesOf, type Vehicle } from '@/domain/vehicle';
import { useTexts } from '@/i18n/context';
import { commonTexts } from '@/i18n/texts/common';
import { entryTexts } from '@/i18n/texts/entries';
import { termTexts } from '@/i18n/texts/terms';
import { useDeleteEntries } from '@/state/entryDeletion';
import { useSession } from '@/state/session';
import { useWrite } from '@/state/store';
import { Button } from '@/ui/Button';
import { Columns } from '@/ui/Columns';
import { useDialogs } from '@/ui/dialogs';
import { choicesOf } from '@/ui/Segmented';
import { ChoiceSheet } from '@/ui/Select';

export function SelectionActions({
  vehicle,
  ids,
  onDone,
}: {
  vehicle: Vehicle;
  ids: string[];
  onDone: () => void;
}): ReactNode {
  const texts = useTexts(entryTexts);
  const terms = useTexts(termTexts);
  const common = useTexts(commonTexts);
  const write = useWrite();
  const deleteEntries = useDeleteEntries();
  const { confirm, confirmDelete, notify } = useDialogs();
  const others = useSession().vehicles.filter(({ id }) => id !== vehicle.id);
  const [sheet, setSheet] = useState<'move' | 'type' | null>(null);
  const [isWriting, setWriting] = useState(false);
  const disabled = ids.length === 0 || isWriting;
  // A second change would take the first one's result for the state to undo to.
  const alone = <Result,>(work: Promise<Result>): Promise<Result> => {
    setWriting(true);
    return work.finally(() => setWriting(false));
  };

  const change = async (message: string, changed: (entry: Entry) => Entry): Promise<void> => {
    const former = await alone(write((store) => changeEntries(store, ids, changed)));
    notify({
      message,
      action: {
        label: common.undo,
        onPress: () => write((store) => restoreEntries(store, former)),
      },
    });
    onDone();
  };
  const retype = async (type: EntryType | null): Promise<void> => {
    if (
      !type ||
      !(await confirm({
        title: texts.changeType,
        message: texts.changeTypeWarning,
        action: texts.changeType,
      }))
    )
      return;
    await change(texts.retyped, (entry) =>
      entry.type === type
        ? entry
        : buildEntry({
            ...entry,
            type,
            co2Kg: null,
            fuelType: vehicle.fuelType,
            fullFill: isFill(entry.type) ? entry.fullFill : type === 'fuel',
          }),
    );
  };
  const remove = async (): Promise<void> => {
    if (!(await confirmDelete(texts.deleteSeveral(terms.entries(ids.length))))) return;
    notify(await alone(deleteEntries(ids)));
    onDone();
  };

  return (
    <>
      <Columns least={96}>
        {others.length > 0 && (
          <Button
            kind="secondary"
            label={texts.move}
            style={{ paddingHorizontal: 0 }}
            disabled={disabled}
            onPress={() => setSheet('move')}
          />
        )}
        <Button
          kind="secondary"
          label={texts.type}
          disabled={disabled}
          onPress={() => setSheet('type')}
        />
        <Button kind="danger" label={common.delete} disabled={disabled} onPress={remove} />
      </Columns>
      {sheet === 'move' && (
        <ChoiceSheet<Vehicle | null>
          label={texts.moveTo}
          choices={others.map((value) => ({ value, label: value.name }))}
          value={null}
          onChange={(to) =>
            to && change(texts.moved(to.name), (entry) => ({ ...entry, vehicleId: to.id }))
          }
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'type' && (
        <ChoiceSheet<EntryType | null>
          label={texts.changeType}
          choices={choicesOf(
            entryTypesOf(vehicle).filter((type) => type !== 'reading'),
            terms.entryType,
          )}
          value={null}
          onChange={retype}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
