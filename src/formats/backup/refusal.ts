export const BACKUP_LIMITS = { gigabytes: 8, rows: 2_000_000, nesting: 8, valueMegabytes: 40 };

export type BackupFault =
  | 'foreign'
  | 'newer'
  | 'truncated'
  | 'damaged'
  | 'tooLarge'
  | 'tooManyRows'
  | 'tooDeep'
  | 'valueTooLarge';

/** A file that cannot be restored. Nothing has been changed. */
export class BackupRefusal extends Error {
  constructor(readonly reason: BackupFault) {
    super(reason);
  }
}
