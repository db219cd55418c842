import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { APP_EXPORTS } from '@test/appExports';
import { expect, test } from './support/test';
import { busyHousehold, SCREENS } from './support/tour';

async function settled(page: Page): Promise<void> {
  await page.getByRole('heading').or(page.getByRole('tab')).first().waitFor();
  await expect(page.getByLabel(/^(Loading|Wird geladen)$/).filter({ visible: true })).toHaveCount(
    0,
  );
}

async function seriousFindings(page: Page): Promise<string[]> {
  await settled(page);
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes }) =>
        `${new URL(page.url()).search} ${id} ${nodes[0]!.html.slice(0, 160)} ${nodes[0]!.failureSummary}`,
    );
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds nothing serious in the ${colorScheme} theme`, async ({ app, page }) => {
    test.slow();
    await page.emulateMedia({ colorScheme });
    await app.open();
    const found = await seriousFindings(page);
    await app.open(busyHousehold());
    for (const address of SCREENS) {
      await page.goto(address);
      found.push(...(await seriousFindings(page)));
    }
    await page.goto('./?screen=Import');
    await app.pickFile('Choose file', 'log.csv', APP_EXPORTS.fuelly);
    await app.press(/^Import into/);
    expect([...found, ...(await seriousFindings(page))]).toEqual([]);
  });
}

test('German text at 200% is not cut off on a small phone', async ({ app, page }) => {
  test.slow();
  await page.setViewportSize({ width: 360, height: 640 });
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await app.open(busyHousehold('de'));
  await app.db.updateTable('Settings').set({ language: 'de' }).execute();
  const cut: string[] = [];
  for (const address of SCREENS) {
    await page.goto(address);
    await settled(page);
    const shown = page.locator('//div[text()]').filter({ visible: true });
    expect(await shown.count()).toBeGreaterThan(1);
    const texts = await shown.evaluateAll((elements) =>
      elements
        .filter((element) => {
          let scrolls = false;
          for (let box = element.parentElement; box; box = box.parentElement)
            scrolls ||= getComputedStyle(box).overflowX === 'auto';
          const { left, right } = element.getBoundingClientRect();
          return (
            (!scrolls && (left < 0 || right > innerWidth + 1)) ||
            element.scrollWidth > element.clientWidth + 1 ||
            element.scrollHeight > element.clientHeight + 4
          );
        })
        .map(({ textContent }) => textContent),
    );
    cut.push(...texts.slice(0, 3).map((text) => `${address} ${text}`));
  }
  expect(cut).toEqual([]);
});

test('a vehicle and a fill-up are logged by keyboard alone, and a dialog holds the focus', async ({
  app,
  page,
}) => {
  const { keyboard } = page;
  const reach = async (name: RegExp) => {
    for (let tabs = 0; tabs < 60; tabs++) {
      if (
        name.test(
          await page.evaluate(() =>
            document.activeElement === document.body
              ? ''
              : (document.activeElement!.ariaLabel ?? document.activeElement!.textContent),
          ),
        )
      )
        return;
      await keyboard.press('Tab');
    }
    throw new Error(`The keyboard does not reach ${name}.`);
  };
  const use = (name: RegExp, key = 'Enter') => reach(name).then(() => keyboard.press(key));
  await app.open();
  await use(/^Add vehicle$/);
  await expect(app.field('Name')).toBeFocused();
  await keyboard.type('Golf');
  await use(/^Diesel$/, 'Space');
  await use(/^Save$/);
  await expect(app.control('Fill up')).toBeVisible();
  await use(/^Fill up$/);
  for (const [label, text] of [
    ['Odometer', '1000'],
    ['Quantity', '40'],
    ['Unit price', '1.8'],
  ] as const) {
    await expect(app.field(label)).toBeFocused();
    await keyboard.type(text);
    await keyboard.press('Enter');
  }
  await use(/^Back$/);
  for (let tabs = 0; tabs < 5; tabs++) {
    await keyboard.press('Tab');
    await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  }
  await keyboard.press('Escape');
  await use(/^Save$/);
  await expect
    .poll(() => app.rows('Entry'))
    .toMatchObject([{ fuelType: 'diesel', totalCost: 7200 }]);
  await expect(app.control('Fill up')).toBeVisible();
  await use(/^Statistics$/);
  await expect(page.getByTestId('figure-total')).toContainText('€72.00');
});
