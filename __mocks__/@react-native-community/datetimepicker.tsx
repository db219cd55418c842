import { View } from 'react-native';

export const DateTimePickerAndroid = { open: jest.fn() };

export default function DateTimePicker(props: { mode: string }) {
  return <View testID="system-date-picker" {...props} />;
}
