import { createContext, use } from 'react';

export interface Question<Answer> {
  title: string;
  message?: string;
  /** The first is the main one. */
  answers: { label: string; value: Answer; danger?: boolean }[];
  /** The way out. Defaults to "Cancel". */
  dismiss?: string;
}

export interface Notice {
  message: string;
  action?: { label: string; onPress: () => unknown };
  /** Called when the notice goes without its action having been used. */
  onLapse?: () => void;
}

export interface Dialogs {
  /** Null if dismissed. Close any sheet first: iOS shows one modal at a time. */
  ask: <Answer>(question: Question<Answer>) => Promise<Answer | null>;
  confirm: (
    question: Omit<Question<never>, 'answers'> & { action: string; danger?: boolean },
  ) => Promise<boolean>;
  /** With the red "Delete" as its answer. */
  confirmDelete: (title: string, message?: string) => Promise<boolean>;
  /** A short line at the bottom that goes away by itself. */
  notify: (notice: Notice) => void;
  /** For when their screen has gone, as after a browser's Back. Failures stay. */
  dismissQuestions: () => void;
  showFailure: (error: unknown) => void;
}

export const DialogsContext = createContext<Dialogs | null>(null);

export function useDialogs(): Dialogs {
  const dialogs = use(DialogsContext);
  if (!dialogs) throw new Error('DialogProvider is missing.');
  return dialogs;
}
