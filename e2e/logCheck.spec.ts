import { aVehicle, fills } from '@test/records';
import { expect, test } from './support/test';

test('a typo is fixed in one tap and undone, and "this is right" is remembered', async ({
  app,
  page,
}) => {
  const Entry = fills('10000 35 F; 10500 35 F; 1100 35 F; 11500 35 F; 12000 35 F; 12500 58 P', {
    cost: 63,
  });
  const [typo, large] = [Entry[2]!, Entry[5]!];
  const stored = (id: string) =>
    app.db.selectFrom('Entry').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
  await app.open({ Vehicle: [aVehicle({ tankL: 45_000 })], Entry });
  await app.press('2 entries are worth a look');
  await expect(app.text('1,100 km does not fit between 10,500 km on 8 Jan 2026')).toBeVisible();

  await app.press('Change to 11,000 km');
  await expect(app.text('Typo in the odometer reading?')).toBeHidden();
  expect(await stored(typo.id)).toMatchObject({ odometerKm: 11_000_000 });
  await app.press('Undo');
  await expect(app.text('Typo in the odometer reading?')).toBeVisible();
  expect(await stored(typo.id)).toMatchObject({ odometerKm: 1_100_000 });

  await app.press('Change to 11,000 km');
  await expect(app.text('Typo in the odometer reading?')).toBeHidden();
  await page
    .getByRole('group', { name: 'More than fits?' })
    .getByRole('button', { name: 'This is right' })
    .click();
  await expect(app.text('Noted as right')).toBeVisible();
  expect(await stored(large.id)).toMatchObject({ quantity: 58_000, confirmed: ['quantity'] });
});

test('readings that restart are one finding, which records the replacement', async ({ app }) => {
  const Entry = fills('119000 35 F; 119500 35 F; 120000 35 F; 300 35 F; 800 35 F');
  await app.open({ Vehicle: [aVehicle()], Entry });
  await app.press('1 entry is worth a look');
  await app.press('Replaced at about 120,200 km');
  await expect(app.text('6 entries checked')).toBeVisible();
  await app.press('Back');
  await expect(app.text('worth a look')).toBeHidden();
});

test('a double tap answers one finding, though the next moves under the finger', async ({
  app,
  page,
}) => {
  const Entry = fills('10000 35 F; 10500 35 F; 11000 35 F; 11500 58 P; 12000 59 P', { cost: 63 });
  await app.open({ Vehicle: [aVehicle({ tankL: 45_000 })], Entry });
  await app.press('2 entries are worth a look');
  const buttons = page.getByRole('button', { name: 'This is right' });
  await buttons.first().click();
  await expect(buttons).toHaveCount(1);
  await buttons.hover();
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
  await app.press('Undo');
  await expect(buttons).toHaveCount(2);
});
