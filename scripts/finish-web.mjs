// Turns Expo's export in dist/ into an app that installs, works offline and runs under any path.
import * as fs from 'node:fs';
import { generateSW } from 'workbox-build';

const SCRIPTS = 'dist/_expo/static/js/web';
const POLICY = [
  "default-src 'self'",
  "script-src 'self' 'wasm-unsafe-eval'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' blob: data:",
  "connect-src 'self' blob: data:",
  "object-src 'self' blob:",
  "frame-src 'self' blob:",
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

function rewrite(path, change) {
  fs.writeFileSync(path, change(fs.readFileSync(path, 'utf8')));
}

export async function finishWeb() {
  // The database worker looks for SQLite beside itself. The app uses none of the other assets.
  fs.copyFileSync(
    'node_modules/@sqlite.org/sqlite-wasm/dist/sqlite3.wasm',
    `${SCRIPTS}/sqlite3.wasm`,
  );
  for (const unused of ['assets', 'metadata.json'])
    fs.rmSync(`dist/${unused}`, { recursive: true });

  // Expo writes addresses from the host's root. These start at the page's folder instead.
  const fromPage = (script) =>
    script.replaceAll('"/_expo/', 'location.pathname.replace(/[^/]*$$/,"")+"_expo/');
  for (const name of fs.readdirSync(SCRIPTS))
    if (name.endsWith('.js')) rewrite(`${SCRIPTS}/${name}`, fromPage);
  // Only here, since the development server needs more than the policy allows.
  const policy = `<meta http-equiv="Content-Security-Policy" content="${POLICY}" />`;
  rewrite('dist/index.html', (page) =>
    page.replaceAll('"/_expo/', '"_expo/').replace('<meta name="theme-color"', `${policy}\n    $&`),
  );

  await generateSW({
    globDirectory: 'dist',
    globPatterns: ['**/*'],
    swDest: 'dist/sw.js',
    importScripts: ['notification-taps.js'],
    // The query holds the place in the app.
    ignoreURLParametersMatching: [/./],
    maximumFileSizeToCacheInBytes: 10e6,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
}
