import { flaggedShare, foundShare, logsOf, type Owner, OWNERS } from '@test/checkRates';
import { type Fault, plant } from '@test/faults';
import { analyseLog } from '../figures/analysis';
import { checkLog } from './checkLog';

const owners = Object.keys(OWNERS) as Owner[];
const logs = new Map(owners.map((owner) => [owner, logsOf(owner, 5000, 30)]));

test.each(owners)('flags at most 3 in 100 entries of an owner who %s', (owner) => {
  expect(Math.max(...logs.get(owner)!.map(flaggedShare))).toBeLessThan(0.03);
});

test.each(owners)('finds 95 in 100 digit errors and duplicates of an owner who %s', (owner) => {
  expect(foundShare('digit', logs.get(owner)!)).toBeGreaterThanOrEqual(0.95);
  expect(foundShare('duplicate', logs.get(owner)!)).toBeGreaterThanOrEqual(0.95);
});

test.each<[Owner, number]>([
  ['always fills up', 95],
  ['stops short one time in four', 95],
  ['stops short and leaves gaps', 95],
  ['drives electric', 95],
  // A trailer's thirst can hide a missed fill, and a small partial one hardly shows.
  ['also tows a trailer', 88],
])('finds the missed fills of an owner who %s, %i in 100', (owner, least) => {
  expect(foundShare('missedFill', logs.get(owner)!) * 100).toBeGreaterThanOrEqual(least);
});

test.each<Fault>(['year', 'decimal'])('finds 95 in 100 slips of the %s', (fault) => {
  expect(foundShare(fault, logs.get('always fills up')!)).toBeGreaterThanOrEqual(0.95);
});

test('does not depend on the order in which entries were typed', () => {
  const { vehicle, entries: sound } = logs.get('drives electric')![0]!;
  const { entries } = plant('digit', sound, { seed: 1 });
  const reversed = checkLog(analyseLog(vehicle, [...entries].reverse()));
  expect(reversed).toEqual(checkLog(analyseLog(vehicle, entries)));
});
