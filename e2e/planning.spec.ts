import { anEntry, aRecurringCost, aReminder, aVehicle, fills } from '@test/records';
import { answerNotifications } from './support/device';
import { expect, test } from './support/test';

const Vehicle = [aVehicle()];
const Entry = fills('10000 35 F; 10500 35 F; 11000 35 F', { cost: 60 });

test.beforeEach(async ({ page }) => {
  await answerNotifications(page, 'granted');
  await page.clock.install({ time: new Date('2026-01-16T12:00Z') });
});

test('a preset is predicted, falls due by distance, and sets the next when done', async ({
  app,
  page,
}) => {
  await app.open({ Vehicle, Entry });
  await app.openTab('Reminders');
  await app.press('Add reminder');
  await app.press(/^Oil every/);
  await expect(app.field('Or at odometer')).toHaveValue('26000');
  await app.fill({ 'Or at odometer': '12000' });
  await app.press('Save');
  await expect(page.getByTestId('reminder')).toContainText('in 1,000 km, about 29 Jan 2026');

  await app.openTab('Timeline');
  await app.press('Fill up');
  await app.fill({ Odometer: '12100', Total: '90' });
  await app.press('Save');
  await expect(page.getByTestId('badge').first()).toHaveText('1');
  await app.press(/^Due: Oil change.*100\skm overdue/);
  await app.press('Mark done');
  await expect(app.text('The next one: 16 Jan 2027, 9:00 · at 27,100 km.')).toBeVisible();
  await app.press('Log the cost');
  await app.fill({ Odometer: '12400', Amount: '129' });
  await app.press('Save');
  await expect
    .poll(async () => (await app.rows('Entry')).at(-1))
    .toMatchObject({ type: 'oil', totalCost: 12_900 });
  await expect.poll(async () => (await app.rows('Reminder')).at(-1).dueOdometerKm).toBe(27_400_000);
  await expect(page.getByTestId('badge')).toHaveCount(0);
});

test('a due reminder is snoozed, goes to a calendar, and comes back after deletion', async ({
  app,
  page,
}) => {
  await app.open({ Vehicle, Reminder: [aReminder({ fireAt: Date.UTC(2026, 0, 10, 8) })] });
  await app.openTab('Reminders');
  await app.press('Snooze');
  await app.press('1 week');
  await app.press(/Snoozed until 23 Jan 2026/);
  expect((await app.download('Add to calendar')).toString()).toContain('SUMMARY:Inspection · Golf');
  await app.press('Delete');
  await app.press('Delete');
  await expect(app.text('No reminders yet')).toBeVisible();
  await app.press('Undo');
  await expect(page.getByTestId('reminder')).toHaveCount(1);
});

test('a repeating cost is posted once, also after the phone has moved to another time zone', async ({
  app,
  page,
}) => {
  await app.open({ Vehicle });
  await app.openTab('Reminders');
  await app.press('Add a repeating cost');
  await app.fill({ Amount: '50', 'First payment': '2026-01-01' });
  await app.press('Save');
  await expect(app.text('Monthly, next on 1 Feb 2026')).toBeVisible();
  await page.clock.setSystemTime(new Date('2026-04-10T12:00Z'));
  await page.goto('./');
  await expect.poll(() => app.timeline()).toHaveLength(4);
  await page.addInitScript('Date.prototype.getTimezoneOffset = () => 600');
  await page.reload();
  await page.clock.runFor(2000);
  await expect
    .poll(() => app.timeline())
    .toEqual(['Apr', 'Mar', 'Feb', 'Jan'].map((month) => `Insurance €50.00 1 ${month}`));
});

test('after a restore the catch-up asks first', async ({ app, page, otherDevice }) => {
  await app.open({
    Vehicle,
    RecurringCost: [aRecurringCost({ startsOn: '2026-02-01', endsOn: '2026-03-01' })],
  });
  await page.goto('./?screen=Backup');
  const backup = await app.download('Export backup');
  await otherDevice.open();
  await otherDevice.press('Restore a backup');
  await otherDevice.pickFile('Choose file', 'old.json', backup);
  await otherDevice.press('Restore');
  await otherDevice.press(/fell due since the backup: 2 entries, €100\.00/);
  expect(await otherDevice.rows('Entry')).toEqual([]);
  await otherDevice.press('Add them');
  await expect.poll(() => otherDevice.timeline()).toHaveLength(2);
});

test('tyres and the mileage budget show where the owner stands', async ({ app, page }) => {
  const tires = { ...Vehicle[0]!.tires, winterSize: '195/65 R15', pressureBar: 2.3 };
  await app.open({
    Vehicle: [aVehicle({ tires })],
    Entry: [...Entry, anEntry({ type: 'tires', km: 10_000, cost: 40, tireSet: 'summer' })],
  });
  await app.press('Add entry');
  await app.press('Tires');
  await app.fill({ Odometer: '11100', Amount: '40' });
  await app.press('Winter', 'radio');
  await app.press('Save');
  await app.openTab('Reminders');
  await expect(page.getByTestId('tire-set')).toHaveText([
    /^Summer.*1,100\skm$/,
    /^WinterOn since 16 Jan 2026 · 195\/65 R15 · 2\.3\sbar0\skm$/,
  ]);
  await app.press('Set a mileage budget');
  await app.fill({
    Starts: '2026-01-01',
    Term: '12',
    'Odometer at the start': '10000',
    'Allowance for the whole term': '20000',
    'Price per extra km': '0.10',
  });
  await app.press('Save');
  await expect(page.getByTestId('budget')).toContainText(
    /1,100\skm of 20,000\skm251\skm over.*5,834\skm too many.*€583\.40/,
  );
});

test('an entry abroad keeps both amounts, and the rate is remembered', async ({ app }) => {
  await app.open({ Vehicle });
  for (const rate of ['1.05', null]) {
    await app.press('Fill up');
    await app.press('More');
    await app.press(/^Paid in/);
    await app.press('CHF', 'radio');
    if (rate) await app.fill({ 'Rate: 1 CHF is': rate });
    await app.fill({ Quantity: '40', 'Unit price': '2' });
    await app.press('Save');
  }
  await expect
    .poll(() => app.timeline())
    .toEqual(Array(2).fill(expect.stringMatching(/€84\.00.*CHF 80\.00/)));
});
