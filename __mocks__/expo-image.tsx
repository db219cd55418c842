import { View } from 'react-native';

export function Image({ source }: { source: string }) {
  return <View testID="image" aria-valuetext={source} />;
}
