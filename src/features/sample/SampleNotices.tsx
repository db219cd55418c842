import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactNode } from 'react';
import { addSample, isSampleChanged, removeSample } from '@/data/sample';
import { SAMPLE } from '@/domain/sample';
import { useTexts } from '@/i18n/context';
import { sampleTexts } from '@/i18n/texts/sample';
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
  const { db } = useStore();
  const write = useWrite();
  const { confirm } = useDialogs();
  if (!useSession().active?.id.startsWith(SAMPLE)) return null;
  const remove = async (): Promise<void> => {
    const question = {
      title: texts.remove,
      message: texts.isChanged,
      action: texts.remove,
      danger: true,
    };
    if (!(await isSampleChanged(db)) || (await confirm(question))) await write(removeSample);
  };
  return (
    <Banner glyph={FlaskConical} message={texts.isSample} action={texts.remove} onPress={remove} />
  );
}
