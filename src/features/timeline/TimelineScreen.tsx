import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
} from '@tanstack/react-query';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useCallback, useState } from 'react';
import type { Db } from '@/data/database';
import { readMatchingIds, readUsedTypes } from '@/data/timeline';
import { ENTRY_TYPES, type EntryType } from '@/domain/entry';
import { useFormat, useTexts } from '@/i18n/context';
import { commonTexts } from '@/i18n/texts/common';
import { entryTexts } from '@/i18n/texts/entries';
import { termTexts } from '@/i18n/texts/terms';
import type { SlotProps } from '@/state/routes';
import { useActiveVehicle } from '@/state/session';
import { useStore } from '@/state/store';
import { useVehicleSwitcher } from '@/state/vehicleSwitcher';
import { Button, IconButton } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { SearchField } from '@/ui/SearchField';
import { VehicleSwitcher } from '@/ui/VehicleSwitcher';
import { AddButtons } from './AddButtons';
import { Entries } from './Entries';
import { SelectionActions } from './SelectionActions';
import { TypeChips } from './TypeChips';
import { useSelection } from './useSelection';
import { timelineQuery } from './useTimeline';

function usedTypesQuery(db: Db, vehicleId: string): UseQueryOptions<EntryType[]> {
  return { queryKey: ['usedTypes', vehicleId], queryFn: () => readUsedTypes(db, vehicleId) };
}

export function TimelineScreen({ notices }: SlotProps): ReactNode {
  const texts = useTexts(entryTexts);
  const { entryType } = useTexts(termTexts);
  const common = useTexts(commonTexts);
  const { db } = useStore();
  const client = useQueryClient();
  const vehicle = useActiveVehicle();
  const format = useFormat();
  const switcher = useVehicleSwitcher();
  const [chosen, setChosen] = useState<EntryType[]>([]);
  const [typed, setTyped] = useState<string | null>(null);
  const { selected, select, toggle, untickAll } = useSelection(vehicle);
  const choose = useCallback<typeof setChosen>(
    (change) => {
      setChosen(change);
      // Entries that the chips hide must not be moved or deleted unseen.
      untickAll();
    },
    [untickAll],
  );

  const used =
    useQuery({ ...usedTypesQuery(db, vehicle.id), placeholderData: keepPreviousData }).data ?? [];
  const types = chosen.filter((type) => used.includes(type));
  const search = typed?.trim() ?? '';
  const namedTypes = ENTRY_TYPES.filter((type) =>
    entryType[type].toLowerCase().includes(search.toLowerCase()),
  );
  const filter = { vehicleId: vehicle.id, types, search, namedTypes };
  const readOtherVehicles = (): void => {
    for (const { id } of switcher.vehicles) {
      void client.prefetchQuery(usedTypesQuery(db, id));
      void client.prefetchInfiniteQuery(timelineQuery(db, { ...filter, vehicleId: id }));
    }
  };

  const header = selected
    ? {
        title: texts.selected(format.number(selected.size)),
        actions: (
          <>
            <Button
              kind="plain"
              label={texts.selectAll}
              onPress={async () => select(await readMatchingIds(db, filter))}
            />
            <IconButton label={common.cancel} glyph={X} onPress={() => select(null)} />
          </>
        ),
      }
    : {
        title:
          typed === null ? (
            <VehicleSwitcher {...switcher} onOpen={readOtherVehicles} />
          ) : (
            <SearchField label={texts.search} value={typed} onChange={setTyped} />
          ),
        actions: used.length > 0 && (
          <>
            <IconButton label={texts.select} glyph={ListChecks} onPress={() => select([])} />
            <IconButton
              label={typed === null ? texts.search : common.close}
              glyph={typed === null ? Search : X}
              onPress={() => setTyped(typed === null ? '' : null)}
            />
          </>
        ),
      };

  return (
    <Screen
      isTab
      fixed
      {...header}
      footer={
        selected ? (
          <SelectionActions vehicle={vehicle} ids={[...selected]} onDone={() => select(null)} />
        ) : (
          <AddButtons vehicle={vehicle} />
        )
      }
    >
      <TypeChips used={used} chosen={chosen} onChoose={choose} />
      <Entries
        vehicle={vehicle}
        filter={filter}
        selected={selected}
        onToggle={toggle}
        notices={notices}
      />
    </Screen>
  );
}
