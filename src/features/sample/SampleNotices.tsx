import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactNode } from 'react';
import { addSample, countOwnEntriesInSample, removeSample } from '@/data/sample';
import { SAMPLE } from '@/domain/sample';
import { useTexts } from '@/i18n/context';
import { sampleTexts } from '@/i18n/texts/sample';
import { termTexts } from '@/i18n/texts/terms';
import { useSession } from '@/state/session';
import { useStore, useWrite } from '@/state/store';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { useDialogs } from '@/ui/dialogs';

export function SampleOffer(): ReactNode {
  const texts = useTexts(sampleTexts);
  const write = useWrite();
  const add = async (): Promise<void> => {
    const { sampleHousehold } = await import('@/domain/sampleHousehold');
    await write((store) => addSample(store, sampleHousehold(store.now(), texts.names)));
  };
  return <Button kind="plain" label={texts.lookAround} onPress={add} />;
}

export function SampleBanner(): ReactNode {
  const texts = useTexts(sampleTexts);
  const terms = useTexts(termTexts);
  const { db } = useStore();
  const write = useWrite();
  const { confirm } = useDialogs();
  if (!useSession().active?.id.startsWith(SAMPLE)) return null;
  const remove = async (): Promise<void> => {
    const own = await countOwnEntriesInSample(db);
    const question = {
      title: texts.remove,
      message: texts.ownEntries(terms.entries(own)),
      action: texts.remove,
      danger: true,
    };
    if (own === 0 || (await confirm(question))) await write(removeSample);
  };
  return (
    <Banner glyph={FlaskConical} message={texts.isSample} action={texts.remove} onPress={remove} />
  );
}
