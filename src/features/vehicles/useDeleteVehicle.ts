import { deleteVehicle } from '@/data/vehicles';
import type { Vehicle } from '@/domain/vehicle';
import { useTexts } from '@/i18n/context';
import { commonTexts } from '@/i18n/texts/common';
import { vehicleTexts } from '@/i18n/texts/vehicles';
import { useWrite } from '@/state/store';
import { useDialogs } from '@/ui/dialogs';

/** Asks first, and tells whether the vehicle is gone. */
export function useDeleteVehicle(): (vehicle: Vehicle) => Promise<boolean> {
  const texts = useTexts(vehicleTexts);
  const common = useTexts(commonTexts);
  const { confirm } = useDialogs();
  const write = useWrite();
  return async ({ id, name }) => {
    const question = { title: texts.deleteTitle(name), message: texts.deleteMessage };
    if (!(await confirm({ ...question, action: common.delete, danger: true }))) return false;
    await write((store) => deleteVehicle(store, id));
    return true;
  };
}
