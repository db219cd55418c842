const light = {
  background: '#F2F3F7',
  surface: '#FFFFFF',
  /** Tracks, unselected segments and other quiet fills. */
  fill: '#E4E6EC',
  separator: '#DDE0E6',
  outline: '#868C98',
  text: '#111418',
  muted: '#565D6A',
  accent: '#0A58CF',
  onAccent: '#FFFFFF',
  accentSoft: '#E0EBFD',
  danger: '#BE1E2D',
  dangerSoft: '#FDE8EA',
  warning: '#855200',
  warningSoft: '#FFF2D6',
  positive: '#14703F',
  scrim: 'rgba(10, 12, 16, 0.45)',
  shadow: 'rgba(10, 12, 16, 0.2)',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;
export type Scheme = 'light' | 'dark';

const dark: Colors = {
  background: '#0B0D10',
  surface: '#1B1E24',
  fill: '#2A2E36',
  separator: '#30353E',
  outline: '#737B89',
  text: '#F2F4F7',
  muted: '#A7AEBA',
  accent: '#74B0FF',
  onAccent: '#06142B',
  accentSoft: '#162A47',
  danger: '#FF8D94',
  dangerSoft: '#3C1A1E',
  warning: '#F7C565',
  warningSoft: '#362A10',
  positive: '#62D396',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.6)',
};

export const colors: Record<Scheme, Colors> = { light, dark };

// From the Okabe-Ito and Tol palettes, and spread in lightness for colour-blind readers.
export const entryColors = {
  fuel: { light: '#0072B2', dark: '#4AA3E8' },
  charge: { light: '#00875F', dark: '#2EC99B' },
  insurance: { light: '#332288', dark: '#8B7AF0' },
  tax: { light: '#882255', dark: '#C94F8A' },
  repair: { light: '#D55E00', dark: '#FF8438' },
  parking: { light: '#88CCEE', dark: '#BFE6FA' },
  oil: { light: '#6F5712', dark: '#A8882E' },
  tires: { light: '#353B44', dark: '#666F7D' },
  other: { light: '#B4B9C2', dark: '#B9BEC7' },
  service: { light: '#E69F00', dark: '#FFC24D' },
  wash: { light: '#B5EBDD', dark: '#17776B' },
  toll: { light: '#D98CB8', dark: '#F3BBD9' },
  finance: { light: '#F0E442', dark: '#F8F3A6' },
  reading: { light: '#6B7380', dark: '#8D95A3' },
} satisfies Record<string, Record<Scheme, string>>;

export type EntryColorName = keyof typeof entryColors;

/** Behind a picture with transparent parts, in both themes. */
export const PAPER = light.surface;

/** Black or white, whichever reads better on a #RRGGBB ground. */
export function inkOn(ground: string): string {
  const channel = (at: number): number => Number.parseInt(ground.slice(at, at + 2), 16);
  const brightness = 0.299 * channel(1) + 0.587 * channel(3) + 0.114 * channel(5);
  return brightness > 135 ? light.text : light.surface;
}
