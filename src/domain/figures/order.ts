import type { LogEntry } from '../entry';
import { dayNumberOf, localTimeOf } from '../time';

/** An entry with its place in the log. */
export interface Placed {
  entry: LogEntry;
  localTime: number;
  /** Metres, carried on across replaced odometers. */
  reading: number | null;
  /** Whether figures rest on the reading. */
  trusted: boolean;
}

/** By local day; within a day, readings rise and other entries keep their place in time. */
export function orderLog(entries: readonly LogEntry[]): Placed[] {
  const log = entries
    .map((entry) => ({
      entry,
      localTime: localTimeOf(entry),
      reading: entry.odometerKm || (entry.replacedOdometerKm === null ? null : 0),
      trusted: false,
    }))
    .sort(byTime);
  carryAcrossReplacements(log);

  let dayStart = 0;
  log.forEach(({ localTime }, index) => {
    const next = log[index + 1];
    if (next && dayNumberOf(next.localTime) === dayNumberOf(localTime)) return;
    if (index > dayStart) sortReadings(log, dayStart, index + 1);
    dayStart = index + 1;
  });
  return log;
}

// Equal times are settled by content, so that the order of typing never matters.
function byTime(a: Placed, b: Placed): number {
  return (
    dayNumberOf(a.localTime) - dayNumberOf(b.localTime) ||
    a.entry.dateTime - b.entry.dateTime ||
    (a.reading ?? 0) - (b.reading ?? 0) ||
    (a.entry.socEnd ?? 0) - (b.entry.socEnd ?? 0) ||
    Number(a.entry.fullFill) - Number(b.entry.fullFill) ||
    Number(b.entry.missedPrevious) - Number(a.entry.missedPrevious) ||
    (b.entry.quantity ?? 0) - (a.entry.quantity ?? 0) ||
    (b.entry.totalCost ?? 0) - (a.entry.totalCost ?? 0) ||
    a.entry.type.localeCompare(b.entry.type) ||
    (a.entry.id < b.entry.id ? -1 : 1)
  );
}

function sortReadings(log: Placed[], from: number, to: number): void {
  const rising = log
    .slice(from, to)
    .filter(({ reading }) => reading !== null)
    .sort((a, b) => (a.reading ?? 0) - (b.reading ?? 0));
  for (let index = to - 1; index >= from; index--) {
    const highest = log[index]?.reading === null ? undefined : rising.pop();
    if (highest) log[index] = highest;
  }
}

function carryAcrossReplacements(log: Placed[]): void {
  for (const replacement of log.filter(({ entry }) => entry.replacedOdometerKm !== null)) {
    const oldReading = replacement.entry.replacedOdometerKm ?? 0;
    const newReading = replacement.entry.odometerKm ?? 0;
    const day = dayNumberOf(replacement.localTime);
    for (const placed of log) {
      if (placed.reading === null) continue;
      const shown = placed.entry.odometerKm ?? 0;
      const daysLater = dayNumberOf(placed.localTime) - day;
      // Times are often only noon, so on the day itself the value tells which odometer it was.
      const isOnNewOne =
        daysLater === 0
          ? Math.abs(shown - newReading) < Math.abs(shown - oldReading)
          : daysLater > 0;
      if (isOnNewOne) placed.reading += oldReading - newReading;
    }
  }
}
