import type { TextInputProps } from 'react-native';

/** The props of a field whose text is replaced by what is typed next. */
export function selectOnFocus(
  onFocus: () => void,
): Pick<TextInputProps, 'onFocus' | 'selectTextOnFocus'> {
  return { onFocus, selectTextOnFocus: true };
}
