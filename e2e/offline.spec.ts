import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { APP_EXPORTS } from '@test/appExports';
import { aVehicle } from '@test/records';
import { host } from './support/host';
import { expect, test } from './support/test';

test.use({ serviceWorkers: 'allow' });

/** A plain static host with the app in a sub-folder. */
async function hostInFolder(root: string) {
  cpSync('dist', `${root}/apps/log`, { recursive: true });
  const { address, stop } = await host(root);
  return { address: `${address}apps/log/`, stop };
}

test('after one visit under a sub-path, everything works with the server off', async ({
  app,
  page,
}, info) => {
  const { address, stop } = await hostInFolder(info.outputPath('site'));
  await page.goto(address);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  stop();

  await page.goto(`${address}?screen=VehicleEditor`);
  await app.fill({ 'Make and model': 'skoda enyaq' });
  await expect(app.control('Škoda Enyaq')).toBeVisible();
  await page.goto(`${address}?screen=Import`);
  await app.pickFile('Choose file', 'log.csv', APP_EXPORTS.fuelio);
  await app.press('Import 5 entries');
  await app.press('Show statistics');
  await expect(page.getByTestId('bars').locator('path[fill^="#"]').first()).toBeVisible();
  const manifest = await page.evaluate(async () =>
    (await fetch(document.querySelector<HTMLLinkElement>('link[rel=manifest]')!.href)).json(),
  );
  expect(manifest).toMatchObject({
    display: 'standalone',
    icons: [{ sizes: '192x192' }, { sizes: '512x512' }],
  });
  expect(await page.locator('meta[http-equiv]').getAttribute('content')).toMatch(
    /^default-src 'self';[^*]*$/,
  );
});

test('an update waits for the owner, and keeps the data and an open form', async ({
  app,
  page,
}, info) => {
  const { address, stop } = await hostInFolder(info.outputPath('site'));
  await page.goto(address);
  await app.press('Look around with example data');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await app.press('Fill up');
  await app.fill({ Total: '77' });

  const change = (name: string, edit: (text: string) => string) =>
    writeFileSync(
      info.outputPath('site/apps/log', name),
      edit(readFileSync(`dist/${name}`, 'utf8')),
    );
  change('index.html', (text) => text.replace('<body>', '<body data-version="2">'));
  change('sw.js', (text) => text.replace(/(url:"index\.html",revision:")/, '$12'));
  await page.evaluate('navigator.serviceWorker.ready.then((worker) => worker.update())');
  await expect(app.field('Total')).toHaveValue('77');
  await app.press('Save');
  await app.press(/A new version is ready/);
  await expect(page.locator('body')).toHaveAttribute('data-version', '2');
  await expect.poll(async () => (await app.timeline())[0]).toContain('€77.00');

  await app.press(/Remove the example/);
  await app.press('Remove the example');
  await expect(app.control('Add vehicle')).toBeVisible();
  for (const table of ['Entry', 'Tariff', 'FuelFactor', 'Reminder', 'Tombstone'] as const)
    expect(await app.rows(table)).toEqual([]);
  stop();
});

test('back, forward and reload keep the place', async ({ app, page }) => {
  await app.open({ Vehicle: [aVehicle()] });
  await app.openTab('Settings');
  await app.press('Vehicles');
  await app.press('Golf');
  await expect(app.field('Name')).toHaveValue('Golf');
  await page.goBack();
  await expect(app.control('Delete vehicle: Golf')).toBeVisible();
  await page.goForward();
  await page.reload();
  await expect(app.field('Name')).toHaveValue('Golf');
  await page.goBack();
  await page.goBack();
  await expect(app.control('About')).toBeVisible();
});
