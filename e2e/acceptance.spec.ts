import { anEntry, aReminder, aVehicle, fills } from '@test/records';
import type { App } from './support/app';
import { answerNotifications, photo } from './support/device';
import { expect, test } from './support/test';

const Vehicle = [aVehicle()];

test('1. Fresh install', async ({ app }) => {
  await app.open();
  await expect(app.control('Add vehicle')).toBeVisible();
  expect(await app.db.selectFrom('Vehicle').selectAll().execute()).toEqual([]);
});

test('2. Fuel total', async ({ app, page }) => {
  await app.open({ Vehicle, Entry: [anEntry({ cost: 5 })] });
  await app.press('Fill up');
  await app.fill({ Quantity: '40', 'Unit price': '1.80' });
  await expect(app.field('Total')).toHaveValue('72.00');
  await app.press('Save');
  await expect.poll(async () => (await app.timeline())[0]).toContain('€72.00');
  await page.reload();
  await expect.poll(async () => (await app.timeline())[0]).toContain('€72.00');
});

test('3. Consumption', async ({ app, page }) => {
  await app.open({ Vehicle, Entry: fills('10000 40 F; 10500 35 F') });
  await app.openTab('Statistics');
  await expect(page.getByTestId('figure-petrol')).toContainText('7.0 l/100 km');
});

test('4. Insufficient data', async ({ app, page }) => {
  await app.open({ Vehicle, Entry: fills('10000 40 F') });
  await app.openTab('Statistics');
  await expect(page.getByTestId('figure-petrol')).toContainText(
    'not enough dataNeed at least two full readings',
  );
});

test('5. Change type', async ({ app }) => {
  await app.open({ Vehicle, Entry: [anEntry({ amount: 40, unitPrice: 18_000, cost: 72 })] });
  await app.press(/40\sl/);
  await app.press(/^Type/);
  await app.press('Repair', 'radio');
  await expect(app.text('Fields that no longer apply are removed.')).toBeVisible();
  await app.press('Change type');
  await expect(app.field('Amount')).toHaveValue('72.00');
  await expect(app.field('Quantity')).toHaveCount(0);
  await app.press('Save');
  await expect.poll(async () => (await app.timeline())[0]).toContain('Repair €72.00');
});

test('6. Charging tariff', async ({ app }) => {
  await app.open({ Vehicle: [aVehicle({ powertrain: 'electric' })] });
  await app.openTab('Settings');
  await app.press('Tariffs and CO₂ factors');
  await app.press('Add tariff');
  await app.fill({ 'Price per kWh': '0.30' });
  await app.press('Germany 342');
  await app.press('Save');
  await expect(app.text('€0.30/kWh')).toBeVisible();
  await app.press('Back');
  await app.openTab('Timeline');
  await app.press('Charge');
  await app.fill({ Quantity: '20' });
  await expect(app.field('Total')).toHaveValue('6.00');
  await app.press('Save');
  await app.openTab('Statistics');
  await expect(app.text('6.8 kg')).toBeVisible();
});

test('7. Category toggle', async ({ app, page }) => {
  await app.open({
    Vehicle,
    Entry: [anEntry({ cost: 60 }), anEntry({ type: 'parking', cost: 20 })],
  });
  await app.openTab('Statistics');
  const barHeight = () =>
    page
      .getByTestId('bars')
      .locator('path[fill^="#"]')
      .evaluateAll((parts) =>
        parts.reduce((sum, part) => sum + part.getBoundingClientRect().height, 0),
      );
  await expect.poll(barHeight).toBeGreaterThan(100);
  const before = await barHeight();
  await app.press(/^Parking/, 'checkbox');
  await expect(page.getByTestId('period-total')).toHaveText('€60.00');
  await expect.poll(barHeight).toBeCloseTo(before * 0.75, 0);
});

test('8. Reminder permission denied', async ({ app, page }) => {
  await answerNotifications(page, 'denied');
  await app.open({ Vehicle });
  await app.openTab('Reminders');
  await app.press('Add reminder');
  await app.fill({ Date: '2020-01-01' });
  await app.press('Save');
  await expect(app.text('This must be in the future.')).toBeVisible();
  await app.fill({ Date: '2090-01-01' });
  await app.press('Save');
  await expect(app.text('Notifications are off')).toBeVisible();
  await expect(page.getByTestId('reminder')).toContainText('Not scheduled');
  expect(await app.rows('Reminder')).toMatchObject([{ state: 'notScheduled' }]);
});

