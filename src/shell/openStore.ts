import { createDb } from '@/data/database';
import { deviceValue } from '@/data/deviceState';
import { migrate } from '@/data/migrations/migrate';
import { ensureSettings } from '@/data/settings';
import type { Store } from '@/data/store';
import { currencyOfRegion } from '@/domain/currencies';
import { regionalSettings, type Settings } from '@/domain/settings';
import { openConnection } from '@/platform/database';
import type { Connection } from '@/platform/database.types';
import { deviceLocale } from '@/platform/deviceLocale';
import { claimExclusiveUse } from '@/platform/exclusiveUse';
import { files } from '@/platform/files';
import { newId } from '@/platform/ids';

const FIRST_DATABASE = 'vehicle-expense-log.sqlite';
/** Names the database in use, once an earlier one has been set aside. */
const POINTER = 'database-name.txt';
/** Naming them keeps the pointer and the old database's photos from being swept. */
const filesSetAside = deviceValue<string[]>('filesSetAside');

export function deviceSettings(): Settings {
  const { region, currency } = deviceLocale();
  return regionalSettings(region, currency ?? currencyOfRegion(region));
}

function databaseName(): Promise<string> {
  return files.read(POINTER).then(
    (bytes) => new TextDecoder().decode(bytes) || FIRST_DATABASE,
    () => FIRST_DATABASE,
  );
}

/** A connection keeps its lock, so a retry must use the same one. */
const connections = new Map<string, Connection>();

async function open(name: string): Promise<Store> {
  const connection = connections.get(name) ?? (await openConnection(name));
  connections.set(name, connection);
  const store = { db: createDb(connection), files, newId, now: () => Date.now() };
  await migrate(store);
  await ensureSettings(store.db, deviceSettings());
  return store;
}

let claim: Promise<void> | undefined;

export async function openStore(onOpenElsewhere: () => void): Promise<Store> {
  await (claim ??= claimExclusiveUse(onOpenElsewhere));
  return open(await databaseName());
}

/** Makes an empty database the one in use. The old one and its files stay as they are. */
export async function startBesideOldDatabase(): Promise<void> {
  const name = `${newId()}.sqlite`;
  const { db } = await open(name);
  await filesSetAside.write(db, [POINTER, ...(await files.list()).map((file) => file.name)]);
  await files.write(POINTER, new TextEncoder().encode(name));
}

export async function saveRawData(): Promise<void> {
  const [{ shareDocument }, { readDatabaseFile }] = await Promise.all([
    import('@/platform/documents'),
    import('@/platform/databaseFile'),
  ]);
  const bytes = await readDatabaseFile(await databaseName());
  await shareDocument({
    name: FIRST_DATABASE,
    mime: 'application/octet-stream',
    write: (append) => append(bytes),
  });
}
