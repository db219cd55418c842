import type { BrowserContext, Page } from '@playwright/test';
import { createDb, type Db } from '@/data/database';

/** Notes the app's SQLite worker as it starts, so that a test can use the same connection. */
export async function watchDatabase(context: BrowserContext): Promise<void> {
  await context.addInitScript(`{
    const post = Worker.prototype.postMessage;
    Worker.prototype.postMessage = function (message) {
      if (message?.type === 'exec') self.sqliteWorker = { worker: this, dbId: message.payload.dbId, postedAt: performance.now() };
      const step = /^(begin|commit|rollback)/.exec(message?.payload?.sql)?.[0];
      if (step && !message.isFromTest) self.isAppInTransaction = step === 'begin';
      post.apply(this, arguments);
    };
  }`);
}

/** The database of the running app. The app does not notice writes until it reloads. */
export function databaseOf(page: Page): Db {
  return createDb({
    execute: (sql, bind) =>
      page.evaluate(
        async (statement) => {
          // Within the app's transaction, a write would be lost with it on a reload.
          while ((self as any).isAppInTransaction)
            await new Promise((resume) => setTimeout(resume, 10));
          return new Promise<any>((resolve, reject) => {
            const { worker, dbId } = (self as any).sqliteWorker;
            const id = Math.random();
            const stop = new AbortController();
            worker.addEventListener(
              'message',
              ({ data }: MessageEvent) => {
                if (data.id !== id) return;
                stop.abort();
                if (data.error) reject(new Error(data.error.message));
                else
                  resolve({ rows: data.result.resultRows, rowsAffected: data.result.changeCount });
              },
              { signal: stop.signal },
            );
            worker.postMessage({
              id,
              isFromTest: true,
              type: 'exec',
              payload: { dbId, ...statement },
            });
          });
        },
        { sql, bind },
      ),
  });
}

/** Keeps the app's next commit waiting, as a long write does, until the result is called. */
export async function holdCommit(page: Page): Promise<() => Promise<void>> {
  await page.evaluate(() => {
    const { worker } = (self as any).sqliteWorker;
    const released = new Promise((resolve) => ((self as any).releaseCommit = resolve));
    worker.postMessage = async (message: any) => {
      if (message.payload?.sql === 'commit') await released;
      Worker.prototype.postMessage.call(worker, message);
    };
  });
  return () => page.evaluate(() => (self as any).releaseCommit());
}
