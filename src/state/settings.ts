import { changeSettings } from '@/data/settings';
import type { Settings } from '@/domain/settings';
import { useWrite } from './store';

export function useChangeSettings(): (change: Partial<Settings>) => Promise<void> {
  const write = useWrite();
  return (change) => write((store) => changeSettings(store, change), { leavesLog: true });
}
