import { useQueryClient } from '@tanstack/react-query';
import { activeVehicleId } from '@/data/vehicles';
import type { Vehicle } from '@/domain/vehicle';
import { useNavigate } from './routes';
import { SESSION, type Session, useActiveVehicle, useSession } from './session';
import { useStore } from './store';

interface Switcher {
  vehicles: Vehicle[];
  activeId: string;
  onSwitch: (id: string) => Promise<void>;
  onManage: () => void;
  onAdd: () => void;
}

export function useVehicleSwitcher(): Switcher {
  const navigation = useNavigate();
  const client = useQueryClient();
  const { db } = useStore();
  const { vehicles } = useSession();
  const onSwitch = async (id: string): Promise<void> => {
    // Each read has its vehicle in its key, so the session alone is out of date.
    const sessions = { queryKey: [SESSION] };
    const active = vehicles.find((vehicle) => vehicle.id === id);
    client.setQueriesData<Session>(
      sessions,
      (session) => session && active && { ...session, active },
    );
    await activeVehicleId.write(db, id).finally(() => client.invalidateQueries(sessions));
  };
  return {
    vehicles,
    activeId: useActiveVehicle().id,
    onSwitch,
    onManage: () => navigation.navigate('VehicleList'),
    onAdd: () => navigation.navigate('VehicleEditor'),
  };
}
