import type * as Phone from './backupFolder';

export const backupFolder: typeof Phone.backupFolder = null;
