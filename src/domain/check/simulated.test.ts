import { type Fault, plant } from '@test/faults';
import { type Habits, simulate } from '@test/simulator';
import { analyseLog } from '../figures/analysis';
import { checkLog } from './checkLog';

const OWNERS = {
  'always fills up': {},
  'stops short one time in four': { partialShare: 0.25 },
  'tows, leaves gaps and sometimes stops short': {
    partialShare: 0.2,
    trailer: true,
    gapShare: 0.02,
  },
  'never fills up': { partialShare: 1 },
  'drives electric': { car: 'electric', partialShare: 0.3, trailer: true },
  'drives a plug-in hybrid': { car: 'hybrid', partialShare: 0.1, trailer: true },
} satisfies Record<string, Omit<Habits, 'seed'>>;
type Owner = keyof typeof OWNERS;

const owners = Object.keys(OWNERS) as Owner[];
const seeds = Array.from({ length: 30 }, (_, index) => 5000 + index);
const logs = new Map(
  owners.map((owner) => [owner, seeds.map((seed) => simulate({ ...OWNERS[owner], seed }))]),
);

function foundShare(fault: Fault, owner: Owner): number {
  const found = logs.get(owner)!.flatMap(({ vehicle, entries: sound }, seed) => {
    const type = vehicle.powertrain === 'hybrid' && fault === 'missedFill' ? 'fuel' : undefined;
    const { entries, planted } = plant(fault, sound, { seed, type });
    const flagged = new Set(checkLog(analyseLog(vehicle, entries)).map(({ entry }) => entry.id));
    return planted.map(({ ids }) => ids.some((id) => flagged.has(id)));
  });
  expect(found.length).toBeGreaterThan(100);
  return found.filter(Boolean).length / found.length;
}

test.each(owners)('flags at most 3 in 100 entries of an owner who %s', (owner) => {
  for (const { vehicle, entries } of logs.get(owner)!) {
    expect(checkLog(analyseLog(vehicle, entries)).length).toBeLessThan(entries.length * 0.03);
  }
});

test.each(owners)('finds 95 in 100 digit errors and duplicates of an owner who %s', (owner) => {
  expect(foundShare('digit', owner)).toBeGreaterThanOrEqual(0.95);
  expect(foundShare('duplicate', owner)).toBeGreaterThanOrEqual(0.95);
});

test.each<[Owner, number]>([
  ['always fills up', 95],
  ['stops short one time in four', 95],
  ['drives electric', 95],
  // A trailer's thirst can hide a missed fill, and a small partial one hardly shows.
  ['tows, leaves gaps and sometimes stops short', 88],
])('finds the missed fills of an owner who %s, %i in 100', (owner, least) => {
  expect(foundShare('missedFill', owner) * 100).toBeGreaterThanOrEqual(least);
});

test.each<Fault>(['year', 'decimal'])('finds 95 in 100 slips of the %s', (fault) => {
  expect(foundShare(fault, 'always fills up')).toBeGreaterThanOrEqual(0.95);
});

test('does not depend on the order in which entries were typed', () => {
  const { vehicle, entries: sound } = logs.get('drives electric')![0]!;
  const { entries } = plant('digit', sound, { seed: 1 });
  const reversed = checkLog(analyseLog(vehicle, [...entries].reverse()));
  expect(reversed).toEqual(checkLog(analyseLog(vehicle, entries)));
});
