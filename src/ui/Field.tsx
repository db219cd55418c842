import { type ComponentRef, type ReactNode, type Ref, useId, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { besideControl, controlBox, FieldFrame, type FieldProps } from './FieldFrame';
import { selectOnFocus } from './selectOnFocus';
import { Text } from './Text';
import { useColors } from './theme';
import { typeStyle } from './typeStyle';

export type FieldHandle = ComponentRef<typeof TextInput>;

type Passed = 'autoFocus' | 'autoCapitalize' | 'multiline' | 'placeholder' | 'inputMode';

interface Props extends FieldProps, Pick<TextInputProps, Passed> {
  ref?: Ref<FieldHandle>;
  /** Opens the number pad, and stands after the value. */
  unit?: string;
  /** Worked out by the app. It shows while nothing is typed, and typing replaces it. */
  suggested?: string;
  /** Makes the keyboard's key "next". */
  onNext?: () => void;
}

export function Field(props: Props): ReactNode {
  const { label, value, onChange, error, hint, unit, suggested, onNext, ref, ...input } = props;
  const colors = useColors();
  const messageId = useId();
  const [focus, setFocus] = useState<'none' | 'entered' | 'typing'>('none');
  const showsSuggestion = value === '' && Boolean(suggested) && focus !== 'typing';
  const isNumber = unit !== undefined;
  const enter = (): void => setFocus('entered');
  const webDescription = {
    'aria-invalid': Boolean(error),
    'aria-describedby': error || hint ? messageId : undefined,
  };

  return (
    <FieldFrame
      label={label}
      error={error}
      hint={hint}
      isFocused={focus !== 'none'}
      messageId={messageId}
    >
      <TextInput
        ref={ref}
        aria-label={label}
        value={showsSuggestion ? suggested : value}
        onChangeText={(text) => {
          if (focus === 'entered') setFocus('typing');
          onChange(text);
        }}
        {...(isNumber ? selectOnFocus(enter) : { onFocus: enter })}
        onBlur={() => setFocus('none')}
        onSubmitEditing={onNext}
        inputMode={isNumber ? 'decimal' : 'text'}
        // iOS number pads get their key only if it is named.
        enterKeyHint={input.multiline ? undefined : onNext ? 'next' : 'done'}
        submitBehavior={onNext ? 'submit' : undefined}

        autoComplete="off"
        autoCorrect={Boolean(input.multiline)}
        placeholderTextColor={colors.muted}
        {...webDescription}
        {...input}
        style={[
          styles.input,
          isNumber ? typeStyle.heading : typeStyle.body,
          input.multiline && styles.multiline,
          { color: showsSuggestion ? colors.accent : colors.text },
        ]}
      />
      {unit ? (
        <Text aria-hidden color="muted" style={styles.unit}>
          {unit}
        </Text>
      ) : null}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { ...controlBox, fontVariant: ['tabular-nums'], outlineStyle: 'solid', outlineWidth: 0 },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
  unit: { ...besideControl, flexShrink: 0 },
});
