import { FlashList, type FlashListRef } from '@shopify/flash-list';
import Fuel from 'lucide-react-native/icons/fuel';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { readUsedTypes } from '@/data/timeline';
import { ENTRY_TYPES, type EntryType } from '@/domain/entry';
import type { Analysis } from '@/domain/figures/analysis';
import { per100Km } from '@/domain/figures/consumption';
import { markedReadings } from '@/domain/figures/readings';
import { useTexts } from '@/i18n/context';
import { commonTexts } from '@/i18n/texts/common';
import { entryTexts } from '@/i18n/texts/entries';
import { termTexts } from '@/i18n/texts/terms';
import { useAnalysis } from '@/state/analysis';
import type { SlotProps } from '@/state/feature';
import { useNavigate } from '@/state/routes';
import { useActiveVehicle, useVehicleFormat } from '@/state/session';
import { useRead } from '@/state/store';
import { useVehicleSwitcher } from '@/state/vehicleSwitcher';
import { space } from '@/theme/metrics';
import { Button, IconButton } from '@/ui/Button';
import { Chip, ChipBar } from '@/ui/Chip';
import { EmptyState } from '@/ui/EmptyState';
import { Pending } from '@/ui/Pending';
import { Screen } from '@/ui/Screen';
import { SearchField } from '@/ui/SearchField';
import { Row, Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { VehicleSwitcher } from '@/ui/VehicleSwitcher';
import { AddButtons } from './AddButtons';
import { EntryRow, type Remark } from './EntryRow';
import { type TimelineItem, useTimeline } from './useTimeline';

function remarksOf(analysis: Analysis | undefined): Map<string, Remark> {
  const remarks = new Map<string, Remark>();
  for (const span of analysis?.energies.flatMap(({ spans }) => spans) ?? []) {
    if (span.leftOut === null && span.quantity > 0)
      remarks.set(span.closer.entry.id, per100Km(span));
  }
  for (const { entry } of markedReadings(analysis?.log ?? [])) remarks.set(entry.id, 'setAside');
  return remarks;
}

export function TimelineScreen({ notices }: SlotProps): ReactNode {
  const texts = useTexts(entryTexts);
  const { entryType } = useTexts(termTexts);
  const { close } = useTexts(commonTexts);
  const navigation = useNavigate();
  const vehicle = useActiveVehicle();
  const format = useVehicleFormat(vehicle);
  const switcher = useVehicleSwitcher();
  const [chosen, setChosen] = useState<EntryType[]>([]);
  const [typed, setTyped] = useState<string | null>(null);

  const used =
    useRead(['usedTypes', vehicle.id], ({ db }) => readUsedTypes(db, vehicle.id)).data ?? [];
  const types = chosen.filter((type) => used.includes(type));
  const search = typed?.trim() ?? '';
  const namedTypes = ENTRY_TYPES.filter((type) =>
    entryType[type].toLowerCase().includes(search.toLowerCase()),
  );
  const timeline = useTimeline({ vehicleId: vehicle.id, types, search, namedTypes });
  const { items } = timeline;
  // The whole log is read only once the first page is there.
  const analysis = useAnalysis(vehicle, items !== undefined).data;
  const remarks = useMemo(() => remarksOf(analysis), [analysis]);
  const list = useRef<FlashListRef<TimelineItem>>(null);
  const newest = items?.[0]?.key;
  useEffect(() => list.current?.scrollToOffset({ offset: 0 }), [newest]);
  const toggle = (type: EntryType): void =>
    setChosen(types.includes(type) ? types.filter((other) => other !== type) : [...types, type]);

  return (
    <Screen
      isTab
      fixed
      title={
        typed === null ? (
          <VehicleSwitcher {...switcher} />
        ) : (
          <SearchField label={texts.search} value={typed} onChange={setTyped} />
        )
      }
      actions={
        typed === null ? (
          <IconButton label={texts.search} glyph={Search} onPress={() => setTyped('')} />
        ) : (
          <IconButton label={close} glyph={X} onPress={() => setTyped(null)} />
        )
      }
      footer={<AddButtons vehicle={vehicle} />}
    >
      <ChipBar>
        {ENTRY_TYPES.filter((type) => used.includes(type)).map((type) => (
          <Chip
            key={type}
            label={entryType[type]}
            swatch={type}
            selected={types.includes(type)}
            onPress={() => toggle(type)}
          />
        ))}
      </ChipBar>
      <Stack gap="s" style={styles.inset}>
        {analysis && notices}
      </Stack>
      {!items ? (
        <Pending read={timeline} />
      ) : items.length > 0 ? (
        <FlashList
          key={`${vehicle.id} ${types.join()}`}
          ref={list}
          data={items}
          keyExtractor={({ key }) => key}
          getItemType={({ kind }) => kind}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          onEndReached={timeline.readMore}
          onEndReachedThreshold={2}
          contentContainerStyle={styles.inset}
          renderItem={({ item }) =>
            item.kind === 'entry' ? (
              <EntryRow entry={item.entry} remark={remarks.get(item.key)} format={format} />
            ) : (
              <Row spread style={styles.month}>
                <Text role="heading" aria-level={2} variant="caption" color="muted" bold>
                  {format.month(item.month)}
                </Text>
                <Text variant="caption" color="muted" bold>
                  {format.money(item.total)}
                </Text>
              </Row>
            )
          }
        />
      ) : search ? (
        <EmptyState glyph={Search} title={texts.noMatch} />
      ) : (
        <EmptyState glyph={Fuel} title={texts.empty} message={texts.emptyHint}>
          <Button
            kind="secondary"
            label={texts.importCsv}
            onPress={() => navigation.navigate('Import')}
          />
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: space.l },
  month: { paddingHorizontal: space.m, paddingTop: space.s, paddingBottom: space.xs },
});
