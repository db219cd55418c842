import type { FileStore } from '@/platform/files.types';
import type { Db } from './database';

/** What an operation on the owner's data needs. Tests swap the clock and make parts fail. */
export interface Store {
  db: Db;
  files: FileStore;
  now: () => number;
  newId: () => string;
}
