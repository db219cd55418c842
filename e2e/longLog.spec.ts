import { anEntry, aVehicle, NEW_YEAR } from '@test/records';
import type { App } from './support/app';
import { holdCommit } from './support/database';
import { expect, test } from './support/test';

const Vehicle = [aVehicle(), aVehicle({ id: 'van', name: 'Caddy', createdAt: 2 })];
const Entry = Array.from({ length: 500 }, (_, age) =>
  anEntry({ type: 'parking', cost: 1, note: `Bay ${age}.`, dateTime: NEW_YEAR - age * 86_400_000 }),
);

test.beforeEach(({ app }) => app.open({ Vehicle, Entry }));

async function scrollTo(app: App, note: string, step: number): Promise<void> {
  await app.page.mouse.move(200, 400);
  await expect(async () => {
    await app.page.mouse.wheel(0, step);
    await expect(app.text(note)).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [50] });
}
const scrollToEnd = (app: App) => scrollTo(app, 'Bay 499.', 40_000);

test('the list reaches its end again after a return to the top', async ({ app }) => {
  await scrollToEnd(app);
  await scrollTo(app, 'Bay 0.', -40_000);
  await scrollToEnd(app);
  expect((await app.timeline()).at(-2)).toContain('Bay 498.');
});

test('far down the list, a chip and a wider window both show the top', async ({ app, page }) => {
  await scrollToEnd(app);
  await app.press('Parking', 'checkbox');
  await expect(app.text('Bay 0.')).toBeInViewport();
  await scrollToEnd(app);
  await page.setViewportSize({ width: 1200, height: 844 });
  await expect(app.text('Bay 0.')).toBeInViewport();
});

test('a long move shows that it runs, cannot be repeated, and asks before the tab closes', async ({
  app,
  page,
}) => {
  await app.press('Select entries');
  await app.press('All');
  await expect(app.text('500 selected')).toBeVisible();
  const release = await holdCommit(page);
  await app.press('Move');
  await app.press('Caddy', 'radio');
  await expect(app.text('Saving …')).toBeVisible();
  await expect(app.control('Move')).toBeDisabled();
  const [question] = await Promise.all([
    page.waitForEvent('dialog'),
    page.close({ runBeforeUnload: true }),
  ]);
  await question.dismiss();
  await release();
  await app.press('Undo');
  await expect(app.text('Bay 0.')).toBeVisible();
  await expect(app.text('Saving …')).toBeHidden();
});

test('a chip unticks what was selected', async ({ app }) => {
  await app.press('Select entries');
  await app.press('All');
  await expect(app.text('500 selected')).toBeVisible();
  await app.press('Parking', 'checkbox');
  await expect(app.text(/^0 selected/)).toBeVisible();
});

test('going back during a save does not offer to discard it', async ({ app, page }) => {
  await app.press('Fill up');
  await app.fill({ Quantity: '40', Total: '71.12' });
  const release = await holdCommit(page);
  await app.press('Save');
  await app.press('Back');
  await release();
  await expect(page.getByTestId('entry-row').filter({ hasText: '71.12' })).toBeVisible();
  await expect(app.text('Discard your changes?')).toBeHidden();
});
