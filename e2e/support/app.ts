import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import type { Db } from '@/data/database';
import type { Tables } from '@/data/tables';
import { type Seed, seed } from '@test/seed';
import { databaseOf } from './database';

type Name = string | RegExp;

/** The app as a user sees it: only what is visible, found by role and name. */
export class App {
  readonly db: Db;

  constructor(readonly page: Page) {
    this.db = databaseOf(page);
  }

  /** Opens the app on the given rows. */
  async open(rows?: Seed): Promise<void> {
    await this.page.goto('./');
    await this.page.getByRole('button').first().waitFor();
    if (!rows) return;
    await seed(this.db, rows);
    await this.page.reload();
    await this.page.getByRole('button').first().waitFor();
  }

  control(name: Name, role: Parameters<Page['getByRole']>[0] = 'button'): Locator {
    // The last, since a dialog lies after the screen that it covers.
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  async press(name: Name, role?: Parameters<Page['getByRole']>[0]): Promise<void> {
    await this.control(name, role).click();
  }

  async openTab(name: Name): Promise<void> {
    await this.press(name, 'tab');
  }

  field(label: Name): Locator {
    return this.page
      .getByLabel(label, { exact: true })
      .and(this.page.locator('input, textarea'))
      .filter({ visible: true });
  }

  async fill(fields: Record<string, string>): Promise<void> {
    for (const [label, text] of Object.entries(fields)) await this.field(label).fill(text);
  }

  text(text: Name): Locator {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  /** The Timeline's entries in the order shown. The list recycles its rows, so DOM order is not it. */
  async timeline(): Promise<string[]> {
    return this.page
      .getByTestId('entry-row')
      .filter({ visible: true })
      .evaluateAll((rows) =>
        rows
          .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
          .map((row) => (row as HTMLElement).innerText.replace(/\s+/g, ' ')),
      );
  }

  rows(table: keyof Tables): Promise<any[]> {
    return this.db.selectFrom(table).selectAll().execute();
  }

  /** The contents of the stored files, in a fixed order. */
  async files(): Promise<Buffer[]> {
    const contents = await this.page.evaluate(async () => {
      const folder = await (
        await navigator.storage.getDirectory()
      ).getDirectoryHandle('files', { create: true });
      const all: number[][] = [];
      for await (const handle of folder.values()) {
        const bytes = await (handle as FileSystemFileHandle)
          .getFile()
          .then((file) => file.arrayBuffer())
          .catch(() => null);
        if (bytes) all.push([...new Uint8Array(bytes)]);
      }
      return all;
    });
    return contents.map((bytes) => Buffer.from(bytes)).sort((a, b) => a.compare(b));
  }

  async download(button: Name): Promise<Buffer> {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.press(button)]);
    return readFile(await download.path());
  }

  /** Presses a button that opens the file chooser, and answers it. */
  async pickFile(
    button: Name,
    name: string,
    content: string | Buffer,
    mimeType = 'text/plain',
  ): Promise<void> {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.press(button),
    ]);
    await chooser.setFiles({ name, mimeType, buffer: Buffer.from(content) });
  }
}
