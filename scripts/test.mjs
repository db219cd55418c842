// Runs every check, cheapest first, and stops at the first that fails.
import { spawnSync } from 'node:child_process';

const checks = [
  'prettier --check --log-level warn .',
  'tsc',
  'eslint --max-warnings 0 .',
  'knip',
  'jest',
  'node scripts/export-phones.mjs',
  'npm run -s test:e2e',
];

for (const command of checks) {
  console.log(`\n▶ ${command}`);
  const started = Date.now();
  const { status } = spawnSync(command, { shell: true, stdio: 'inherit' });
  if (status !== 0) process.exit(status ?? 1);
  console.log(`✓ ${Math.round((Date.now() - started) / 1000)} s`);
}
