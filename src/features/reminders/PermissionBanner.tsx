import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTexts } from '@/i18n/context';
import { commonTexts } from '@/i18n/texts/common';
import { reminderTexts } from '@/i18n/texts/reminders';
import { termTexts } from '@/i18n/texts/terms';
import { notifier } from '@/platform/notifications';
import { openSystemSettings } from '@/platform/systemSettings';
import { useWrite } from '@/state/store';
import { Banner } from '@/ui/Banner';
import { usePermission } from './usePermission';

export function PermissionBanner(): ReactNode {
  const texts = useTexts(reminderTexts);
  const { openSettings } = useTexts(commonTexts);
  const { tab } = useTexts(termTexts);
  const write = useWrite();
  const asking = (question: () => Promise<unknown>) => (): Promise<unknown> =>
    write(question, { leavesLog: true });
  const off = { tone: 'warning', glyph: BellOff, message: texts.denied } as const;
  switch (usePermission()) {
    case 'undecided':
      return (
        <Banner
          {...off}
          action={texts.allow}
          onPress={asking(() => notifier.requestPermission(tab.Reminders))}
        />
      );
    case 'denied':
      return openSystemSettings ? (
        <Banner {...off} action={openSettings} onPress={openSystemSettings} />
      ) : (
        <Banner {...off} message={`${texts.denied} ${texts.deniedInBrowser}`} />
      );
    case 'inexact':
      return (
        <Banner
          message={texts.inexact}
          action={texts.allowExact}
          onPress={asking(notifier.requestExactAlarms)}
        />
      );
    default:
      return null;
  }
}
