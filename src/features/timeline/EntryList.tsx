import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { Format } from '@/i18n/format';
import { space } from '@/theme/metrics';
import { Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { EntryRow } from './EntryRow';
import type { Remark } from './remarks';
import type { TimelineItem } from './useTimeline';

interface Props {
  items: TimelineItem[];
  remarkOf: (id: string) => Remark | undefined;
  format: Format;
  /** Null while nothing is being selected. */
  selected: ReadonlySet<string> | null;
  onToggle: (id: string) => void;
  onEndReached: () => void;
  /** Scrolls away with the list. */
  header: ReactNode;
  empty: ReactNode;
}

export function EntryList(props: Props): ReactNode {
  const { items, remarkOf, format, selected, onToggle, onEndReached } = props;
  const list = useRef<FlashListRef<TimelineItem>>(null);
  const newest = items[0]?.key;
  useEffect(() => list.current?.scrollToOffset({ offset: 0 }), [newest]);
  return (
    <FlashList
      ref={list}
      ListHeaderComponent={<>{props.header}</>}
      ListEmptyComponent={<>{props.empty}</>}
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onEndReached={onEndReached}
      onEndReachedThreshold={3}
      contentContainerStyle={styles.inset}
      renderItem={({ item }) =>
        item.kind === 'entry' ? (
          <EntryRow
            entry={item.entry}
            remark={remarkOf(item.key)}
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
              {format.money(item.total)}
            </Text>
          </Row>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: space.l },
  month: { paddingHorizontal: space.m, paddingTop: space.s, paddingBottom: space.xs },
});
