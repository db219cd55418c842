import { type ReactNode, useMemo, useState } from 'react';
import { useFormat } from '@/i18n/context';
import { describeFailure } from '@/i18n/failure';
import { commonTexts } from '@/i18n/texts/common';
import { Button } from './Button';
import { type Dialogs, DialogsContext, type Notice, type Question } from './dialogs';
import { NoticeBar } from './NoticeBar';
import { Sheet } from './Sheet';
import { Stack } from './Stack';
import { Text } from './Text';

interface OpenQuestion extends Question<unknown> {
  resolve: (index: number) => void;
}

const DISMISSED = -1;

export function DialogProvider({ children }: { children: ReactNode }): ReactNode {
  const { language } = useFormat().locale;
  const [questions, setQuestions] = useState<OpenQuestion[]>([]);
  const [notice, setNotice] = useState<Notice | null>(null);

  const dialogs = useMemo((): Dialogs => {
    const ask: Dialogs['ask'] = (question) =>
      new Promise((settle) => {
        const resolve = (index: number): void => settle(question.answers[index]?.value ?? null);
        setQuestions((open) => [...open, { ...question, resolve }]);
      });
    const confirm: Dialogs['confirm'] = async ({ action, danger, ...question }) =>
      (await ask({ ...question, answers: [{ label: action, value: true, danger }] })) ?? false;
    return {
      ask,
      confirm,
      confirmDelete: (title, message) =>
        confirm({ title, message, action: commonTexts[language].delete, danger: true }),
      notify: setNotice,
      dismissQuestions: () =>
        setQuestions((open) => {
          const asked = open.filter(({ answers }) => answers.length > 0);
          for (const { resolve } of asked) resolve(DISMISSED);
          return asked.length > 0 ? open.filter((one) => !asked.includes(one)) : open;
        }),
      showFailure(error) {
        const { failedTitle: title, ok: dismiss } = commonTexts[language];
        void ask({ title, message: describeFailure(error, language), answers: [], dismiss });
      },
    };
  }, [language]);

  const [question] = questions;
  const answer = (index: number): void => {
    setQuestions((open) => open.filter((other) => other !== question));
    question?.resolve(index);
  };

  return (
    <DialogsContext value={dialogs}>
      {children}
      {notice && <NoticeBar notice={notice} onDone={setNotice} />}
      {question && (
        <Sheet title={question.title} onClose={() => answer(DISMISSED)} alert>
          {question.message ? <Text color="muted">{question.message}</Text> : null}
          <Stack gap="s">
            {question.answers.map(({ label, danger }, index) => (
              <Button
                key={label}
                label={label}
                kind={danger ? 'danger' : index === 0 ? 'primary' : 'secondary'}
                onPress={() => answer(index)}
              />
            ))}
            <Button
              label={question.dismiss ?? commonTexts[language].cancel}
              kind="plain"
              onPress={() => answer(DISMISSED)}
            />
          </Stack>
        </Sheet>
      )}
    </DialogsContext>
  );
}
