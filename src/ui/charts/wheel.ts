/** A ref for the view around an inverted sideways list. Only a browser has a wheel. */
export function letPageScroll(_view: unknown): void {}
