import type { Language } from '@/domain/settings';
import { commonTexts } from './texts/common';

/** Says in plain words why a read or write failed, and what to do. */
export function describeFailure(error: unknown, language: Language): string {
  const texts = commonTexts[language];
  const cause = error instanceof Error ? error.message : String(error);
  const name = error instanceof Error ? error.name : '';
  if (/SQLITE_FULL|disk is full|quota|ENOSPC|no space|enough space/i.test(`${name} ${cause}`)) {
    return texts.storageFull;
  }
  if (/SQLITE_CORRUPT|SQLITE_NOTADB|malformed|not a database/i.test(cause)) {
    return texts.storageDamaged;
  }
  // op-sqlite blames missing headers for every error in the browser; the cause comes last.
  return texts.unknownFailure(cause.split('Original error: ').at(-1) ?? cause);
}
