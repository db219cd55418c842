import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { discardDraft, keepDraft } from '@/data/drafts';
import type { Entry } from '@/domain/entry';
import type { EntryForm } from '@/domain/forms/entryFields';
import type { Form } from '@/state/form';
import type { RouteProps } from '@/state/routes';
import { useStore, useWrite } from '@/state/store';

const PAUSE_MS = 250;

interface Drafting {
  keepNow: () => Promise<void>;
  /** No draft is written until `step` has ended, nor at all if it succeeds. */
  closeWith: <Result>(step: () => Promise<Result>) => Promise<Result>;
  discard: () => Promise<void>;
}

/** Keeps what has been typed in the database, so that it survives the app being ended. */
export function useDraft(
  { id, vehicleId }: Entry,
  { values, isChanged }: Form<EntryForm>,
): Drafting {
  const store = useStore();
  const write = useWrite();
  const navigation = useNavigation<RouteProps<'EntryEditor'>['navigation']>();
  const state = useRef<'none' | 'kept' | 'closed'>('none');

  const keepNow = async (): Promise<void> => {
    if (state.current === 'closed') return;
    // With the id in its address, a browser's reload finds the draft again.
    if (state.current === 'none') navigation.setParams({ entryId: id });
    state.current = 'kept';
    // A full disk shows when the entry is saved, and must not interrupt the typing.
    await keepDraft(store.db, { id, vehicleId, form: values }).catch(() => undefined);
  };
  const keepIfChanged = useRef(keepNow);
  useEffect(() => {
    keepIfChanged.current = async () => {
      if (isChanged) return keepNow();
      if (state.current === 'kept') await discardDraft(store, id).catch(() => undefined);
    };
  });
  useEffect(() => {
    const timer = setTimeout(() => void keepIfChanged.current(), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [values]);
  // A form that was left unchanged had at most an empty draft, kept for a picker.
  const isPristine = useRef(true);
  useEffect(() => void (isPristine.current = !isChanged));
  useEffect(
    () => () => {
      if (isPristine.current && state.current === 'kept')
        void discardDraft(store, id).catch(() => undefined);
    },
    [store, id],
  );

  const closeWith: Drafting['closeWith'] = async (step) => {
    state.current = 'closed';
    try {
      return await step();
    } catch (error) {
      state.current = 'kept';
      throw error;
    }
  };
  return {
    keepNow,
    closeWith,
    discard: () => closeWith(() => write((to) => discardDraft(to, id), { leavesLog: true })),
  };
}
