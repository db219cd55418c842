import type { ReactNode } from 'react';
import { readDrafts } from '@/data/drafts';
import { readEntry, readLastTariffId, readNeighbours, readReceipts } from '@/data/entries';
import type { Store } from '@/data/store';
import { readFactors } from '@/data/tariffs';
import { buildEntry, ENTRY_TYPES } from '@/domain/entry';
import { momentAt } from '@/domain/time';
import type { RouteProps, Routes } from '@/state/routes';
import { useActiveVehicle, useSession } from '@/state/session';
import { useRead } from '@/state/store';
import { PendingScreen } from '@/ui/PendingScreen';
import type { Vehicle } from '@/domain/vehicle';
import { EntryEditor, type Opened } from './EntryEditor';

async function open(
  { db, now, newId }: Store,
  vehicle: Vehicle,
  params: Routes['EntryEditor'] = {},
): Promise<Opened> {
  const { entryId, preset, note } = params;
  const stored = entryId ? await readEntry(db, entryId) : null;
  const draft = (await readDrafts(db)).find(({ id }) => id === entryId);
  const type =
    ENTRY_TYPES.find((known) => known === (draft?.form.type ?? params.type)) ??
    (preset ? 'reading' : 'fuel');
  const { tariffs } = await readFactors(db);
  const lastTariffId = type === 'charge' ? await readLastTariffId(db, vehicle.id) : null;
  const tariff =
    tariffs.find(({ id }) => id === lastTariffId) ??
    tariffs.find(({ kind }) => kind === 'home') ??
    tariffs[0];
  const base =
    stored ??
    buildEntry({
      id: draft?.id ?? newId(),
      vehicleId: draft?.vehicleId ?? vehicle.id,
      type,
      // Whole seconds, which an export can show.
      ...momentAt(now() - (now() % 1000)),
      updatedAt: now(),
      fuelType: vehicle.fuelType,
      tariffId: tariff?.id,
      fee: tariff?.fee,
      fullFill: type === 'fuel' || tariff?.kind !== 'public',
      note,
    });
  const receipts = stored ? await readReceipts(db, [stored.id]) : [];
  const { previous } = await readNeighbours(db, base);
  return {
    base,
    tariffs,
    receipts: receipts.map(({ id, filePath, mime }) => ({ id, filePath, mime })),
    draft: draft?.form,
    isNew: !stored,
    nextReminderId: params.nextReminderId,
    lastReading: previous?.odometerKm ?? null,
  };
}

export function EntryEditorScreen({ route }: RouteProps<'EntryEditor'>): ReactNode {
  const active = useActiveVehicle();
  const { vehicles } = useSession();
  const opened = useRead(
    ['entryEditor', route.key],
    (store) =>
      open(
        store,
        vehicles.find(({ id }) => id === route.params?.vehicleId) ?? active,
        route.params,
      ),
    { once: true },
  );
  if (!opened.data) return <PendingScreen read={opened} />;
  const { vehicleId } = opened.data.base;
  return (
    <EntryEditor
      vehicle={vehicles.find(({ id }) => id === vehicleId) ?? active}
      opened={opened.data}
    />
  );
}
