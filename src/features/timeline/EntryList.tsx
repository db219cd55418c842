import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, type ReactNode, useCallback, useEffect, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { Format } from '@/i18n/format';
import { space } from '@/theme/metrics';
import { Row, Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { useIsWide } from '@/ui/theme';
import { EntryRow } from './EntryRow';
import { NoEntries } from './NoEntries';
import type { Remark } from './remarks';
import type { TimelineItem } from './useTimeline';

/** A phone scrolls on a thread of its own and renders without a JIT, so it needs more in reserve. */
const DRAW_DISTANCE = Platform.OS === 'web' ? 130 : 250;

interface Props {
  items: TimelineItem[];
  remarks: ReadonlyMap<string, Remark> | undefined;
  format: Format;
  /** Null while nothing is being selected. */
  selected: ReadonlySet<string> | null;
  onToggle: (id: string) => void;
  /** Another filter's rows start at their top. */
  filterKey: string;
  onStartReached: () => void;
  onEndReached: () => void;
  /** They scroll away with the list. */
  notices: ReactNode;
  /** Tells why the list is empty, if it is. */
  isSearch: boolean;
}

export const EntryList = memo(function EntryList(props: Props): ReactNode {
  const { items, remarks, format, selected, onToggle, onEndReached } = props;
  const list = useRef<FlashListRef<TimelineItem>>(null);
  const newest = items[0]?.key;
  useEffect(
    () => list.current?.scrollToOffset({ offset: 0, animated: false }),
    [newest, props.filterKey],
  );
  const isWide = useIsWide();
  const renderItem = useCallback(
    ({ item }: { item: TimelineItem }) =>
      item.kind === 'entry' ? (
        <EntryRow
          entry={item.entry}
          remark={remarks?.get(item.key)}
          format={format}
          isSelected={selected?.has(item.key)}
          onToggle={onToggle}
        />
      ) : (
        <Row spread style={styles.month}>
          <Text role="heading" aria-level={2} variant="caption" color="muted" bold>
            {format.month(item.month)}
          </Text>
          <Text variant="caption" color="muted" bold>
            {item.total !== null && format.money(item.total)}
          </Text>
        </Row>
      ),
    [remarks, format, selected, onToggle],
  );
  return (
    <FlashList
      // Moving the tab bar to the side resets a browser's scroll position, and tells no list.
      key={String(isWide)}
      ref={list}
      ListHeaderComponent={
        selected ? null : (
          <Stack gap="xs" style={items.length === 0 && styles.aboveNothing}>
            {props.notices}
          </Stack>
        )
      }
      ListEmptyComponent={<NoEntries isSearch={props.isSearch} />}
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onStartReached={props.onStartReached}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      // The first screenful in one pass, and not two rows at a time.
      overrideProps={{ initialDrawBatchSize: 14 }}
      contentContainerStyle={styles.inset}
      renderItem={renderItem}
      drawDistance={DRAW_DISTANCE}
    />
  );
});

const styles = StyleSheet.create({
  inset: { paddingHorizontal: space.l },
  aboveNothing: { paddingBottom: space.xl },
  month: { paddingHorizontal: space.m, paddingTop: space.s, paddingBottom: space.xs },
});
