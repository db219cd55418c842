let scale: number | undefined;

export function useTextScale(): number {
  // Read once: asking for a computed style forces a layout.
  scale ??= Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
  return scale;
}
