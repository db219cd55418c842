import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { size, space } from '@/theme/metrics';
import { Box } from './elements';
import { type Glyph, Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Partial<Omit<TouchableProps, 'children' | 'style'>> {
  title: string;
  detail?: string | null;
  value?: string | null;
  color?: ColorName;
  glyph?: Glyph;
  leading?: ReactNode;
  /** Replaces the chevron of a row that can be pressed. Null shows nothing. */
  trailing?: ReactNode;
}

export function ListRow(props: ListRowProps): ReactNode {
  const { title, detail, value, color, glyph, leading, trailing, onPress, ...rest } = props;
  const chevron = onPress && <Icon glyph={ChevronRight} color="outline" size={18} />;
  const content = (
    <>
      {glyph ? <Icon glyph={glyph} color={color ?? 'accent'} /> : leading}
      <Row grow wrap spread style={styles.texts}>
        <Stack style={styles.titles}>
          <Text color={color}>{title}</Text>
          {detail ? (
            <Text variant="caption" color="muted">
              {detail}
            </Text>
          ) : null}
        </Stack>
        {value ? <Text color={onPress ? 'muted' : 'text'}>{value}</Text> : null}
      </Row>
      {trailing === undefined ? chevron : trailing}
    </>
  );
  return onPress ? (
    <Touchable {...rest} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <Box testID={rest.testID} style={styles.row}>
      {content}
    </Box>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: size.target + space.xs,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    outlineOffset: -2,
  },
  texts: { rowGap: 0 },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: '40%' },
});
