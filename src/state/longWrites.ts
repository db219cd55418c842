import { useSyncExternalStore } from 'react';
import { askBeforeClosing } from '@/platform/closing';

/** A shorter write is over before anybody wonders, and so draws nothing. */
const LONG_MS = 300;

let running = 0;
const listeners = new Set<() => void>();

function count(change: 1 | -1): void {
  running += change;
  askBeforeClosing(running > 0);
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function watchWrite<Result>(write: Promise<Result>): Promise<Result> {
  let isLong = false;
  const timer = setTimeout(() => {
    isLong = true;
    count(1);
  }, LONG_MS);
  return write.finally(() => (isLong ? count(-1) : clearTimeout(timer)));
}

export function useIsWritingLong(): boolean {
  return useSyncExternalStore(subscribe, () => running > 0);
}
