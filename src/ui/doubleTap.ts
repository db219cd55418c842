import type { GestureResponderEvent } from 'react-native';

const SOON_MS = 350;
const NEAR = 24;

export type Tap = GestureResponderEvent['nativeEvent'];

export function isSecondTap(first: Tap, second: Tap): boolean {
  // A screen reader's press has no place.
  return (
    second.pageX > 0 &&
    second.timestamp - first.timestamp < SOON_MS &&
    Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY) < NEAR
  );
}
