import { aVehicle } from '@test/records';
import { photo } from './support/device';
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

test('make and model come from the catalog, or are typed', async ({ app }) => {
  await app.open();
  await app.press('Add vehicle');
  await app.fill({ 'Make and model': 'Trabant 601' });
  await expect(app.text('The catalog has no such model.')).toBeVisible();
  await app.press('Enter manually');
  await expect(app.field('Model')).toHaveValue('601');
  await app.press('Search the catalog');
  await app.fill({ 'Make and model': 'honda acc' });
  await app.press('Honda Accord');
  await app.press('Save');
  await expect
    .poll(() => app.rows('Vehicle'))
    .toMatchObject([{ name: 'Honda Accord', catalogMakeId: 474, catalogModelId: 1861 }]);
});

test('photos are shrunk, turned upright and stripped; they zoom, page and reorder', async ({
  app,
  page,
}) => {
  await app.open({ Vehicle: [aVehicle()] });
  await page.goto('./?screen=VehicleEditor&vehicleId=car');
  await app.pickFile(
    'Gallery',
    'wide.jpg',
    await photo(page, 3000, 1500, 'sideways'),
    'image/jpeg',
  );
  await app.press('Photo 1');
  const shown = page.getByRole('dialog').locator('img');
  await expect
    .poll(() =>
      shown.evaluate((image: HTMLImageElement) => [image.naturalWidth, image.naturalHeight]),
    )
    .toEqual([1000, 2000]);
  expect((await app.files())[0]!.includes('Exif')).toBe(false);
  await app.press('Zoom in');
  await expect(page.getByTestId('zoomed')).toHaveCSS('transform', /^matrix\(2,/);
  await app.press('Close');

  const small = { name: 'small.jpg', mimeType: 'image/jpeg', buffer: await photo(page, 40, 30) };
  const chooser = page.waitForEvent('filechooser');
  await app.press('Gallery');
  await (await chooser).setFiles(Array.from({ length: 10 }, () => small));
  await expect(app.text('A vehicle holds at most 10 photos')).toBeVisible();
  await app.press('Photo 10');
  await app.press('Make first');
  await app.press('Next');
  await expect(app.text('Photo 2 of 10')).toBeVisible();
  await app.press('Remove');
  await app.press('Save');
  await expect.poll(() => app.files()).toHaveLength(9);
  await page.goto('./?screen=VehicleList');
  await expect
    .poll(() => page.locator('img').evaluate((image: HTMLImageElement) => image.naturalWidth))
    .toBe(40);
});

test('a picture with a transparent ground does not turn black', async ({ app, page }) => {
  await app.open({ Vehicle: [aVehicle()] });
  const clear = await page.evaluate(() => document.createElement('canvas').toDataURL());
  await app.openTab('Settings');
  await app.press('Vehicles');
  await app.press('Golf');
  await app.pickFile('Gallery', 'a.png', Buffer.from(clear.split(',')[1]!, 'base64'), 'image/png');
  const opacity = await page
    .locator('img[src^="blob:"]')
    .evaluate(async (image: HTMLImageElement) => {
      await image.decode();
      const context = document.createElement('canvas').getContext('2d')!;
      context.drawImage(image, 0, 0);
      return context.getImageData(0, 0, 1, 1).data[3];
    });
  expect(opacity).toBe(0);
});
