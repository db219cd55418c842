import type { ReactNode } from 'react';
import { readEntry, readLastTariffId, readNeighbours } from '@/data/entries';
import { readFactors } from '@/data/tariffs';
import { buildEntry } from '@/domain/entry';
import { momentAt } from '@/domain/time';
import type { RouteProps } from '@/state/routes';
import { useActiveVehicle } from '@/state/session';
import { useRead } from '@/state/store';
import { Pending } from '@/ui/Pending';
import { Screen } from '@/ui/Screen';
import { EntryEditor } from './EntryEditor';

export function EntryEditorScreen({ route }: RouteProps<'EntryEditor'>): ReactNode {
  const vehicle = useActiveVehicle();
  const { entryId, preset, type = preset ? 'reading' : 'fuel' } = route.params;
  const opened = useRead(
    ['entryEditor', route.key],
    async ({ db, now, newId }) => {
      const stored = entryId ? await readEntry(db, entryId) : null;
      const { tariffs } = await readFactors(db);
      const lastTariffId = type === 'charge' ? await readLastTariffId(db, vehicle.id) : null;
      const tariff =
        tariffs.find(({ id }) => id === lastTariffId) ??
        tariffs.find(({ kind }) => kind === 'home') ??
        tariffs[0];
      const base =
        stored ??
        buildEntry({
          id: newId(),
          vehicleId: vehicle.id,
          type,
          ...momentAt(now()),
          updatedAt: now(),
          fuelType: vehicle.fuelType,
          tariffId: tariff?.id,
          fullFill: type === 'fuel' || tariff?.kind !== 'public',
        });
      const { previous } = await readNeighbours(db, base);
      return { base, tariffs, isNew: !stored, lastReading: previous?.odometerKm ?? null };
    },
    { gcTime: 0 },
  );

  return opened.data ? (
    <EntryEditor vehicle={vehicle} opened={opened.data} />
  ) : (
    <Screen title="">
      <Pending read={opened} />
    </Screen>
  );
}
