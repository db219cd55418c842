import { energyOf, type Entry } from '@/domain/entry';
import { Random } from './random';

export type Fault = 'digit' | 'missedFill' | 'year' | 'decimal' | 'duplicate';

export interface Planted {
  /** The entry as it should be. After a missed fill, it is the one that was left out. */
  original: Entry;
  /** The entries at which a finding counts as having found it. */
  ids: string[];
}

/** An error in the last two digits is less than one day's driving, and no log can show it. */
const HIDDEN_DIGITS = 2;

/** Spoils about one fill in `every`, without any mark. */
export function plant(
  fault: Fault,
  sound: readonly Entry[],
  { seed, every = 25, type }: { seed: number; every?: number; type?: 'fuel' | 'charge' },
): { entries: Entry[]; planted: Planted[] } {
  const random = new Random(seed + 7919);
  const fills = sound.filter((entry) => energyOf(entry) && (!type || entry.type === type));
  const replaced = new Map<Entry, Entry[]>();
  const planted: Planted[] = [];
  for (let from = 0; from + every <= fills.length; from += every) {
    const index = from + 1 + random.below(every - 4);
    const original = fills[index]!;
    const spoiled = spoil(fault, original, random);
    // A gap shows where its span closes.
    const later = fills.slice(index + 1, index + 12);
    const closer = later.findIndex(({ fullFill, socEnd }) => fullFill || socEnd !== null);
    const shownAt = fault === 'missedFill' ? later.slice(0, Math.max(0, closer) + 1) : spoiled;
    // Beside a gap that the owner has marked, a second one changes no figure.
    const nearby = [...fills.slice(Math.max(0, index - 1), index + 1), ...shownAt];
    if (fault === 'missedFill' && nearby.some(({ missedPrevious }) => missedPrevious)) continue;
    replaced.set(original, spoiled);
    planted.push({ original, ids: shownAt.map(({ id }) => id) });
  }
  return { entries: sound.flatMap((entry) => replaced.get(entry) ?? entry), planted };
}

function spoil(fault: Fault, entry: Entry, random: Random): Entry[] {
  switch (fault) {
    case 'missedFill':
      return [];
    case 'digit':
      return [{ ...entry, odometerKm: mistype(entry.odometerKm! / 1000, random) * 1000 }];
    case 'year': {
      const date = new Date(entry.dateTime);
      const dateTime = date.setUTCFullYear(date.getUTCFullYear() + (random.chance(0.7) ? -1 : 1));
      return [{ ...entry, dateTime }];
    }
    case 'decimal': {
      const field = random.chance(0.5) ? 'quantity' : 'totalCost';
      return [{ ...entry, [field]: entry[field]! * 10 }];
    }
    case 'duplicate': {
      const again = {
        id: `${entry.id}-again`,
        dateTime: entry.dateTime + random.below(6 * 60) * 60_000,
        odometerKm: entry.odometerKm! + random.below(4) * 1000,
        quantity: Math.round(entry.quantity! / 100) * 100,
      };
      return [entry, { ...entry, ...again }];
    }
  }
}

/** One digit wrong, left out, doubled, or swapped with the next. */
function mistype(km: number, random: Random): number {
  const digits = [...String(km)];
  const at = random.below(digits.length);
  const slip = random.below(4);
  if (slip === 0) digits[at] = String(random.below(10));
  else if (slip === 1) digits.splice(at, 1);
  else if (slip === 2) digits.splice(at, 0, digits[at]!);
  else digits.splice(at, 2, ...digits.slice(at, at + 2).reverse());
  const typed = Number(digits.join(''));
  return typed > 0 && Math.abs(typed - km) >= 10 ** HIDDEN_DIGITS ? typed : mistype(km, random);
}
