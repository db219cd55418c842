import { useQueries } from '@tanstack/react-query';
import { useMemo } from 'react';
import { listReminders } from '@/data/reminders';
import type { Analysis } from '@/domain/figures/analysis';
import { type Driving, drivingOf } from '@/domain/figures/driving';
import { type Due, dueOf } from '@/domain/reminderDue';
import { today } from '@/domain/time';
import { digestQuery } from '@/state/analysis';
import { useNow } from '@/state/clock';
import { useSession } from '@/state/session';
import { useRead, useStore } from '@/state/store';

const withDriving = (analysis: Analysis): [string, Driving | null] => [
  analysis.vehicle.id,
  drivingOf(analysis),
];
const combine = (
  reads: { data?: [string, Driving | null] }[],
): [string, Driving | null][] | undefined =>
  reads.every(({ data }) => data) ? reads.flatMap(({ data }) => (data ? [data] : [])) : undefined;

/** Every vehicle's reminders, soonest first. Those of a sold vehicle have ended. */
export function useDues(): {
  dues: Due[] | undefined;
  read: { error: unknown; refetch: () => unknown };
} {
  const store = useStore();
  const { vehicles } = useSession();
  const tick = useNow();
  const read = useRead(['reminders'], ({ db }) => listReminders(db));
  const reminders = read.data;
  const byDistance = vehicles.filter(({ id }) =>
    reminders?.some(
      ({ vehicleId, dueOdometerKm, state }) =>
        vehicleId === id && dueOdometerKm !== null && state !== 'done',
    ),
  );
  const driving = useQueries({
    queries: byDistance.map((vehicle) => digestQuery(store, vehicle, 'driving', withDriving)),
    combine,
  });

  const dues = useMemo(() => {
    if (!reminders || !driving) return undefined;
    const now = Math.max(tick, store.now());
    const sold = vehicles
      .filter(({ soldOn }) => soldOn && soldOn <= today(now))
      .map(({ id }) => id);
    const drivingOfVehicle = new Map(driving);
    return reminders
      .map((reminder) => {
        const due = dueOf(reminder, drivingOfVehicle.get(reminder.vehicleId) ?? null, now);
        return sold.includes(reminder.vehicleId) ? { ...due, status: 'done' as const } : due;
      })
      .sort((a, b) => (a.at ?? Number.MAX_VALUE) - (b.at ?? Number.MAX_VALUE));
  }, [reminders, driving, vehicles, tick, store]);
  return { dues, read };
}

export function useDueCount(): number {
  return useDues().dues?.filter(({ status }) => status === 'due').length ?? 0;
}
