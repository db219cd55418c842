import { execFileSync } from 'node:child_process';

execFileSync(process.execPath, ['scripts/build-web.mjs', '--if-stale'], { stdio: 'inherit' });
await import('../bin/vehicle-expense-log.mjs');
