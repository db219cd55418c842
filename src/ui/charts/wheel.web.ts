import type * as Phone from './wheel';

/** react-native-web's inverted list swallows every turn of the wheel, also up and down. */
export const letPageScroll: typeof Phone.letPageScroll = (view) =>
  (view as HTMLElement | null)?.addEventListener(
    'wheel',
    (event) => Math.abs(event.deltaY) > Math.abs(event.deltaX) && event.stopPropagation(),
    { capture: true, passive: true },
  );
