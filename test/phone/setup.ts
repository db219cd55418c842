import { configure } from '@testing-library/react-native';
// The fakes reset themselves before each test, so they must be loaded before the first.
import './device';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The phone's engine lacks these.
for (const name of [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'DisplayNames',
  'Segmenter',
]) {
  Reflect.deleteProperty(Intl, name);
}

configure({ asyncUtilTimeout: 30_000 });
