#!/usr/bin/env node
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import sirv from 'sirv';

// Browser storage belongs to the address, so the port stays fixed.
const port = Number(process.env.PORT ?? 8347);

createServer(sirv(fileURLToPath(new URL('../dist', import.meta.url)), { dev: true })).listen(
  port,
  '127.0.0.1',
  () => console.log(`Vehicle Expense Log is at http://127.0.0.1:${port}/`),
);
