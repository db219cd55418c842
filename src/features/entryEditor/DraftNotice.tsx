import { useIsFocused } from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { readDrafts } from '@/data/drafts';
import { useTexts } from '@/i18n/context';
import { entryTexts } from '@/i18n/texts/entries';
import { termTexts } from '@/i18n/texts/terms';
import { useNavigate } from '@/state/routes';
import { useRead } from '@/state/store';
import { Banner } from '@/ui/Banner';

function Drafts(): ReactNode {
  const texts = useTexts(entryTexts);
  const { entryType } = useTexts(termTexts);
  const navigation = useNavigate();
  return useRead(['drafts'], ({ db }) => readDrafts(db), { gcTime: 0 }).data?.map(
    ({ id, form }) => (
      <Banner
        key={id}
        glyph={PencilLine}
        message={texts.draft(entryType[form.type])}
        onPress={() => navigation.navigate('EntryEditor', { entryId: id })}
      />
    ),
  );
}

/** Reads anew each time the Timeline shows, since an open editor keeps its draft unannounced. */
export function DraftNotice(): ReactNode {
  return useIsFocused() && <Drafts />;
}
