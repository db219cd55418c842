import { createDb } from '@/data/database';
import { migrate } from '@/data/migrations/migrate';
import { ensureSettings } from '@/data/settings';
import type { Store } from '@/data/store';
import { currencyOfRegion } from '@/domain/currencies';
import { regionalSettings, type Settings } from '@/domain/settings';
import { openConnection } from '@/platform/database';
import { deviceLocale } from '@/platform/deviceLocale';
import { claimExclusiveUse } from '@/platform/exclusiveUse';
import { files } from '@/platform/files';
import { newId } from '@/platform/ids';

export function deviceSettings(): Settings {
  const { region, currency } = deviceLocale();
  return regionalSettings(region, currency ?? currencyOfRegion(region));
}

let claim: Promise<void> | undefined;

export async function openStore(onOpenElsewhere: () => void): Promise<Store> {
  await (claim ??= claimExclusiveUse(onOpenElsewhere));
  const db = createDb(await openConnection());
  await migrate(db);
  await ensureSettings(db, deviceSettings());
  return { db, files, newId, now: () => Date.now() };
}
