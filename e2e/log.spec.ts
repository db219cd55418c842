import { sql } from 'kysely';
import { anEntry, aVehicle, fills } from '@test/records';
import { expect, test } from './support/test';

const Vehicle = [aVehicle()];
const Entry = [
  anEntry({ km: 10_000, amount: 40, cost: 70 }),
  anEntry({ type: 'parking', cost: 3, note: 'Ölhafen [P2]' }),
  anEntry({ type: 'tax', cost: 120 }),
];

test('chips combine, and search ignores case', async ({ app }) => {
  await app.open({ Vehicle, Entry });
  await app.press('Parking', 'checkbox');
  await app.press('Tax', 'checkbox');
  await expect.poll(() => app.timeline()).toHaveLength(2);
  await app.press('Search');
  await app.fill({ Search: 'ölhafen [p2]' });
  await expect.poll(() => app.timeline()).toEqual([expect.stringContaining('Parking')]);
});

test('a covered screen is out of reach, and comes back where it was', async ({ app, page }) => {
  const many = Array.from({ length: 40 }, (_, cost) => anEntry({ type: 'parking', cost }));
  await app.open({ Vehicle, Entry: many });
  const rows = page.getByTestId('entry-row');
  await rows.first().hover();
  await page.mouse.wheel(0, 500);
  const scrolled = () =>
    page.evaluate(() =>
      Math.max(...[...document.querySelectorAll('div')].map((one) => one.scrollTop)),
    );
  await expect.poll(scrolled).toBe(500);
  await app.press('Fill up');
  await expect(app.field('Odometer')).toBeFocused();
  await expect(rows.filter({ visible: true })).toHaveCount(0);
  await expect(page.locator('[role=tab]:visible')).toHaveCount(0);
  await app.press('Back');
  await expect(rows.first()).toBeVisible();
  expect(await scrolled()).toBe(500);
});

test('a date in words lies on its field', async ({ app, page }) => {
  await app.open({ Vehicle });
  await app.press('Fill up');
  const corner = async (selector: string) => {
    const { x, y } = (await page.locator(selector).boundingBox())!;
    return [Math.round(x), Math.round(y)];
  };
  expect(await corner('input[type=date] + div')).toEqual(await corner('input[type=date]'));
});

test('a smaller unit stays on the line of its figure', async ({ app, page }) => {
  await app.open({ Vehicle, Entry: fills('10000 40 F; 10500 35 F') });
  await app.openTab('Statistics');
  const figure = page.getByTestId('figure-petrol').getByText(/^7\.0/);
  expect((await figure.boundingBox())!.height).toBeLessThan(30);
});

test('a low odometer warns, and a failed write keeps the form', async ({ app }) => {
  await app.open({ Vehicle, Entry });
  await sql`pragma query_only = on`.execute(app.db);
  await app.press('Fill up');
  await app.fill({ Odometer: '9000', Quantity: '30', Total: '50' });
  await app.press('Save');
  await expect(app.text('below the previous entry')).toBeVisible();
  await app.press('Save anyway');
  await expect(app.text('Not saved.')).toBeVisible();
  await expect(app.field('Odometer')).toHaveValue('9000');
});

test('a deleted entry can be brought back, and a swipe deletes the vehicle with its log', async ({
  app,
  page,
}) => {
  await app.open({ Vehicle, Entry });
  await app.press(/^Tax/);
  await app.press('Delete');
  await app.press('Delete');
  await expect.poll(() => app.timeline()).toHaveLength(2);
  await app.press('Undo');
  await expect.poll(() => app.timeline()).toHaveLength(3);
  await app.openTab('Settings');
  await app.press('Vehicles');
  const card = (await app.control('Golf').boundingBox())!;
  await page.mouse.move(280, card.y + 20);
  await page.mouse.down();
  await page.mouse.move(60, card.y + 20, { steps: 12 });
  await page.mouse.up();
  await app.press('Delete');
  await expect(app.text('Know what your car really costs')).toBeVisible();
  expect(await app.db.selectFrom('Entry').selectAll().execute()).toEqual([]);
});

test('settings apply at once, and a new currency asks first', async ({ app }) => {
  await app.open({ Vehicle, Entry });
  await app.openTab('Settings');
  await app.press(/^Currency/);
  await app.press('CHF', 'radio');
  await expect(app.text('Amounts are not converted')).toBeVisible();
  await app.press('Change currency');
  await app.press('Deutsch', 'radio');
  await app.openTab('Verlauf');
  await expect(app.text('120,00 CHF')).toBeVisible();
});

test('a second tab waits, and takes over when the first closes', async ({ app, page, context }) => {
  await app.open({ Vehicle, Entry });
  const second = await context.newPage();
  await second.goto('./');
  await expect(second.getByText('The log is open in another tab')).toBeVisible();
  await page.close();
  await expect(second.getByTestId('entry-row')).toHaveCount(3);
});

test('a digit typed at once is kept, and typing replaces a worked-out total', async ({
  app,
  page,
}) => {
  await app.open({ Vehicle: [aVehicle()] });
  await app.press('Fill up');
  await app.fill({ Quantity: '40' });
  await app.field('Unit price').evaluate(async (input) => {
    input.focus();
    document.execCommand('insertText', false, '1');
    await new Promise((resume) => setTimeout(resume, 50));
  });
  await page.keyboard.type('.8');
  await expect(app.field('Total')).toHaveValue('72.00');

  await app.field('Total').click();
  await page.keyboard.type('70');
  await expect(app.field('Total')).toHaveValue('70');
});

test('a question is answered neither by a held Enter key nor after the browser went back', async ({
  app,
  page,
}) => {
  await app.open({ Vehicle, Entry });
  await app.press(/^Tax/);
  await app.control('Delete').press('Enter');
  const question = app.text('Delete this entry?');
  await expect(question).toBeVisible();
  await page.keyboard.press('Enter');
  await expect(question).toBeVisible();
  await page.goBack();
  await expect(question).toBeHidden();
  expect(await app.rows('Entry')).toHaveLength(3);
});
