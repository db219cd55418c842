import Fuel from 'lucide-react-native/icons/fuel';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTexts } from '@/i18n/context';
import { entryTexts } from '@/i18n/texts/entries';
import { useNavigate } from '@/state/routes';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';

export function NoEntries({ isSearch }: { isSearch: boolean }): ReactNode {
  const texts = useTexts(entryTexts);
  const navigation = useNavigate();
  if (isSearch) return <EmptyState glyph={Search} title={texts.noMatch} />;
  return (
    <EmptyState glyph={Fuel} title={texts.empty} message={texts.emptyHint}>
      <Button kind="secondary" label={texts.import} onPress={() => navigation.navigate('Import')} />
    </EmptyState>
  );
}
