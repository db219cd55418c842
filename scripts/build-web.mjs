// Builds the browser app into dist/. With --if-stale it does so only when a source changed.
import { createHash } from 'node:crypto';
import * as fs from 'node:fs';
import { join } from 'node:path';
import { runExpo } from './expo.mjs';
import { finishWeb } from './finish-web.mjs';

const STAMP = '.cache/web-build';
const INPUTS = [
  'src',
  'assets',
  'public',
  'index.ts',
  'app.config.ts',
  'metro.config.js',
  'package-lock.json',
  'scripts/build-web.mjs',
  'scripts/finish-web.mjs',
];

function filesIn(path) {
  if (!fs.statSync(path).isDirectory()) return [path];
  return fs.readdirSync(path).flatMap((name) => filesIn(join(path, name)));
}

const hash = createHash('sha256');
for (const file of INPUTS.flatMap(filesIn).filter((name) => !name.includes('.test.'))) {
  hash.update(file).update(fs.readFileSync(file));
}
const sources = hash.digest('hex');
const isFresh =
  fs.existsSync('dist/index.html') &&
  fs.existsSync(STAMP) &&
  fs.readFileSync(STAMP, 'utf8') === sources;

if (!(isFresh && process.argv.includes('--if-stale'))) {
  runExpo(['export', '--platform', 'web']);
  await finishWeb();
  fs.mkdirSync('.cache', { recursive: true });
  fs.writeFileSync(STAMP, sources);
}
