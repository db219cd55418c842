import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chromium, expect } from '@playwright/test';
import { sql } from 'kysely';
import { Random } from '@test/random';
import { aVehicle } from '@test/records';
import { browserPath } from '../../scripts/browser';
import { App } from './app';
import { watchDatabase } from './database';
import { photo } from './device';

const FILE_ROWS = 3000;

/** A browser with a profile on disk, in a process group of its own. */
async function startBrowser(profile: string, address: string) {
  const flags = [
    '--headless',
    '--no-sandbox',
    '--disable-gpu',
    '--no-first-run',
    '--lang=en-IE',
    '--remote-debugging-port=0',
    `--user-data-dir=${profile}`,
  ];
  const child = spawn(browserPath(), flags, { detached: true });
  const endpoint = await new Promise<string>((resolve) =>
    child.stderr.on('data', (text) => {
      const found = /ws:\S+/.exec(String(text));
      if (found) resolve(found[0]);
    }),
  );
  const context = (await chromium.connectOverCDP(endpoint)).contexts()[0]!;
  await watchDatabase(context);
  const page = await context.newPage();
  const go = async (query = '') => {
    await page.goto(address + query);
    await page.getByRole('button').first().waitFor();
  };
  await go();
  const exited = once(child, 'exit');
  return { app: new App(page), go, kill: () => process.kill(-child.pid!, 'SIGKILL') && exited };
}

/** Kills the browser during saves, imports and restores in turn, and checks the log after each. */
export async function killRepeatedly(
  profile: string,
  address: string,
  kills: number,
  seed: number,
): Promise<void> {
  const random = new Random(seed);
  const confirmed = { notes: [] as string[] };

  for (let round = 0; ; round++) {
    const { app, go, kill } = await startBrowser(profile, address);
    try {
      expect((await sql`pragma integrity_check`.execute(app.db)).rows).toEqual([
        { integrity_check: 'ok' },
      ]);
      expect((await sql`pragma foreign_key_check`.execute(app.db)).rows).toEqual([]);
      const { rows } = await sql<{
        note: string;
        count: number;
      }>`select note, count(*) as count from Entry group by note`.execute(app.db);
      const notes = rows.map(({ note }) => note);
      expect(notes).toEqual(expect.arrayContaining(confirmed.notes));
      for (const { note, count } of rows)
        expect(count).toBe(note.startsWith('bulk') ? FILE_ROWS : 1);
      const stored = await app.page.evaluate(async () => {
        const names = [];
        for await (const name of (
          await (
            await navigator.storage.getDirectory()
          ).getDirectoryHandle('files', { create: true })
        ).keys())
          names.push(name);
        return names;
      });
      expect(stored).toEqual(
        expect.arrayContaining((await app.rows('Receipt')).map(({ filePath }) => filePath)),
      );
      if (round === kills) return;

      if (round === 0) await app.db.insertInto('Vehicle').values(aVehicle()).execute();
      // Only the latest bulk stays, so that every round is as quick as the first.
      const action = (['save', 'import', 'restore'] as const)[round % 3]!;
      const bulk = `bulk ${round}`;
      if (action === 'import') {
        await sql`delete from Entry where note like 'bulk%'`.execute(app.db);
        confirmed.notes = confirmed.notes.filter((note) => !note.startsWith('bulk'));
        await go('?screen=Import');
        await app.pickFile(
          'Choose file',
          'log.csv',
          `Date,Total,Note\n${Array.from({ length: FILE_ROWS }, (_, row) => `2020-01-01,${row + 1},${bulk}`).join('\n')}`,
        );
        await app.control(/^Import 3/).waitFor();
      } else if (action === 'restore') {
        await go('?screen=Backup');
        const backup = await app.download('Export backup');
        await sql`delete from Entry where note like 'bulk%'`.execute(app.db);
        confirmed.notes = confirmed.notes.filter((note) => !note.startsWith('bulk'));
        await go('?screen=Restore');
        await app.pickFile('Choose file', 'backup.json', backup);
        await app.press('Replace', 'radio');
        await app.press('Replace');
      } else await go();

      const work = async () => {
        if (action !== 'save') {
          await app.press(action === 'import' ? /^Import 3/ : 'Replace');
          await app.text(/imported,|Backup restored/).waitFor();
          return void confirmed.notes.push(...(action === 'import' ? [bulk] : notes));
        }
        for (let count = 0; ; count++) {
          const note = `saved ${round} ${count}`;
          await app.press('Fill up');
          await app.fill({ Total: '5', Note: note });
          if (count === 0)
            await app.pickFile('Gallery', 'a.jpg', await photo(app.page, 80, 60), 'image/jpeg');
          if (count === 0) await app.control('Receipt 1').waitFor();
          await app.press('Save');
          await app.field('Note').waitFor({ state: 'hidden' });
          confirmed.notes.push(note);
        }
      };
      work().catch(() => undefined);
      await new Promise((resume) =>
        setTimeout(resume, random.between(20, action === 'save' ? 2500 : 700)),
      );
    } finally {
      await kill();
    }
  }
}