test('9. Reminder fires', async ({ app, page }) => {
  await answerNotifications(page, 'granted');
  await page.clock.install({ time: new Date('2027-03-01T10:00:00+01:00') });
  await app.open({ Vehicle });
  await app.openTab('Reminders');
  await app.press('Add reminder');
  await app.fill({ Title: 'Wipers', Date: '2027-03-01', Time: '10:02' });
  await app.press('Save');
  await expect.poll(() => app.rows('Reminder')).toMatchObject([{ state: 'scheduled' }]);
  await page.clock.fastForward('02:00');
  await expect.poll(() => page.evaluate('shown.map(({ title }) => title)')).toEqual(['Wipers']);
  await expect.poll(() => app.rows('Reminder')).toMatchObject([{ state: 'fired' }]);
  await page.evaluate('shown[0].onclick()');
  await expect(app.field('Title')).toHaveValue('Wipers');
});

test('10. CSV import', async ({ app, page }) => {
  const rows = Array.from(
    { length: 12 },
    (_, index) =>
      `${index === 3 ? '31.02.2026' : index === 7 ? 'soon' : `${index + 10}.03.2026`};${10_000 + index * 500};35,0;63,00`,
  );
  await app.open({ Vehicle });
  await app.press('Import from another app');
  await app.pickFile('Choose file', 'letter.txt', 'Just a line of text');
  await expect(app.text('The file holds no table')).toBeVisible();
  await app.pickFile(
    'Choose file',
    'log.csv',
    ['Datum;Kilometerstand;Liter;Kosten', ...rows].join('\n'),
  );
  await expect(page.getByTestId('preview-row')).toHaveCount(10);
  await app.press('Import 10 entries');
  for (const text of ['10 imported, 2 skipped', 'Line 5', 'Line 9', 'Invalid date'])
    await expect(app.text(text)).toBeVisible();
  await app.press('Done');
  await expect.poll(async () => (await app.timeline())[0]).toContain('15,500 km');
});

async function openWithFiles(app: App): Promise<void> {
  await answerNotifications(app.page, 'granted');
  await app.open({
    Vehicle,
    Entry: [anEntry({ type: 'tax', cost: 70 })],
    Reminder: [aReminder({ fireAt: Date.UTC(2090, 0) })],
  });
  await app.press(/^Tax/);
  await app.pickFile('PDF or file', 'bill.pdf', '%PDF-1.4 bill');
  await expect(app.control('Receipt 1')).toBeVisible();
  await app.press('Save');
  await app.openTab('Settings');
  await app.press('Vehicles');
  await app.press('Golf');
  await app.pickFile('Gallery', 'car.jpg', await photo(app.page, 300, 200), 'image/jpeg');
  await expect(app.control('Photo 1')).toBeVisible();
  await app.press('Save');
  await expect(app.control('Delete vehicle: Golf')).toBeVisible();
  await expect(app.page.locator('img').filter({ visible: true })).toHaveCount(1);
}

test('11. Backup and restore', async ({ app, otherDevice }) => {
  await openWithFiles(app);
  await app.press('Back');
  await app.press(/^Backup/);
  const backup = await app.download('Export backup');

  await answerNotifications(otherDevice.page, 'granted');
  await otherDevice.open();
  await otherDevice.press('Restore a backup');
  await otherDevice.pickFile('Choose file', 'cut.json', backup.subarray(0, 900));
  await expect(otherDevice.text('This backup is cut off')).toBeVisible();
  await otherDevice.pickFile('Choose file', 'backup.json', backup);
  await expect(otherDevice.page.getByTestId('backup-summary')).toContainText('Photos1');
  await otherDevice.press('Restore');
  await expect.poll(() => otherDevice.rows('Reminder')).toMatchObject([{ state: 'scheduled' }]);
  expect(await otherDevice.rows('Entry')).toEqual(await app.rows('Entry'));
  expect(await otherDevice.files()).toEqual(await app.files());
  expect(await app.files()).toHaveLength(2);
});

test('12. Delete vehicle', async ({ app }) => {
  await openWithFiles(app);
  await app.press('Delete vehicle: Golf');
  await app.press('Delete');
  await expect(app.text('Know what your car really costs')).toBeVisible();
  for (const table of ['Entry', 'Reminder', 'Receipt', 'VehiclePhoto'] as const)
    expect(await app.rows(table)).toEqual([]);
  expect(await app.files()).toEqual([]);
});
