import { test as base, type BrowserContext, expect } from '@playwright/test';
import { App } from './app';
import { watchDatabase } from './database';

/** Collects console errors, uncaught errors and requests to other hosts. */
export async function watchForFaults(context: BrowserContext): Promise<string[]> {
  const faults: string[] = [];
  context.on('console', (message) => {
    if (message.type() === 'error') faults.push(`${message.text()} ${message.location().url}`);
  });
  context.on('weberror', (error) => faults.push(error.error().stack ?? error.error().message));
  context.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && hostname !== '127.0.0.1') faults.push(request.url());
  });
  await watchDatabase(context);
  return faults;
}

export const test = base.extend<{ app: App; otherDevice: App; faults: string[] }>({
  faults: [
    async ({ context }, use) => {
      const faults = await watchForFaults(context);
      await use(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
  app: ({ page }, use) => use(new App(page)),
  async otherDevice({ browser }, use) {
    const context = await browser.newContext();
    const faults = await watchForFaults(context);
    await use(new App(await context.newPage()));
    await context.close();
    expect(faults).toEqual([]);
  },
});

export { expect };
