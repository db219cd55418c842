import type * as Phone from './doubleTap';

/** A browser counts them itself. */
export const isSecondTap: typeof Phone.isSecondTap = (_first, second) =>
  'detail' in second && second.detail === 2;
