import { createContext, use, useMemo } from 'react';
import type { Garage } from '@/data/vehicles';
import type { Settings } from '@/domain/settings';
import type { Vehicle } from '@/domain/vehicle';
import { useFormat } from '@/i18n/context';
import type { Format } from '@/i18n/format';

/** What every screen needs at once. The shell reads it before the first one shows. */
export interface Session extends Garage {
  settings: Settings;
}

/** The start of the session's key in the cache. */
export const SESSION = 'session';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('The settings are not read yet.');
  return session;
}

/** For screens that exist only once there is a vehicle. */
export function useActiveVehicle(): Vehicle {
  const { active } = useSession();
  if (!active) throw new Error('This screen needs a vehicle.');
  return active;
}

/** In the vehicle's own odometer unit. */
export function useVehicleFormat(vehicle: Pick<Vehicle, 'distanceUnit'> | null): Format {
  const format = useFormat();
  const distanceUnit = vehicle?.distanceUnit ?? null;
  return useMemo(() => format.forVehicle({ distanceUnit }), [format, distanceUnit]);
}
