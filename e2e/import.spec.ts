import { APP_EXPORTS } from '@test/appExports';
import { anEntry, aVehicle, fills } from '@test/records';
import { workbook } from '@test/workbook';
import { expect, test } from './support/test';

test('five taps lead from first launch to the statistics of a Fuelio file', async ({
  app,
  page,
}) => {
  await app.open();
  await app.press('Import from another app');
  await app.pickFile('Choose file', 'caddy.csv', APP_EXPORTS.fuelio);
  await expect(app.text('Recognised: Fuelio')).toBeVisible();
  await expect(page.getByTestId('import-summary')).toContainText(
    /New: Caddy.*5 entries.*€374\.65.*4\.3\skg/,
  );
  await app.press('Import 5 entries');
  await app.press('Show statistics');
  await expect(page.getByTestId('figure-cng')).toContainText('4.3 kg/100 km');
});

test('answers show in the preview, and the import can be undone later', async ({ app, page }) => {
  await app.open({ Vehicle: [aVehicle()] });
  await app.press('Import from another app');
  const sheet = workbook({
    Log: [
      ['Date', 'Trip', 'Amount', 'Litres'],
      ['03/04/2026', 300, 60, 40],
      ['05/06/2026', 500, 52.5, 35],
    ],
  });
  await app.pickFile('Choose file', 'log.xlsx', Buffer.from(sheet));
  await expect(app.control('Import 2 entries')).toBeDisabled();
  await app.press('Month first', 'radio');
  await app.press('Miles', 'radio');
  await app.fill({ 'Odometer at the latest entry': '10000' });
  await expect(page.getByTestId('preview-row').first()).toContainText(/4 Mar 2026.*15,289\skm/);
  await app.press('Import 2 entries');
  await app.press('Done');
  await expect(app.text('Your latest entries are in no backup yet.')).toBeVisible();

  await page.goto('./?screen=Import');
  await app.press(/^log\.xlsx/);
  await app.press('Undo this import');
  await expect.poll(() => app.rows('Entry')).toEqual([]);
});

test('a CSV export of all vehicles splits into them again', async ({ app, otherDevice }) => {
  await app.open({
    Vehicle: [aVehicle(), aVehicle({ id: 'van', name: 'Van' })],
    Entry: [
      ...fills('1000 40 F; 1500 35 F', { cost: 60 }),
      anEntry({ vehicleId: 'van', type: 'tax', cost: 9 }),
    ],
  });
  await app.openTab('Settings');
  await app.press('Export CSV');
  await app.press(/^Vehicle/);
  await app.press('All vehicles', 'radio');
  const csv = await app.download('Export CSV');
  await otherDevice.open();
  await otherDevice.press('Import from another app');
  await otherDevice.pickFile('Choose file', 'all.csv', csv);
  await otherDevice.press('Import 3 entries');
  await expect
    .poll(() => otherDevice.rows('Vehicle'))
    .toMatchObject([{ name: 'Golf' }, { name: 'Van' }]);
});

test('selected entries move, change type and go, each with undo', async ({ app, page }) => {
  await app.open({
    Vehicle: [aVehicle(), aVehicle({ id: 'van', name: 'Van', createdAt: 2 })],
    Entry: fills('1000 40 F; 1500 35 F; 2000 35 F', { cost: 60 }),
  });
  await app.press('Select entries');
  await page.getByRole('checkbox', { name: /40\sl/ }).click();
  await app.press('Move');
  await app.press('Van', 'radio');
  await expect.poll(() => app.timeline()).toHaveLength(2);
  await app.press('Select entries');
  await app.press('All');
  await app.press('Type');
  await app.press('Toll', 'radio');
  await app.press('Change type');
  await expect
    .poll(() => app.timeline())
    .toEqual([expect.stringContaining('Toll €60.00'), expect.stringContaining('Toll €60.00')]);
  await app.press('Undo');
  await expect.poll(async () => (await app.timeline())[0]).toContain('35 l');
  await app.press('Select entries');
  await app.press('All');
  await app.press('Delete');
  await app.press('Delete');
  await expect.poll(() => app.rows('Entry')).toMatchObject([{ vehicleId: 'van' }]);
});
