import { useEffect } from 'react';
import { postInstalments } from '@/data/recurringCosts';
import { useLocalToday } from '@/state/clock';
import { useStore, useWrite } from '@/state/store';
import { useDialogs } from '@/ui/dialogs';

/** Posts the repeating costs that have fallen due, at start and on each new day. */
export function useInstalments(): void {
  const store = useStore();
  const write = useWrite();
  const { showFailure } = useDialogs();
  const today = useLocalToday();
  useEffect(() => {
    const post = async (): Promise<void> => {
      if ((await postInstalments(store)) > 0) await write(() => Promise.resolve());
    };
    post().catch(showFailure);
  }, [store, write, showFailure, today]);
}
