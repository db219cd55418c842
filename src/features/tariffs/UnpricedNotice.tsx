import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { changeEntries, restoreEntries } from '@/data/entries';
import { unpricedChargeIds } from '@/data/tariffs';
import { pricedCharge } from '@/domain/chargePricing';
import type { Tariff } from '@/domain/tariff';
import { useTexts } from '@/i18n/context';
import { commonTexts } from '@/i18n/texts/common';
import { tariffTexts } from '@/i18n/texts/tariffs';
import { useFactors } from '@/state/analysis';
import { useNavigate } from '@/state/routes';
import { useActiveVehicle } from '@/state/session';
import { useRead, useWrite } from '@/state/store';
import { Banner } from '@/ui/Banner';
import { Group } from '@/ui/Card';
import { useDialogs } from '@/ui/dialogs';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';

export function UnpricedNotice(): ReactNode {
  const texts = useTexts(tariffTexts);
  const { undo } = useTexts(commonTexts);
  const navigation = useNavigate();
  const write = useWrite();
  const { notify } = useDialogs();
  const vehicle = useActiveVehicle();
  const ids = useRead(['unpricedCharges', vehicle.id], ({ db }) =>
    unpricedChargeIds(db, vehicle.id),
  ).data;
  const tariffs = useFactors().data?.tariffs ?? [];
  const [isOpen, setOpen] = useState(false);
  if (!ids?.length) return null;

  const price = async (tariff: Tariff): Promise<void> => {
    setOpen(false);
    const former = await write((store) =>
      changeEntries(store, ids, (entry) => pricedCharge(entry, tariff, tariffs)),
    );
    notify({
      message: texts.priced,
      action: { label: undo, onPress: () => write((store) => restoreEntries(store, former)) },
    });
  };
  const addTariff = (): void => {
    setOpen(false);
    navigation.navigate('TariffEditor');
  };
  return (
    <>
      <Banner
        message={texts.unpriced(ids.length)}
        action={texts.giveTariff}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={texts.giveTariff} onClose={() => setOpen(false)}>
          <Group>
            {tariffs.map((tariff) => (
              <ListRow key={tariff.id} title={tariff.name} onPress={() => price(tariff)} />
            ))}
            <ListRow glyph={Plus} title={texts.add} onPress={addTariff} />
          </Group>
        </Sheet>
      )}
    </>
  );
}
