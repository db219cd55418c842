import { type CSSProperties, type ReactNode, useId, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat, useTexts } from '@/i18n/context';
import { commonTexts } from '@/i18n/texts/common';
import type { DateFieldProps } from './DateField.types';
import { controlBox, FieldFrame } from './FieldFrame';
import { Text } from './Text';
import { useColors, useScheme } from './theme';
import { typeStyle } from './typeStyle';

export function DateField(props: DateFieldProps): ReactNode {
  const { label, value, onChange, error, hint, mode = 'date' } = props;
  const colors = useColors();
  const format = useFormat();
  const { notSet } = useTexts(commonTexts);
  const shown = mode === 'date' ? format.day(value) : format.clock(value);
  const messageId = useId();
  const [isFocused, setFocused] = useState(false);
  const style: CSSProperties = {
    ...controlBox,
    fontSize: typeStyle.body.fontSize,
    fontFamily: '-apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
    minHeight: '1.375rem',
    color: isFocused ? colors.text : 'transparent',
    colorScheme: useScheme(),
    background: 'none',
    border: 'none',
    outline: 'none',
  };
  return (
    <FieldFrame label={label} error={error} hint={hint} isFocused={isFocused} messageId={messageId}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={error || hint ? messageId : undefined}
        max={mode === 'date' ? '9999-12-31' : undefined}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={style}
      />
      {/* A browser writes dates in its own language, which may put the month first. */}
      {!isFocused && (
        <Text aria-hidden color={shown ? 'text' : 'muted'} style={styles.shown}>
          {shown || notSet}
        </Text>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  shown: { ...controlBox, position: 'absolute', pointerEvents: 'none' },
});
