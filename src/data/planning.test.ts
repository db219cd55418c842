import ICAL from 'ical.js';
import { backUp, contentsOf, MARKUP, restore } from '@test/household';
import { anEntry, aRecurringCost, aReminder, aVehicle, fills } from '@test/records';
import { openTestStore, type TestStore } from '@test/store';
import { analyseLog } from '@/domain/figures/analysis';
import { drivingOf } from '@/domain/figures/driving';
import { budgetStanding } from '@/domain/figures/mileageBudget';
import { spendingBy } from '@/domain/figures/spending';
import { tireUseOf } from '@/domain/figures/tireSets';
import { parseRecurringForm } from '@/domain/forms/recurringForm';
import { PLAIN_MERGE } from '@/domain/merge/merge';
import type { RecurringCost } from '@/domain/recurringCost';
import { alarmsOf, daysLater, dueOf, nextReminder } from '@/domain/reminderDue';
import { ALL_TIME, DAY, dayOf, localTimeOf } from '@/domain/time';
import { calendarFile } from '@/formats/calendar';
import type { Notifier } from '@/platform/notifications.types';
import { deleteEntries } from './entries';
import { answerCatchUp, postInstalments, saveRecurringCost } from './recurringCosts';
import { listReminders, reconcileReminders } from './reminders';

/** In the tests' zone, Europe/Berlin. */
const at = (wallClock: string) => new Date(wallClock).getTime();
const carAt = (km: number) => ({
  odometer: km * 1000,
  readAt: 0,
  metresPerDay: null,
  replacements: [],
});

describe('repeating costs', () => {
  async function paying(cost: Partial<RecurringCost>, now: string, vehicle = aVehicle()) {
    const store = await openTestStore({
      Vehicle: [vehicle],
      RecurringCost: [aRecurringCost(cost)],
    });
    store.clock.now = at(now);
    await postInstalments(store);
    return store;
  }
  const posted = async (store: TestStore) =>
    (await contentsOf(store)).Entry!.map(
      (entry) => `${dayOf(localTimeOf(entry))} ${entry.totalCost / 100}`,
    );

  test('missed ones are posted once, also across two phones and after a deletion', async () => {
    const [here, there] = [
      await paying({}, '2026-04-10T08:00'),
      await paying({}, '2026-04-01T00:05'),
    ];
    expect(await postInstalments(here)).toBe(0);
    await deleteEntries(here, ['lease@2026-02']);
    await restore(here, await backUp(there), PLAIN_MERGE);
    await postInstalments(here);
    expect([await posted(there), await posted(here)]).toMatchObject([
      { length: 4 },
      ['2026-01-01 50', '2026-03-01 50', '2026-04-01 50'],
    ]);
  });

  test.each<[Partial<RecurringCost>, string, string[]]>([
    [{ startsOn: '2026-01-31' }, '2026-04-01', ['2026-01-31', '2026-02-28', '2026-03-31']],
    [
      { startsOn: '2024-02-29', everyMonths: 12 },
      '2028-03-01',
      ['2024-02-29', '2025-02-28', '2026-02-28', '2027-02-28', '2028-02-29'],
    ],
    [{ everyMonths: 3, endsOn: '2026-04-01' }, '2027-01-01', ['2026-01-01', '2026-04-01']],
  ])('%j by %s', async (cost, now, days) =>
    expect(await posted(await paying(cost, `${now}T10:00`))).toEqual(
      days.map((day) => `${day} 50`),
    ),
  );

  test('a sale ends them, and a new amount counts from tomorrow', async () => {
    expect(
      await posted(await paying({}, '2026-06-01T10:00', aVehicle({ soldOn: '2026-02-10' }))),
    ).toHaveLength(2);
    const store = await paying({}, '2026-01-05T10:00');
    store.clock.now = at('2026-02-01T10:00');
    const edited = parseRecurringForm(
      {
        type: 'finance',
        amount: '60',
        everyMonths: 1,
        startsOn: '2026-01-01',
        endsOn: '',
        note: '',
      },
      aRecurringCost(),
      '2026-02-01',
    );
    await saveRecurringCost(store, (edited as any).value);
    store.clock.now = at('2026-03-01T10:00');
    await postInstalments(store);
    expect(await posted(store)).toEqual(['2026-01-01 50', '2026-02-01 50', '2026-03-01 60']);
  });

  test.each([
    [true, 6],
    [false, 1],
  ])('after restoring an old backup they wait for the answer %s', async (posts, count) => {
    const store = await openTestStore();
    await restore(store, await backUp(await paying({}, '2026-01-05T10:00')), 'replace');
    expect(await postInstalments(store)).toBe(0);
    await answerCatchUp(store, posts);
    await postInstalments(store);
    expect(await posted(store)).toHaveLength(count);
  });

  test('a yearly bill can be spread without losing a cent', () => {
    const { log } = analyseLog(aVehicle(), [
      anEntry({ type: 'insurance', day: '2026-11-30', cost: 100, coversMonths: 12 }),
    ]);
    expect(spendingBy(log, 'year').map(({ cents }) => cents.insurance)).toEqual([10_000]);
    expect(spendingBy(log, 'year', ALL_TIME, true).map(({ cents }) => cents.insurance)).toEqual([
      1667, 8333,
    ]);
  });
});

