// Draws the README's picture. With --all it shoots every screen into .cache/screens instead.
import { type Browser, chromium } from '@playwright/test';
import { sampleHousehold } from '@/domain/sampleHousehold';
import { sampleTexts } from '@/i18n/texts/sample';
import { browserPath } from '../scripts/browser';
import { App } from './support/app';
import { watchDatabase } from './support/database';
import { host } from './support/host';
import { busyHousehold, SCREENS } from './support/tour';

type Language = 'de' | 'en';
type Scheme = 'light' | 'dark';
const SIZES = [
  [360, 640],
  [390, 844],
  [1280, 800],
] as const;

async function openApp(
  browser: Browser,
  baseURL: string,
  language: Language,
  colorScheme: Scheme,
  [width, height]: readonly [number, number] = SIZES[1],
) {
  const locale = language === 'de' ? 'de-DE' : 'en-IE';
  const context = await browser.newContext({
    baseURL,
    locale,
    colorScheme,
    viewport: { width, height },
    serviceWorkers: 'block',
  });
  await watchDatabase(context);
  return new App(await context.newPage());
}

async function shoot({ page }: App, address?: string, path?: string): Promise<Buffer> {
  if (address) await page.goto(address);
  await page.getByRole('button').first().waitFor();
  await page.waitForTimeout(1200);
  return page.screenshot({ path });
}

/** The example household as an owner's own, without the banner that marks it. */
function ownHousehold(language: Language) {
  const { Vehicle, Tariff, FuelFactor, Entry } = sampleHousehold(
    Date.now(),
    sampleTexts[language].names,
  );
  Vehicle[0]!.name = 'Octavia';
  const rows = JSON.stringify({ Vehicle, Tariff, FuelFactor, Entry });
  return {
    ...JSON.parse(rows.replaceAll('"sample-', '"own-')),
    DeviceState: [{ key: 'lastBackupAt', value: `${Date.now()}` }],
  };
}

async function drawReadme(browser: Browser, address: string): Promise<void> {
  const [english, german] = [
    await openApp(browser, address, 'en', 'light'),
    await openApp(browser, address, 'de', 'dark'),
  ];
  await english.open(ownHousehold('en'));
  await german.open(ownHousehold('de'));
  const shots = [await shoot(english)];
  await english.press('Fill up');
  await english.fill({ Odometer: '107250', Quantity: '44.2', 'Unit price': '1.659' });
  shots.push(
    await shoot(english),
    await shoot(german, './?tab=Statistics'),
    await shoot(german, './?screen=Working&figure=diesel'),
  );
  const page = await browser.newPage({ viewport: { width: 1640, height: 876 } });
  const images = shots.map(
    (shot) =>
      `<img style="border-radius:24px;outline:1px solid #888" src="data:image/png;base64,${shot.toString('base64')}">`,
  );
  await page.setContent(`<body style="margin:16px;display:flex;gap:16px">${images.join('')}`);
  await page.screenshot({ path: 'docs/screens.png', omitBackground: true });
}

async function shootAll(browser: Browser, address: string): Promise<void> {
  const looks = (['de', 'en'] as const).flatMap((language) =>
    (['light', 'dark'] as const).map((scheme) => ({ language, scheme })),
  );
  for (const size of SIZES) {
    await Promise.all(
      looks.map(async ({ language, scheme }) => {
        const app = await openApp(browser, address, language, scheme, size);
        const pathOf = (index: number) =>
          `.cache/screens/${size[0]}-${language}-${scheme}/${String(index).padStart(2, '0')}.png`;
        await shoot(app, './', pathOf(0));
        await app.open(busyHousehold(language));
        for (const [index, screen] of SCREENS.entries())
          await shoot(app, screen, pathOf(index + 1));
        await app.page.context().close();
      }),
    );
  }
}

async function main(): Promise<void> {
  const { address, stop } = await host('dist');
  const browser = await chromium.launch({ executablePath: browserPath() });
  await (process.argv.includes('--all') ? shootAll : drawReadme)(browser, address);
  await browser.close();
  stop();
}

void main();
