#!/usr/bin/env node
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import sirv from 'sirv';

const DEFAULT_PORT = '8347';
const HELP = `Usage: vehicle-expense-log [--port PORT]

Serves the app to this computer's browser, on 127.0.0.1.

  --port PORT  The default is $PORT, else ${DEFAULT_PORT}. The browser keeps a separate
               log for each port, so stay with one.
  --help       Shows this text.`;

function fail(message) {
  console.error(message);
  process.exit(1);
}

function readOptions() {
  try {
    return parseArgs({
      options: { port: { type: 'string' }, help: { type: 'boolean', short: 'h' } },
    }).values;
  } catch (error) {
    return fail(`${error.message}\n\n${HELP}`);
  }
}

const { help, port = process.env.PORT ?? DEFAULT_PORT } = readOptions();
if (help) {
  console.log(HELP);
} else if (!/^\d+$/.test(port) || Number(port) < 1 || Number(port) > 65_535) {
  fail(`The port must be a number from 1 to 65535, not "${port}".`);
} else {
  createServer(sirv(fileURLToPath(new URL('../dist', import.meta.url)), { dev: true }))
    .on('error', ({ code, message }) =>
      fail(
        code === 'EADDRINUSE'
          ? `Port ${port} is taken. If the app is running already, open http://127.0.0.1:${port}/. Otherwise pass another --port; the browser keeps a separate log for each.`
          : message,
      ),
    )
    .listen(Number(port), '127.0.0.1', () =>
      console.log(`Vehicle Expense Log is at http://127.0.0.1:${port}/`),
    );
}
