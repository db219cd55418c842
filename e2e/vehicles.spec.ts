import { expect, test } from './support/test';

test('a wrong field gets its message, and the vehicle is saved once it is right', async ({
  app,
}) => {
  await app.open();
  await app.press('Add vehicle');
  await app.fill({ Name: 'Octavia', 'Tank size': 'fifty' });
  await app.press('Save');
  await expect(app.text('This is not a number.')).toBeVisible();
  await app.fill({ 'Tank size': '50,5' });
  await app.press('Save');

  await app.openTab('Settings');
  expect(await app.db.selectFrom('Vehicle').selectAll().execute()).toMatchObject([
    { name: 'Octavia', tankL: 50_500 },
  ]);
});
