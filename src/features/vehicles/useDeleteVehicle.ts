import { deleteVehicle, readBelongings, saveVehicle } from '@/data/vehicles';
import { today } from '@/domain/time';
import type { Vehicle } from '@/domain/vehicle';
import { useTexts } from '@/i18n/context';
import { commonTexts } from '@/i18n/texts/common';
import { termTexts } from '@/i18n/texts/terms';
import { vehicleTexts } from '@/i18n/texts/vehicles';
import { useNavigate } from '@/state/routes';
import { useStore, useWrite } from '@/state/store';
import { useDialogs } from '@/ui/dialogs';

/** Asks first, and tells what became of the vehicle. */
export function useDeleteVehicle(): (vehicle: Vehicle) => Promise<'deleted' | 'sold' | null> {
  const texts = useTexts(vehicleTexts);
  const common = useTexts(commonTexts);
  const terms = useTexts(termTexts);
  const navigation = useNavigate();
  const { ask } = useDialogs();
  const store = useStore();
  const write = useWrite();
  return async (vehicle) => {
    const { entries, reminders, files } = await readBelongings(store.db, vehicle.id);
    const answer = await ask<'deleted' | 'sold' | 'backup'>({
      title: texts.deleteTitle(vehicle.name),
      message: texts.deleteMessage(terms.entries(entries), reminders, files.length),
      answers: [
        { label: common.delete, value: 'deleted', danger: true },
        ...(vehicle.soldOn ? [] : [{ label: texts.markSold, value: 'sold' as const }]),
        { label: texts.backUpFirst, value: 'backup' },
      ],
    });
    if (answer === 'deleted') await write(() => deleteVehicle(store, vehicle.id));
    if (answer === 'sold')
      await write(() => saveVehicle(store, { ...vehicle, soldOn: today(store.now()) }));
    if (answer !== 'backup') return answer;
    navigation.navigate('Backup');
    return null;
  };
}
