import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { memo, type ReactNode, useEffect } from 'react';
import { useTexts } from '@/i18n/context';
import { commonTexts } from '@/i18n/texts/common';
import { Banner } from './Banner';
import { Button } from './Button';
import { useDialogs } from './dialogs';
import { Screen, type ScreenProps } from './Screen';

export interface FormStatus {
  isChanged: boolean;
  isFinished: boolean;
  isSaving: () => boolean;
  /** Why the last try to save did not work. */
  failure: string | null;
  submit: () => Promise<void>;
}

interface Props extends Omit<ScreenProps, 'footer'> {
  form: FormStatus;
  /** Where to go once the form is finished. The default is back. */
  onFinished?: () => void;
  onDiscard?: () => Promise<void>;
}

/** A finished form is about to go, and drawing its fields once more would delay that. */
const Fields = memo(
  function Fields({ children }: { children: ReactNode; isFinished: boolean }): ReactNode {
    return children;
  },
  (_, next) => next.isFinished,
);

/** A form with Save above the keyboard. Leaving it with changes asks first. */
export function FormScreen({ form, onFinished, onDiscard, children, ...screen }: Props): ReactNode {
  const texts = useTexts(commonTexts);
  const navigation = useNavigation();
  const { confirm, showFailure } = useDialogs();

  usePreventRemove(form.isChanged && !form.isFinished, ({ data }) => {
    // It is too late to discard, and the form leaves by itself once it is saved.
    if (form.isSaving()) return;
    const { discardTitle: title, discard: action, keepEditing: dismiss } = texts;
    void confirm({ title, action, dismiss, danger: true }).then(async (discards) => {
      if (!discards) return;
      await onDiscard?.().catch(showFailure);
      navigation.dispatch(data.action);
    });
  });

  return (
    <>
      <Screen
        {...screen}
        footer={
          <>
            {form.failure ? <Banner tone="danger" message={form.failure} /> : null}
            <Button label={texts.save} onPress={form.submit} />
          </>
        }
      >
        <Fields isFinished={form.isFinished}>{children}</Fields>
      </Screen>
      {form.isFinished && <Leave leave={onFinished ?? (() => navigation.goBack())} />}
    </>
  );
}

/** Leaves once, a tick after the render that lifted the guard. */
function Leave({ leave }: { leave: () => void }): null {
  const navigation = useNavigation();
  useEffect(() => {
    const timer = setTimeout(() => navigation.isFocused() && leave());
    return () => clearTimeout(timer);
  }, [leave, navigation]);
  return null;
}
