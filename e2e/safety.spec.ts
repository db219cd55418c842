import { sql } from 'kysely';
import { anEntry, aVehicle, fills } from '@test/records';
import { killRepeatedly } from './support/killing';
import { expect, test } from './support/test';

const Vehicle = [aVehicle()];
const KILLS = process.env.npm_lifecycle_event === 'test:kills' ? 100 : 3;

test(`nothing confirmed is lost in ${KILLS} kills of the browser`, async ({ baseURL }, info) => {
  test.setTimeout(60_000 + KILLS * 40_000);
  await killRepeatedly(info.outputPath('profile'), baseURL!, KILLS, Number(process.env.SEED ?? 1));
});

test('a draft survives with its receipt, and a double tap stores one entry', async ({
  app,
  page,
}) => {
  await app.open({ Vehicle });
  await app.press('Fill up');
  await app.pickFile('PDF or file', 'bill.pdf', '%PDF-1.4');
  await app.fill({ Total: '55' });
  await expect
    .poll(async () => JSON.stringify(await app.rows('DeviceState')))
    .toMatch(/\.pdf.*55|55.*\.pdf/);
  await page.reload();
  await expect(app.field('Total')).toHaveValue('55');
  await page.goto('./');
  await app.press(/Continue your unsaved entry/);
  await expect(app.field('Total')).toHaveValue('55');
  await app.press('Back');
  await app.press('Keep editing');
  await app.control('Save').dblclick();
  await expect.poll(() => app.timeline()).toHaveLength(1);
  expect([await app.rows('Entry'), await app.rows('Receipt'), await app.files()]).toMatchObject([
    [{}],
    [{}],
    [{}],
  ]);
  await expect(app.text('Continue your unsaved entry')).toBeHidden();
});

test('a receipt past a limit is refused, and a deleted entry takes its file once undo has lapsed', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await app.open({ Vehicle, Entry: [anEntry({ type: 'tax', cost: 9 })] });
  await app.press(/^Tax/);
  await app.pickFile('PDF or file', 'huge.pdf', Buffer.alloc(25_000_001));
  await expect(app.text('The file is larger than 25 MB.')).toBeVisible();
  await app.pickFile('PDF or file', 'letter.txt', 'Hello');
  await expect(app.text('no image or PDF')).toBeVisible();
  await app.pickFile('PDF or file', 'bill.pdf', '%PDF-1.4');
  await expect(app.control('Receipt 1')).toBeVisible();
  await app.press('Save');
  await app.press(/^Tax/);
  await app.press('Delete');
  await app.press('Delete');
  await expect(app.control('Undo')).toBeVisible();
  expect(await app.files()).toHaveLength(1);
  await page.clock.fastForward(11_000);
  await expect.poll(() => app.files()).toEqual([]);
});

test('a merge shows its changes, asks about the same car, and can be taken back', async ({
  app,
  page,
  otherDevice,
}) => {
  const [first, second] = fills('1000 40 F; 1500 35 F', { cost: 60 });
  await otherDevice.open({
    Vehicle: [aVehicle({ id: 'theirs' })],
    Entry: [{ ...second!, vehicleId: 'theirs' }],
    Tombstone: [{ id: 'old', tableName: 'Entry', deletedAt: 9, mergedInto: null }],
  });
  await otherDevice.page.goto('./?screen=Backup');
  const backup = await otherDevice.download('Export backup');

  await app.open({ Vehicle, Entry: [first!, anEntry({ id: 'old', type: 'tax', cost: 9 })] });
  await page.goto('./?screen=Restore');
  await app.pickFile('Choose file', 'theirs.json', backup);
  await expect(app.text('Is “Golf” the same on both?')).toBeVisible();
  await expect(page.getByRole('row', { name: /^Entries/ })).toHaveText('Entries101');
  await app.press('Keep what the other side deleted (1)', 'switch');
  await expect(page.getByRole('row', { name: /^Entries/ })).toHaveText('Entries100');
  await app.press('Merge');
  await expect.poll(() => app.timeline()).toHaveLength(3);

  await app.openTab('Settings');
  await expect(app.text('Clearing this site’s data')).toBeVisible();
  await app.press(/^Backup/);
  await app.press(/^Before a merge/);
  await app.press('Go back');
  await expect(app.text('Safety copy restored')).toBeVisible();
  expect(await app.rows('Entry')).toHaveLength(2);
});

test('a full disk is named, and the form keeps its input', async ({ app }) => {
  await app.open({ Vehicle });
  await app.press('Fill up');
  await sql`pragma max_page_count = 1`.execute(app.db);
  await app.fill({ Total: '5', Note: 'long '.repeat(1999) });
  await app.press('Save');
  await expect(app.text('The device has no storage space left.')).toBeVisible();
  await sql`pragma max_page_count = 100000`.execute(app.db);
  await app.press('Save');
  await expect.poll(() => app.timeline()).toHaveLength(1);
});

test('a newer or damaged database is left as it is, with a way on', async ({ app, page }) => {
  await app.open({ Vehicle, Entry: [anEntry({ cost: 5, note: 'precious' })] });
  await sql`pragma user_version = 99`.execute(app.db);
  await page.reload();
  await expect(app.text('written by a newer version')).toBeVisible();
  const raw = await app.download('Save the raw data');
  expect([raw.toString('latin1', 0, 15), raw.includes('precious')]).toEqual([
    'SQLite format 3',
    true,
  ]);

  for (const statement of [
    'pragma user_version = 1',
    'pragma writable_schema = on',
    "update sqlite_schema set sql = 'rubbish' where name = 'Entry'",
  ])
    await sql.raw(statement).execute(app.db);
  await page.reload();
  await expect(app.text('The stored data is damaged.')).toBeVisible();
  await app.press('Restore a backup');
  await app.press('Start empty');
  await expect(app.control('Add vehicle')).toBeVisible();
  await page.waitForTimeout(1000);
  await page.reload();
  await expect(app.control('Add vehicle')).toBeVisible();
});

test('a missing file and a crashing screen each say so', async ({ app, page, faults }) => {
  await app.open({
    Vehicle,
    VehiclePhoto: [
      { id: 'photo', vehicleId: 'car', filePath: 'gone.jpg', sortOrder: 0, updatedAt: 1 },
    ],
  });
  await page.goto('./?screen=VehicleEditor&vehicleId=car');
  await app.press('Photo 1');
  await expect(app.text('The file is missing.')).toBeVisible();
  await sql`update Vehicle set tires = 'null'`.execute(app.db);
  await page.reload();
  await expect(app.text('This screen ran into a problem')).toBeVisible();
  await app.press('Back');
  await expect(app.text('No entries yet')).toBeVisible();
  expect(faults.splice(0).join()).toContain('summerSize');
});
