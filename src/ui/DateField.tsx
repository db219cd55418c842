import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import X from 'lucide-react-native/icons/x';
import { DateTime } from 'luxon';
import { type ReactNode, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useFormat, useTexts } from '@/i18n/context';
import { commonTexts } from '@/i18n/texts/common';
import { Button, IconButton } from './Button';
import type { DateFieldProps } from './DateField.types';
import { controlBox, FieldFrame } from './FieldFrame';
import { Sheet } from './Sheet';
import { Stack } from './Stack';
import { Text } from './Text';
import { useScheme } from './theme';
import { Touchable } from './Touchable';

const PATTERN = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function DateField(props: DateFieldProps): ReactNode {
  const { label, value, onChange, error, hint, optional, mode = 'date' } = props;
  const texts = useTexts(commonTexts);
  const format = useFormat();
  const scheme = useScheme();
  const [isOpen, setOpen] = useState(false);

  const parsed = DateTime.fromISO(value);
  const current = parsed.isValid ? parsed : DateTime.now();
  const shown = parsed.isValid
    ? format.date(current.toMillis() + current.offset * 60_000, mode)
    : texts.notSet;
  const pick = (date: Date): void =>
    onChange(DateTime.fromJSDate(date).toFormat(PATTERN[mode], { locale: 'en-US' }));
  const picker = {
    mode,
    value: current.toJSDate(),
    onValueChange: (_event: unknown, date: Date) => pick(date),
  };

  const open = (): void => {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return setOpen(true);
    DateTimePickerAndroid.open({ ...picker, is24Hour: format.locale.tag !== 'en-US' });
  };

  return (
    <Stack gap="s">
      <FieldFrame label={label} error={error} hint={hint}>
        <Touchable aria-label={label} aria-valuetext={shown} onPress={open} style={controlBox}>
          <Text color={parsed.isValid ? 'text' : 'muted'}>{shown}</Text>
        </Touchable>
        {optional && value !== '' && (
          <IconButton label={texts.clear} glyph={X} color="muted" onPress={() => onChange('')} />
        )}
      </FieldFrame>
      {isOpen && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <DateTimePicker
            {...picker}
            display={mode === 'date' ? 'inline' : 'spinner'}
            locale={format.locale.tag}
            themeVariant={scheme}
          />
          <Button
            label={texts.ok}
            onPress={() => {
              pick(picker.value);
              setOpen(false);
            }}
          />
        </Sheet>
      )}
    </Stack>
  );
}
