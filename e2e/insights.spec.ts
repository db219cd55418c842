import { anEntry, aVehicle, fills } from '@test/records';
import { expect, test } from './support/test';

const Vehicle = [aVehicle()];

test('a figure shows its spans, and one that is left out leads to its entry', async ({
  app,
  page,
}) => {
  await app.open({
    Vehicle,
    Entry: fills('10000 40 F; 10500 35 F; 11300 10 PM; 11500 39 F; 12000 35 F', { cost: 70 }),
  });
  await app.openTab('Statistics');
  await page.getByTestId('figure-petrol').click();
  await expect(app.text('This covers 50% of the 2,000 km driven.')).toBeVisible();
  await app.press(/A fill was missed/);
  await expect(app.field('Odometer')).toHaveValue('11300');
  await page.goto('./?screen=Working&figure=perDistance');
  await expect(app.text('€350.00 ÷ 2,000 km = €0.175/km')).toBeVisible();
  await expect(app.text('€0.14/km')).toBeVisible();
  await page.goto('./?screen=Working&figure=co2');
  await expect(app.text('Left out: missing factor')).toBeVisible();
});

test('someone who never fills up gets a labelled estimate', async ({ app, page }) => {
  await app.open({
    Vehicle,
    Entry: fills(Array.from({ length: 11 }, (_, fill) => `${1000 + fill * 500} 30 P`).join('; ')),
  });
  await app.openTab('Statistics');
  await expect(page.getByTestId('figure-petrol')).toContainText(
    /not enough data.*Estimate: 6\.0\sl\/100\skm \(5\.4–6\.6\)/s,
  );
});

test('a range narrows cards and trends, and compares with a year earlier', async ({
  app,
  page,
}) => {
  await page.clock.install({ time: new Date('2026-06-30T12:00Z') });
  const fill = (day: string, km: number, amount: number, cost: number) =>
    anEntry({ day, km, amount, cost });
  await app.open({
    Vehicle,
    Entry: [
      fill('2025-01-01', 1000, 40, 50),
      fill('2025-03-01', 1500, 40, 50),
      fill('2025-12-01', 2000, 40, 500),
      fill('2026-03-01', 2500, 30, 120),
    ],
  });
  await app.openTab('Statistics');
  await app.press(/^Range/);
  await app.press('This year', 'radio');
  await app.press('Against last year', 'switch');
  await expect(page.getByTestId('figure-total')).toContainText(
    '€120.00+20% on a year earlier (€100.00)',
  );
  await expect(page.getByTestId('figure-petrol')).toContainText('−25%');
  await app.press('Values');
  await expect(page.getByRole('row', { name: /^March 2026/ })).toContainText('€120.00');
  await app.press('Trends');
  await app.press('Price: Petrol', 'radio');
  await expect(page.getByRole('row', { name: /^March 2026/ })).toContainText('€4.00/l');
});

test('true cost stands beside running cost, vehicles compare, and a sale archives', async ({
  app,
  page,
}) => {
  await app.open({
    Vehicle: [
      aVehicle({ purchasePrice: 1_000_000, currentValue: 900_000 }),
      aVehicle({ id: 'van', name: 'Van', createdAt: 2 }),
    ],
    Entry: [
      ...fills('1000 40 F; 2000 70 F', { cost: 100 }),
      ...fills('1000 40 F; 4000 90 F', { cost: 300, vehicleId: 'van' }),
    ],
  });
  await app.openTab('Statistics');
  await expect(page.getByRole('row', { name: /^Cost per km/ })).toHaveText(
    'Cost per km€0.20/km€1.20/km',
  );
  await app.press('Compare vehicles');
  await expect(page.getByRole('row', { name: /^Consumption/ })).toHaveText(
    'Consumption7.0 l/100 km3.0 l/100 km',
  );
  await expect(page.getByTestId('household')).toContainText(
    '€800.00Distance4,000 kmCost per km€0.20/km',
  );

  await page.goto('./?screen=VehicleList');
  await app.press('Delete vehicle: Van');
  await app.press('Mark as sold instead');
  await expect(app.control('Van Sold')).toBeVisible();
  expect(await app.rows('Entry')).toHaveLength(4);
});
