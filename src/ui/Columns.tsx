import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme/metrics';
import { useTextScale } from './textScale';

/** Equal columns that stack once each would be narrower than `least`, as with large text. */
export function Columns(props: { children: ReactNode; least?: number }): ReactNode {
  const flexBasis = (props.least ?? 140) * useTextScale();
  return (
    <View style={styles.columns}>
      {Children.toArray(props.children).map((child, index) => (
        <View
          key={isValidElement(child) ? child.key : index}
          style={[styles.column, { flexBasis }]}
        >
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: space.m },
  column: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
});
