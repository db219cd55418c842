import { useQuery } from '@tanstack/react-query';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTexts } from '@/i18n/context';
import { startTexts } from '@/i18n/texts/start';
import { waitForUpdate } from '@/platform/appUpdates';
import { Banner } from '@/ui/Banner';

export function UpdateNotice(): ReactNode {
  const texts = useTexts(startTexts);
  const { data: update } = useQuery({
    queryKey: ['update'],
    queryFn: waitForUpdate,
    staleTime: 'static',
    gcTime: Infinity,
  });
  return (
    update && (
      <Banner
        glyph={RefreshCw}
        message={texts.updateReady}
        action={texts.restart}
        onPress={update}
      />
    )
  );
}
