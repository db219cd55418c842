import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { TimelineEntry } from '@/data/timeline';
import { localTimeOf } from '@/domain/time';
import type { Format } from '@/i18n/format';
import { entryTexts } from '@/i18n/texts/entries';
import { termTexts } from '@/i18n/texts/terms';
import { useNavigate } from '@/state/routes';
import { radius, space } from '@/theme/metrics';
import { EntryIcon } from '@/ui/EntryIcon';
import { Icon } from '@/ui/Icon';
import { Row, Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { useColors, useIsLargeText } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import type { Remark } from './remarks';

const LINES_IN_LARGE_TEXT = 4;

interface Props {
  entry: TimelineEntry;
  remark?: Remark;
  format: Format;
  /** Undefined while nothing is being selected. */
  isSelected?: boolean;
  onToggle: (id: string) => void;
}

export const EntryRow = memo(function EntryRow({
  entry,
  remark,
  format,
  isSelected,
  onToggle,
}: Props): ReactNode {
  const texts = entryTexts[format.locale.language];
  const terms = termTexts[format.locale.language];
  const navigation = useNavigate();
  const isLargeText = useIsLargeText();
  const { type, unit, quantity, odometerKm, totalCost } = entry;
  const title = [
    entry.fuelType === 'adblue' ? terms.energy.adblue : terms.entryType[type],
    unit && quantity !== null && format.quantity(quantity, unit),
    type === 'fuel' && !entry.fullFill && texts.partial,
    entry.missedPrevious && texts.afterGap,
    entry.replacedOdometerKm !== null && texts.replaced,
    entry.quantityEstimated && texts.estimated,
    entry.monthlyTotal && texts.wholeMonth,
    entry.tireSet && terms.tireSet[entry.tireSet],
  ];
  const details = [
    format.date(localTimeOf(entry), 'dayAndMonth'),
    odometerKm !== null && format.distance(odometerKm),
    entry.foreignCurrency && format.money(entry.foreignTotal ?? 0, entry.foreignCurrency),
    entry.place,
    entry.note,
  ];
  return (
    <Touchable
      testID="entry-row"
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={() =>
        isSelected === undefined
          ? navigation.navigate('EntryEditor', { entryId: entry.id })
          : onToggle(entry.id)
      }
      onLongPress={() => onToggle(entry.id)}
      style={[styles.row, { backgroundColor: useColors().surface }]}
    >
      {isSelected !== undefined && (
        <Icon glyph={isSelected ? CircleCheck : Circle} color={isSelected ? 'accent' : 'outline'} />
      )}
      <EntryIcon type={type} />
      <Stack grow>
        <Row spread wrap={isLargeText} style={styles.line}>
          <Text>{title.filter(Boolean).join(' · ')}</Text>
          {type !== 'reading' && (
            <Text bold style={styles.figure}>
              {totalCost === null ? texts.noPrice : format.money(totalCost)}
            </Text>
          )}
        </Row>
        <Row spread wrap={isLargeText} style={styles.line}>
          <Text
            variant="caption"
            color="muted"
            numberOfLines={isLargeText ? LINES_IN_LARGE_TEXT : 1}
          >
            {details.filter(Boolean).join(' · ')}
          </Text>
          {remark !== undefined && (
            <Text
              variant="caption"
              color={remark === 'setAside' ? 'warning' : 'muted'}
              style={styles.figure}
            >
              {remark === 'setAside' ? texts.setAside : format.economy(remark, unit ?? 'l')}
            </Text>
          )}
        </Row>
      </Stack>
    </Touchable>
  );
}, showsTheSame);

/** A new entry moves all others down, and the cache then has a new object for each. */
function showsTheSame({ entry: a, ...before }: Props, { entry: b, ...after }: Props): boolean {
  const isSame = <Value extends object>(one: Value, other: Value): boolean =>
    (Object.keys(one) as (keyof Value)[]).every((key) => one[key] === other[key]);
  return isSame(before, after) && isSame(a, b);
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    marginBottom: space.xs,
    borderRadius: radius.m,
  },
  line: { rowGap: 0 },
  figure: { flexShrink: 0 },
});
