import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { localTimeAt, MINUTE } from '@/domain/time';
import { useStore } from './store';

/** The time, renewed on each full minute and whenever the app comes to the front. */
export function useNow(): number {
  const { now } = useStore();
  const [time, setTime] = useState(now);
  useEffect(() => {
    const renew = (): void => setTime(now());
    const timer = setTimeout(renew, MINUTE - (now() % MINUTE));
    const subscription = AppState.addEventListener('change', renew);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [now, time]);
  return time;
}

/** Today's local noon. It stays the same all day, so figures need not be worked out again. */
export function useLocalToday(): number {
  return new Date(localTimeAt(useNow())).setUTCHours(12, 0, 0, 0);
}

/** Counts how often the app has come to the front. */
export function useReturns(): number {
  const [returns, setReturns] = useState(0);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') setReturns((count) => count + 1);
    });
    return () => subscription.remove();
  }, []);
  return returns;
}
