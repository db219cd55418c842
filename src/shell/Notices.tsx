import type { ComponentType, ReactNode } from 'react';
import { BackupPrompt } from '@/features/backup/BackupPrompt';
import { StorageNote } from '@/features/backup/StorageNote';
import { DraftNotice } from '@/features/entryEditor/DraftNotice';
import { LogCheckNotice } from '@/features/logCheck/LogCheckNotice';
import { DueNotice } from '@/features/reminders/DueNotice';
import { SampleBanner, SampleOffer } from '@/features/sample/SampleNotices';
import { UpdateNotice } from '@/features/settings/UpdateNotice';
import { UnpricedNotice } from '@/features/tariffs/UnpricedNotice';
import type { Routes, TabRoutes } from '@/state/routes';
import { CrashGuard } from './CrashGuard';

type Slot = keyof TabRoutes | keyof Routes | 'Onboarding';

/** The lines that features add to each other's screens. Each draws nothing until it has news. */
const NOTICES: Partial<Record<Slot, ComponentType[]>> = {
  Onboarding: [SampleOffer, UpdateNotice],
  Timeline: [SampleBanner, DraftNotice, DueNotice, UpdateNotice, LogCheckNotice, BackupPrompt],
  Statistics: [SampleBanner, UnpricedNotice, LogCheckNotice],
  Settings: [SampleBanner, UpdateNotice, StorageNote],
  Power: [UnpricedNotice],
  Import: [UnpricedNotice, LogCheckNotice],
};

export function Notices({ slot }: { slot: Slot }): ReactNode {
  return NOTICES[slot]?.map((Notice, index) => (
    <CrashGuard key={index} fallback={() => null}>
      <Notice />
    </CrashGuard>
  ));
}