describe('reminders', () => {
  test('a distance is due when it is reached, and stays overdue', () => {
    expect(dueOf(aReminder({ dueOdometerKm: 15e6 }), carAt(15_000), 0).status).toBe('due');
    expect(
      dueOf(aReminder({ dueOdometerKm: 20e6, repeatKm: 5e6 }), carAt(26_000), 0),
    ).toMatchObject({ status: 'due', metresLeft: -6e6 });
  });

  test('a distance follows a replaced odometer, but only one replaced after it was set', () => {
    const driving = drivingOf(
      analyseLog(aVehicle(), [
        anEntry({ day: '2026-01-01', km: 149_000 }),
        anEntry({ day: '2026-02-01', km: 0, type: 'reading', replacedOdometerKm: 150e6 }),
        anEntry({ day: '2026-03-01', km: 4000 }),
      ]),
    );
    const due = (dueOdometerKm: number, setOn: string) =>
      dueOf(aReminder({ dueOdometerKm, updatedAt: at(setOn) }), driving, at('2026-03-02'));
    const expected = { metresLeft: 6e6, reminder: { dueOdometerKm: 10e6 } };
    expect([due(160e6, '2026-01-15'), due(10e6, '2026-02-15')]).toMatchObject([expected, expected]);
    expect(due(149.5e6, '2026-01-15').status).toBe('due');
  });

  test('the date is predicted from trusted readings, and the earlier of date and distance rings', () => {
    const driving = drivingOf(
      analyseLog(aVehicle(), fills('10000 35 F; 10500 35 F; 11000 35 F; 115000 35 F')),
    );
    const due = (fireAt: number | null) =>
      dueOf(
        aReminder({ dueOdometerKm: 12e6, noticeDays: 3, fireAt }),
        driving,
        at('2026-01-16T10:00'),
      );
    expect(alarmsOf(due(null)).map((alarm) => alarm.at)).toEqual([
      at('2026-01-29T09:00'),
      at('2026-01-26T09:00'),
    ]);
    expect(due(at('2026-01-18T07:00'))).toMatchObject({
      status: 'soon',
      at: at('2026-01-18T07:00'),
      isPredicted: false,
    });
  });

  test('the next one counts from when it was done, or keeps its date', () => {
    const done = { at: at('2026-09-24T15:00'), odometer: 27e6 };
    expect(
      nextReminder(aReminder({ dueOdometerKm: 30e6, repeatKm: 15e6 }), done)!.dueOdometerKm,
    ).toBe(42e6);
    const tires = aReminder({ fireAt: at('2026-10-15T09:00'), repeatMonths: 12 });
    expect(nextReminder(tires, done)!.fireAt).toBe(at('2027-09-24T09:00'));
    expect(nextReminder({ ...tires, repeatFrom: 'due' }, done)!.fireAt).toBe(
      at('2027-10-15T09:00'),
    );
  });

  test('a series keeps its day and its time on the clock across month ends and daylight saving', () => {
    let reminder = aReminder({
      fireAt: at('2028-01-31T09:00'),
      repeatMonths: 1,
      repeatFrom: 'due',
    });
    const next = () =>
      (reminder = nextReminder(reminder, { at: reminder.fireAt!, odometer: null })!).fireAt;
    expect([next(), next(), next()]).toEqual(
      ['2028-02-29T09:00', '2028-03-31T09:00', '2028-04-30T09:00'].map(at),
    );
    expect(daysLater(at('2026-03-28T09:00'), 1)).toBe(at('2026-03-29T09:00'));
  });

  test('a snoozed one rings again, and then is due again', () => {
    const reminder = aReminder({ fireAt: 1000, snoozedUntil: 5000 });
    expect([dueOf(reminder, null, 4000).status, dueOf(reminder, null, 5000).status]).toEqual([
      'snoozed',
      'due',
    ]);
    expect(alarmsOf(dueOf(reminder, null, 4000))).toMatchObject([{ id: 'reminder', at: 5000 }]);
  });

  test('of 200, the soonest 60 are scheduled and the others follow in turn', async () => {
    const start = Date.UTC(2027, 0);
    const store = await openTestStore({
      Vehicle: [aVehicle()],
      Reminder: Array.from({ length: 200 }, (_, day) =>
        aReminder({ id: `${day}`, fireAt: start + day * DAY }),
      ),
    });
    const pending = new Set<string>();
    const notifier = {
      permission: async () => 'granted',
      prepare: async () => {},
      pendingIds: async () => [...pending],
      cancel: async (id) => void pending.delete(id),
      schedule: async ({ id }) => pending.add(id) && id,
    } satisfies Partial<Notifier> as unknown as Notifier;
    for (const first of [0, 50, 170]) {
      store.clock.now = start + (first - 0.5) * DAY;
      const dues = (await listReminders(store.db)).map((reminder) =>
        dueOf(reminder, null, store.now()),
      );
      await reconcileReminders(store, notifier, dues, {
        channel: '',
        describe: () => ({ title: '', body: '' }),
      });
      expect([...pending].map(Number)).toEqual(
        Array.from({ length: Math.min(60, 200 - first) }, (_, day) => first + day),
      );
      const rows = await listReminders(store.db);
      expect([
        rows.filter(({ state }) => state === 'fired').length,
        rows.every(({ updatedAt }) => updatedAt === 1),
      ]).toEqual([first, true]);
    }
  });

  test('a calendar reads title and note as text', () => {
    const note = `${MARKUP.repeat(9)}\nEND:VEVENT`;
    const text = calendarFile({
      id: 'id',
      at: Date.UTC(2027, 4, 1, 7),
      createdAt: 0,
      title: MARKUP,
      note,
      noticeDays: 7,
    });
    const events = new ICAL.Component(ICAL.parse(text))
      .getAllSubcomponents('vevent')
      .map((event) => new ICAL.Event(event));
    expect(
      events.map((event) => [event.summary, event.description, event.startDate.toString()]),
    ).toEqual([[MARKUP, note, '2027-05-01T07:00:00Z']]);
    expect(
      Math.max(...text.split('\r\n').map((line) => Buffer.byteLength(line))),
    ).toBeLessThanOrEqual(75);
  });
});

test('each set of tyres gets its distance, and a budget its projection', () => {
  const change = (day: string, km: number, tireSet: 'summer' | 'winter') =>
    anEntry({ type: 'tires', day, km, tireSet });
  const analysis = analyseLog(aVehicle(), [
    change('2026-01-01', 1000, 'winter'),
    change('2026-04-15', 5000, 'summer'),
    anEntry({ day: '2026-07-02', km: 7000 }),
  ]);
  expect(tireUseOf(analysis)).toMatchObject({
    current: 'summer',
    metres: { winter: 4e6, summer: 2e6 },
  });
  const budget = {
    startsOn: '2026-01-01',
    months: 12,
    startOdometerKm: 1e6,
    allowanceKm: 10e6,
    pricePerExtraKm: 1000,
  };
  expect(budgetStanding(analysis, budget, Date.UTC(2026, 6, 2, 12))).toMatchObject({
    driven: 6e6,
    allowedToday: 5e6,
    projectedExcess: 2e6,
    projectedCost: 20_000,
  });
});
