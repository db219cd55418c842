import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Entry } from '@/domain/entry';
import { localTimeOf } from '@/domain/time';
import type { Format } from '@/i18n/format';
import { entryTexts } from '@/i18n/texts/entries';
import { termTexts } from '@/i18n/texts/terms';
import { useNavigate } from '@/state/routes';
import { radius, space } from '@/theme/metrics';
import { EntryIcon } from '@/ui/EntryIcon';
import { Row, Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

/** The consumption of the span that an entry closes, or that its reading was set aside. */
export type Remark = number | 'setAside';

export function EntryRow({
  entry,
  remark,
  format,
}: {
  entry: Entry;
  remark?: Remark;
  format: Format;
}): ReactNode {
  const texts = entryTexts[format.locale.language];
  const terms = termTexts[format.locale.language];
  const navigation = useNavigate();
  const { type, unit, quantity, odometerKm, totalCost } = entry;
  const title = [
    entry.fuelType === 'adblue' ? terms.energy.adblue : terms.entryType[type],
    unit && quantity !== null && format.quantity(quantity, unit),
    type === 'fuel' && !entry.fullFill && texts.partial,
  ];
  const details = [
    format.date(localTimeOf(entry), 'dayAndMonth'),
    odometerKm !== null && format.distance(odometerKm),
    entry.place,
    entry.note,
  ];
  return (
    <Touchable
      testID="entry-row"
      onPress={() => navigation.navigate('EntryEditor', { entryId: entry.id })}
      style={[styles.row, { backgroundColor: useColors().surface }]}
    >
      <EntryIcon type={type} />
      <Stack grow>
        <Row spread>
          <Text>{title.filter(Boolean).join(' · ')}</Text>
          {type !== 'reading' && (
            <Text bold style={styles.figure}>
              {totalCost === null ? texts.noPrice : format.money(totalCost)}
            </Text>
          )}
        </Row>
        <Row spread>
          <Text variant="caption" color="muted" numberOfLines={1}>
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
  figure: { flexShrink: 0 },
});
