import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { radius, size, space } from '@/theme/metrics';
import type { FieldProps } from './FieldFrame';
import { Icon } from './Icon';
import { Row } from './Stack';
import { useColors } from './theme';
import { typeStyle } from './typeStyle';

const LONGEST_SEARCH = 100;

export function SearchField(props: Pick<FieldProps, 'label' | 'value' | 'onChange'>): ReactNode {
  const colors = useColors();
  return (
    <Row grow style={[styles.box, { backgroundColor: colors.surface, borderColor: colors.accent }]}>
      <Icon glyph={Search} color="muted" size={18} />
      <TextInput
        role="searchbox"
        aria-label={props.label}
        placeholder={props.label}
        placeholderTextColor={colors.muted}
        value={props.value}
        onChangeText={props.onChange}
        maxLength={LONGEST_SEARCH}
        autoFocus
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={[styles.input, typeStyle.body, { color: colors.text }]}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: radius.m, borderWidth: 1, paddingHorizontal: space.m },
  input: { flex: 1, minWidth: 0, minHeight: size.target, outlineStyle: 'solid', outlineWidth: 0 },
});
