import { activeVehicleId } from '@/data/vehicles';
import type { Vehicle } from '@/domain/vehicle';
import { useNavigate } from './routes';
import { useActiveVehicle, useSession } from './session';
import { useWrite } from './store';

interface Switcher {
  vehicles: Vehicle[];
  activeId: string;
  onSwitch: (id: string) => Promise<void>;
  onManage: () => void;
  onAdd: () => void;
}

export function useVehicleSwitcher(): Switcher {
  const navigation = useNavigate();
  const write = useWrite();
  return {
    vehicles: useSession().vehicles,
    activeId: useActiveVehicle().id,
    onSwitch: (id) => write(({ db }) => activeVehicleId.write(db, id), { leavesLog: true }),
    onManage: () => navigation.navigate('VehicleList'),
    onAdd: () => navigation.navigate('VehicleEditor'),
  };
}
