import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTexts } from '@/i18n/context';
import { backupNoticeTexts } from '@/i18n/texts/backupNotice';
import { requestLastingStorage } from '@/platform/lastingStorage';
import { Banner } from '@/ui/Banner';

/** Asks the browser once a start. Null on a phone. */
export function useLastingStorage(enabled = true): boolean | null | undefined {
  return useQuery({
    queryKey: ['lastingStorage'],
    queryFn: requestLastingStorage,
    staleTime: 'static',
    enabled,
  }).data;
}

export function StorageNote(): ReactNode {
  const texts = useTexts(backupNoticeTexts);
  const isLasting = useLastingStorage();
  if (typeof isLasting !== 'boolean') return null;
  return isLasting ? (
    <Banner message={texts.browser} />
  ) : (
    <Banner tone="warning" message={`${texts.browser} ${texts.notLasting}`} />
  );
}
