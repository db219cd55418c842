export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;

export const radius = { s: 8, m: 12, l: 20, round: 999 } as const;

export const type = {
  caption: { fontSize: 13, lineHeight: 18 },
  body: { fontSize: 16, lineHeight: 22 },
  heading: { fontSize: 19, lineHeight: 24, fontWeight: '600' },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  display: { fontSize: 32, lineHeight: 38, fontWeight: '700' },
} as const;
export type TypeVariant = keyof typeof type;

export const size = {
  target: 48,
  icon: 22,
  smallIcon: 16,
  tile: 36,
  /** From this window width on, tabs move to the side and content takes columns. */
  wideWindow: 840,
  column: 680,
  wideColumn: 1080,
  dialog: 440,
} as const;
