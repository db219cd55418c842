import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { radius, space } from '@/theme/metrics';
import { Box } from './elements';
import { Text } from './Text';
import { useTextScale } from './textScale';
import { useColors } from './theme';

interface Props {
  label: string;
  /** The first cell of each row names it. */
  head: string[];
  rows: string[][];
  /** The figures are short, such as counts. */
  narrow?: boolean;
}

const LEAST_COLUMN = 104;
/** The edge cuts through a column's figures, to show that more follow. */
const CUT_AT = 0.75;

/** Figures side by side. It scrolls sideways where the columns do not fit. */
export function Table({ label, head, rows, narrow }: Props): ReactNode {
  const colors = useColors();
  const least = LEAST_COLUMN * (narrow ? 0.75 : 1) * useTextScale();
  const [minWidth, setMinWidth] = useState<number | null>(null);
  const fit = (room: number): void => {
    const inView = Math.max(1, Math.round(room / least - CUT_AT)) + CUT_AT;
    setMinWidth(room > 0 && room < head.length * least ? (head.length * room) / inView : null);
  };
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      onLayout={({ nativeEvent }) => fit(nativeEvent.layout.width)}
      style={[styles.frame, { backgroundColor: colors.surface }]}
      contentContainerStyle={{ width: '100%', minWidth: minWidth ?? head.length * least }}
    >
      <Box role="table" aria-label={label} style={styles.table}>
        {[head, ...rows].map((cells, row) => (
          <Box
            key={row}
            role="row"
            style={[
              styles.row,
              row > 0 && {
                borderTopWidth: StyleSheet.hairlineWidth,
                borderColor: colors.separator,
              },
            ]}
          >
            {cells.map((cell, column) => (
              <Text
                key={column}
                role={row === 0 ? 'columnheader' : column === 0 ? 'rowheader' : 'cell'}
                variant="caption"
                color={row === 0 || column === 0 ? 'muted' : 'text'}
                bold={row === 0}
                align={column > 0 ? 'right' : undefined}
                style={[styles.cell, narrow && column === 0 && { flex: 1.5 }]}
              >
                {cell}
              </Text>
            ))}
          </Box>
        ))}
      </Box>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.m, flexGrow: 0 },
  table: { flex: 1, paddingHorizontal: space.m },
  row: { flexDirection: 'row', paddingVertical: space.m },
  cell: { flex: 1, paddingHorizontal: space.xs },
});
