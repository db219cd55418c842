import { APP_EXPORTS } from '@test/appExports';
import { anEntry, aTariff, aVehicle, fills } from '@test/records';
import { expect, test } from './support/test';

const Vehicle = [aVehicle({ powertrain: 'electric', batteryKWh: 60_000 })];
const Tariff = [aTariff(), aTariff({ id: 'sun', kind: 'solar', name: 'Roof', pricePerKWh: 800 })];

test('a price change reprices nothing, and a back-dated charge gets the price of its day', async ({
  app,
  page,
}) => {
  await app.open({
    Vehicle,
    Tariff,
    Entry: [
      anEntry({
        type: 'charge',
        day: '2026-07-01',
        amount: 10,
        unitPrice: 3000,
        cost: 3,
        tariffId: 'home',
      }),
    ],
  });
  await page.goto('./?screen=TariffEditor&tariffId=home');
  for (const price of ['0.40', '0.50']) {
    await app.press('Add a price change');
    await app.field('Valid from').last().fill('2026-06-01');
    await app.field('New price').last().fill(price);
  }
  await app.press('Save');
  await expect(app.text('Another price starts on this day.')).toBeVisible();
  await app.press('Remove this price');
  await app.fill({ 'Fee per charge': '1' });
  await app.press('Save');

  await app.press('Charge');
  await app.fill({ Quantity: '10' });
  await expect(app.text('10 kWh × €0.40/kWh + €1.00')).toBeVisible();
  await app.fill({ Date: '2026-05-31' });
  await app.press('More');
  await app.fill({ 'Solar share': '50' });
  await expect(app.field('Total')).toHaveValue('2.90');
  await app.press('Save');
  await expect
    .poll(() => app.timeline())
    .toEqual([expect.stringContaining('€3.00'), expect.stringContaining('€2.90')]);
});

test('percentages give kWh, consumption, loss and range', async ({ app, page }) => {
  await app.open({
    Vehicle,
    Tariff,
    Entry: [
      anEntry({
        type: 'charge',
        km: 1000,
        amount: 20,
        cost: 6,
        socStart: 50,
        socEnd: 80,
        chargeKind: 'public',
      }),
    ],
  });
  await app.press('Charge');
  await app.fill({ Odometer: '1200', 'Battery before': '30', 'Battery after': '160' });
  await app.press('Save');
  await expect(app.text('Enter a value from 0 to 100.')).toBeVisible();
  await app.fill({ 'Battery after': '60' });
  await expect(app.field('Quantity')).toHaveValue('18');
  await app.press('Save');
  await expect
    .poll(async () => (await app.timeline())[0])
    .toMatch(/18 kWh · estimated.*15\.0 kWh\/100 km/);
  await app.openTab('Statistics');
  await app.press('Charging and battery');
  await expect(page.getByTestId('power-source')).toHaveText([/^Home.*€5\.40$/, /^Public.*€6\.00$/]);
  for (const figure of ['10%', '400 km']) await expect(app.text(figure)).toBeVisible();
});

test('imported charges get a tariff in one step, and do not import again', async ({
  app,
  page,
}) => {
  await app.open({ Vehicle, Tariff });
  await app.press('Import from another app');
  await app.pickFile('Choose file', 'sessions.csv', APP_EXPORTS.wallbox);
  await app.press('Import 1 entry');
  await app.press(/Give them a tariff/);
  await app.press('Wallbox');
  await expect.poll(() => app.rows('Entry')).toMatchObject([{ totalCost: 1004 }]);
  await page.reload();
  await app.pickFile('Choose file', 'sessions.csv', APP_EXPORTS.wallbox);
  await expect(app.control('Import 0 entries')).toBeVisible();
});

test('a month as one total asks for the odometer', async ({ app }) => {
  await app.open({ Vehicle, Tariff });
  await app.press('Charge');
  await app.fill({ Quantity: '200', Date: '2026-05-02' });
  await app.press('More');
  await app.press('A whole month of home charging', 'switch');
  await expect(app.text('Counts for April 2026')).toBeVisible();
  await app.press('Save');
  await expect(app.text('Please fill this in.')).toBeVisible();
  await app.fill({ Odometer: '5000' });
  await app.press('Save');
  await expect.poll(async () => (await app.timeline())[0]).toContain('whole month €60.00 30 Apr');
});

test('a hybrid shows both energies and their shares, and a petrol car none of it', async ({
  app,
  page,
}) => {
  const Entry = [
    ...fills('1000 30 F; 2000 30 F', { cost: 60 }),
    ...fills('1000 10 F; 2000 100 F', { type: 'charge', cost: 30 }),
  ];
  await app.open({
    Vehicle: [
      aVehicle({ powertrain: 'hybrid' }),
      aVehicle({ id: 'old', name: 'Polo', createdAt: 2 }),
    ],
    Tariff,
    Entry,
  });
  for (const button of ['Fill up', 'Charge']) await expect(app.control(button)).toBeVisible();
  await app.openTab('Statistics');
  await expect(page.getByTestId('figure-electricity')).toContainText(
    /10\.0\skWh.*Over all the distance driven/s,
  );
  await app.press('Charging and battery');
  await expect(page.getByRole('main').last()).toContainText(/Petrol67%€6\.00.*Sum€9\.00/);
  await page.goto('./');
  await app.press(/^Switch vehicle/);
  await app.press('Polo', 'radio');
  await app.press('Fill up');
  await app.press('More');
  await expect(page.getByRole('main').last()).not.toContainText(/Tariff|Battery|Solar/);
});
