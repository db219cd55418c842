import { type ReactNode, useDeferredValue, useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useFormat } from '@/i18n/context';
import { valueAxis } from '@/theme/axis';
import type { EntryColorName } from '@/theme/colors';
import { radius, space } from '@/theme/metrics';
import { Text } from '../Text';
import { useColors, useIsWide } from '../theme';
import { Touchable } from '../Touchable';
import { type Stack, StackedBars } from './StackedBars';
import { letPageScroll } from './wheel';

const BAR_WIDTH = 52;
const HEIGHT = 150;
const CENTS = 100;
/** One drawing of twenty years would exceed what a phone can paint, so it comes in pages. */
const BARS_PER_PAGE = 8;

interface Props {
  stacks: Stack[];
  categories: EntryColorName[];
  describe: (index: number) => { label: string; spoken: string };
  selected: number;
  onSelect: (index: number) => void;
}

/** Opens on the last stacks and scrolls back. */
export function ScrollingBars({
  stacks,
  categories,
  describe,
  selected,
  onSelect,
}: Props): ReactNode {
  const format = useFormat();
  const { accentSoft } = useColors();
  const isWide = useIsWide();
  // The earlier pages are mostly out of sight, so they follow a moment later.
  const earlierCategories = useDeferredValue(categories);
  const { pages, axis } = useMemo(() => {
    const newestFirst = [];
    for (let end = stacks.length; end > 0; end -= BARS_PER_PAGE) {
      const start = Math.max(0, end - BARS_PER_PAGE);
      newestFirst.push({ start, stacks: stacks.slice(start, end) });
    }
    // Hidden categories count too, so that hiding one lowers its bars instead of rescaling them.
    return {
      pages: newestFirst,
      axis: valueAxis(
        stacks.map((stack) => Object.values(stack)),
        CENTS,
      ),
    };
  }, [stacks]);

  return (
    <View ref={letPageScroll} style={styles.columns}>
      <View aria-hidden style={styles.axis}>
        {axis.levels.map((cents) => (
          <Text
            key={cents}
            variant="caption"
            color="muted"
            align="right"
            maxFontSizeMultiplier={1.3}
          >
            {format.wholeMoney(cents)}
          </Text>
        ))}
      </View>
      <FlatList
        // A browser loses the scroll position when the tab bar changes sides.
        key={String(isWide)}
        horizontal
        inverted
        data={pages}
        initialNumToRender={1}
        windowSize={3}
        keyExtractor={({ start }) => String(start)}
        renderItem={({ item }) => (
          <View>
            <View style={styles.columns}>
              {item.stacks.map((_, offset) => {
                const index = item.start + offset;
                const { label, spoken } = describe(index);
                return (
                  <Touchable
                    key={index}
                    aria-label={spoken}
                    onPress={() => onSelect(index)}
                    style={[styles.column, index === selected && { backgroundColor: accentSoft }]}
                  >
                    <Text variant="caption" color="muted" align="center">
                      {label}
                    </Text>
                  </Touchable>
                );
              })}
            </View>
            <View aria-hidden testID="bars" style={styles.bars}>
              <StackedBars
                stacks={item.stacks}
                categories={item === pages[0] ? categories : earlierCategories}
                axis={axis}
                width={item.stacks.length * BAR_WIDTH}
                height={HEIGHT}
              />
            </View>
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  axis: {
    height: HEIGHT + space.l,
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
    paddingRight: space.xs,
  },
  column: {
    width: BAR_WIDTH,
    paddingTop: HEIGHT + space.m,
    paddingBottom: space.xs,
    borderRadius: radius.s,
  },
  bars: {
    position: 'absolute',
    top: space.s,
    left: 0,
    right: 0,
    height: HEIGHT,
    pointerEvents: 'none',
  },
});
