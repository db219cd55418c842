import { useEffect } from 'react';
import { notifier } from '@/platform/notifications';
import type { NotificationPermission } from '@/platform/notifications.types';
import { useNow, useReturns } from '@/state/clock';
import { useRead } from '@/state/store';

/** Asked again after each write, each minute, and on return from the system's settings. */
export function usePermission(): NotificationPermission | undefined {
  const { data, refetch } = useRead(['notificationPermission'], () => notifier.permission());
  const now = useNow();
  const returns = useReturns();
  useEffect(() => void refetch({ cancelRefetch: false }), [now, returns, refetch]);
  return data;
}
