import { useForm, useStore as useFormState } from '@tanstack/react-form';
import { useRef, useState } from 'react';
import type { Parsed } from '@/domain/forms/problem';
import { useFormat } from '@/i18n/context';
import { describeFailure } from '@/i18n/failure';
import { describeProblem } from '@/i18n/problems';
import { commonTexts } from '@/i18n/texts/common';

export interface Binding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

export interface Form<Values> {
  values: Values;
  /** Spread it onto a field, toggle or choice. */
  bind: <Name extends keyof Values & string>(name: Name) => Binding<Values[Name]>;
  change: (changes: Partial<Values>) => void;
  /** Problems show from the first try to save, and then follow the typing. */
  errorOf: (name: string) => string | undefined;
  isChanged: boolean;
  isFinished: boolean;
  isSaving: () => boolean;
  failure: string | null;
  submit: () => Promise<void>;
  /** Ends the form without saving, as after deleting what it edits. */
  finish: () => void;
}

interface Options<Values, Result> {
  initial: Values;
  /** A draft to go on with. */
  resumed?: Values;
  /** The domain's rules: texts in, a record or problems out. */
  parse: (values: Values) => Parsed<Result>;
  /** Resolving to false keeps the form open, as when a warning was not accepted. */
  save: (result: Result) => Promise<boolean | void>;
}

export function useTextForm<Values extends object, Result>(
  options: Options<Values, Result>,
): Form<Values> {
  const { parse, save } = options;
  const format = useFormat();
  const texts = commonTexts[format.locale.language];
  const [initial] = useState(options.initial);
  const [saveFailure, setSaveFailure] = useState<string | null>(null);
  const [isFinished, setFinished] = useState(false);
  const [wasRefused, setRefused] = useState(false);
  const hasSaved = useRef(false);

  // One field holds all values, since the rules span fields and the domain checks them together.
  const [defaultValues] = useState<{ all: object }>({ all: { ...initial, ...options.resumed } });
  const form = useForm({
    defaultValues,
    onSubmit: async ({ value }) => {
      const parsed = parse(value.all as Values);
      if (parsed.problems) return setRefused(true);
      if (hasSaved.current) return;
      try {
        setSaveFailure(null);
        hasSaved.current = (await save(parsed.value)) !== false;
        setFinished(hasSaved.current);
      } catch (error) {
        setSaveFailure(`${texts.notSaved} ${describeFailure(error, format.locale.language)}`);
      }
    },
  });
  const values = useFormState(form.store, (state) => state.values.all) as Values;

  const problems = wasRefused && !isFinished ? parse(values).problems : undefined;

  const change = (changes: Partial<Values>): void =>
    form.setFieldValue('all', (current) => ({ ...current, ...changes }));
  const errorOf = (name: string): string | undefined => {
    const problem = problems?.[name];
    return problem && describeProblem(problem, format);
  };

  return {
    values,
    bind: (name) => ({
      value: values[name],
      onChange: (value) => form.setFieldValue('all', (current) => ({ ...current, [name]: value })),
      error: errorOf(name),
    }),
    change,
    errorOf,
    isChanged: JSON.stringify(values) !== JSON.stringify(initial),
    isFinished,
    isSaving: () => form.state.isSubmitting,
    failure: problems ? texts.checkFields : saveFailure,
    submit: () => form.handleSubmit(),
    finish: () => setFinished(true),
  };
}
