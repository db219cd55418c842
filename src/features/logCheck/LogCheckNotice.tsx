import SearchCheck from 'lucide-react-native/icons/search-check';
import type { ReactNode } from 'react';
import { useTexts } from '@/i18n/context';
import { logCheckNoticeTexts } from '@/i18n/texts/logCheckNotice';
import { useLogCheck } from '@/state/findings';
import { useNavigate } from '@/state/routes';
import { useActiveVehicle } from '@/state/session';
import { Banner } from '@/ui/Banner';

export function LogCheckNotice(): ReactNode {
  const texts = useTexts(logCheckNoticeTexts);
  const navigation = useNavigate();
  const findings = useLogCheck(useActiveVehicle()).data?.findings;
  if (!findings?.length) return null;
  return (
    <Banner
      glyph={SearchCheck}
      message={texts.worthALook(findings.length)}
      onPress={() => navigation.navigate('LogCheck')}
    />
  );
}
