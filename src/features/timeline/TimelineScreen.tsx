import Fuel from 'lucide-react-native/icons/fuel';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useMemo, useState } from 'react';
import { readMatchingIds, readUsedTypes } from '@/data/timeline';
import { ENTRY_TYPES, type EntryType } from '@/domain/entry';

import { useTexts } from '@/i18n/context';
import { commonTexts } from '@/i18n/texts/common';
import { entryTexts } from '@/i18n/texts/entries';
import { termTexts } from '@/i18n/texts/terms';
import { useAnalysis } from '@/state/analysis';
import { type SlotProps, useNavigate } from '@/state/routes';
import { useActiveVehicle, useVehicleFormat } from '@/state/session';
import { useRead, useStore } from '@/state/store';
import { useVehicleSwitcher } from '@/state/vehicleSwitcher';
import { space } from '@/theme/metrics';
import { Button, IconButton } from '@/ui/Button';
import { Chip, ChipBar } from '@/ui/Chip';
import { EmptyState } from '@/ui/EmptyState';
import { Pending } from '@/ui/Pending';
import { Screen } from '@/ui/Screen';
import { SearchField } from '@/ui/SearchField';
import { Stack } from '@/ui/Stack';
import { VehicleSwitcher } from '@/ui/VehicleSwitcher';
import { AddButtons } from './AddButtons';
import { EntryList } from './EntryList';
import { remarksOf } from './remarks';
import { SelectionActions } from './SelectionActions';
import { useSelection } from './useSelection';
import { useTimeline } from './useTimeline';

export function TimelineScreen({ notices }: SlotProps): ReactNode {
  const texts = useTexts(entryTexts);
  const { entryType } = useTexts(termTexts);
  const common = useTexts(commonTexts);
  const navigation = useNavigate();
  const { db } = useStore();
  const vehicle = useActiveVehicle();
  const format = useVehicleFormat(vehicle);
  const switcher = useVehicleSwitcher();
  const [chosen, setChosen] = useState<EntryType[]>([]);
  const [typed, setTyped] = useState<string | null>(null);
  const { selected, select, toggle } = useSelection(vehicle);

  const used = useRead(['usedTypes', vehicle.id], () => readUsedTypes(db, vehicle.id)).data ?? [];
  const types = chosen.filter((type) => used.includes(type));
  const search = typed?.trim() ?? '';
  const namedTypes = ENTRY_TYPES.filter((type) =>
    entryType[type].toLowerCase().includes(search.toLowerCase()),
  );
  const filter = { vehicleId: vehicle.id, types, search, namedTypes };
  const timeline = useTimeline(filter);
  const { items } = timeline;
  const analysis = useAnalysis(vehicle, timeline.isShown).data;
  const remarks = useMemo(() => remarksOf(analysis), [analysis]);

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
            <VehicleSwitcher {...switcher} />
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
      <ChipBar>
        {ENTRY_TYPES.filter((type) => used.includes(type)).map((type) => (
          <Chip
            key={type}
            label={entryType[type]}
            swatch={type}
            selected={types.includes(type)}
            onPress={() =>
              setChosen(
                types.includes(type) ? types.filter((other) => other !== type) : [...types, type],
              )
            }
          />
        ))}
      </ChipBar>
      {!items ? (
        <Pending read={timeline} />
      ) : (
        <EntryList
          items={items}
          remarks={remarks}
          format={format}
          selected={selected}
          onToggle={toggle}
          onEndReached={timeline.readMore}
          header={
            timeline.isShown &&
            !selected && (
              <Stack gap="xs" style={{ paddingBottom: items.length > 0 ? 0 : space.xl }}>
                {notices}
              </Stack>
            )
          }
          empty={
            search ? (
              <EmptyState glyph={Search} title={texts.noMatch} />
            ) : (
              <EmptyState glyph={Fuel} title={texts.empty} message={texts.emptyHint}>
                <Button
                  kind="secondary"
                  label={texts.import}
                  onPress={() => navigation.navigate('Import')}
                />
              </EmptyState>
            )
          }
        />
      )}
    </Screen>
  );
}
