import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { anEntry, aVehicle } from '@test/records';
import { simulate } from '@test/simulator';
import { expect, test } from './support/test';

const MARKUP = `<img src=x onerror="alert('x')"> </style> & <b>`;

/** Opens what went to the print dialog in a page of its own. */
async function printed(page: Page): Promise<Page> {
  const frame = page.frameLocator('iframe').locator('html:has(h1)');
  await expect.poll(() => frame.evaluate(() => document.readyState)).toBe('complete');
  const html = await frame.evaluate(
    (root) => `<!doctype ${document.doctype!.name}>${root.outerHTML}`,
  );
  const paper = await page.context().newPage();
  await paper.emulateMedia({ media: 'print' });
  await paper.setContent(html);
  return paper;
}

test('the report lists a period on A4 pages, and markup stays text', async ({
  app,
  page,
}, info) => {
  const { vehicle, entries } = simulate({ seed: 1, days: 800 });
  const repair = anEntry({ type: 'repair', day: '2019-06-03', cost: 1234.5, note: MARKUP });
  const Vehicle = [{ ...vehicle, name: MARKUP, plate: 'KS-AB 123', make: 'VW', model: 'Golf' }];
  await app.open({ Vehicle, Entry: [...entries, repair] });
  await app.openTab('Statistics');
  await app.press('Export PDF');

  await app.fill({ From: '2019-01-01', To: '2018-12-31' });
  await expect(app.text('This lies before the start.')).toBeVisible();
  await expect(app.control('Create PDF')).toBeDisabled();
  await app.fill({ To: '2019-12-31' });
  await app.press('Create PDF');

  const paper = await printed(page);
  const inPeriod = [...entries, repair].filter(
    (one) => new Date(one.dateTime).getUTCFullYear() === 2019,
  );
  const total = inPeriod.reduce((sum, { totalCost }) => sum + totalCost!, 0) / 100;
  await expect(paper.locator('h1')).toHaveText(MARKUP);
  await expect(paper.locator('.typed')).toHaveText(MARKUP);
  await expect(paper.locator('img, script')).toHaveCount(0);
  await expect(paper.locator('.period')).toHaveCount(12);
  await expect(paper.locator('.sum')).toContainText(
    total.toLocaleString('en', { minimumFractionDigits: 2 }),
  );
  await expect(paper.locator('table').last().locator('tbody tr')).toHaveCount(inPeriod.length);

  const pdf = await paper.pdf({ path: info.outputPath('report.pdf'), preferCSSPageSize: true });
  const pages = pdf.toString('latin1').match(/\/MediaBox \[0 0 59[45]\.\d+ 84[12]\.\d+\]/g);
  expect(pages!.length).toBeGreaterThan(1);
});

test("the statement holds a quarter's home charges, as PDF and CSV", async ({
  app,
  page,
}, info) => {
  const charge = (
    day: string,
    amount: number,
    cost: number,
    chargeKind: 'home' | 'solar' | 'public',
  ) =>
    anEntry({
      type: 'charge',
      day,
      amount,
      cost,
      chargeKind,
      unitPrice: Math.round((cost / amount) * 10_000),
    });
  const Entry = [
    charge('2026-03-31', 10, 3, 'home'),
    charge('2026-04-01', 20, 6, 'home'),
    charge('2026-05-10', 30, 2.4, 'solar'),
    charge('2026-05-20', 40, 24, 'public'),
    charge('2026-06-30', 22.5, 6.75, 'home'),
  ];
  await app.open({ Vehicle: [aVehicle({ powertrain: 'electric', name: '=ID.3' })], Entry });
  await app.openTab('Statistics');
  await app.press('Export PDF');
  await app.press(/^Home-charging statement/);
  await app.press('Quarter', 'radio');
  await expect(app.text('€15.15')).toBeVisible();
  await app.press('Include solar charges', 'switch');

  const download = page.waitForEvent('download');
  await app.press('Export CSV');
  const lines = (await readFile(await (await download).path(), 'utf8')).trim().split(/\r?\n/);
  expect(lines).toHaveLength(4);
  expect(lines[2]).toMatch(/^2026-06-30,12:00,"?'=ID\.3"?,Home,22\.5,0\.3,6\.75$/);
  expect(lines[3]).toBe('Sum,,,,42.5,,12.75');

  await app.press('Create PDF');
  const paper = await printed(page);
  await expect(paper.locator('h1')).toHaveText('Q2 2026');
  await expect(paper.locator('.sum')).toHaveText('Sum42.50 kWh€12.75');
  await expect(paper.getByText('claims no validity')).toBeVisible();
  await paper.pdf({ path: info.outputPath('statement.pdf'), preferCSSPageSize: true });
});

test('a long report is whole when the print dialog opens', async ({ app, page }) => {
  const Entry = Array.from({ length: 2000 }, (_, cost) =>
    anEntry({ type: 'parking', cost, note: '🚗 Süd' }),
  );
  await app.open({ Vehicle: [aVehicle()], Entry });
  await app.openTab('Statistics');
  await app.press('Export PDF');
  const notes = page.evaluate(
    () =>
      new Promise((resolve) => {
        const watch = ({ target }: Event) => {
          const printer = (target as HTMLIFrameElement).contentWindow;
          if (!printer) return;
          printer.print = () =>
            resolve([...printer.document.querySelectorAll('.typed')].map((one) => one.textContent));
        };
        document.addEventListener('load', watch, true);
      }),
  );
  await app.press('Create PDF');
  expect(await notes).toEqual(Entry.map(({ note }) => note));
});
