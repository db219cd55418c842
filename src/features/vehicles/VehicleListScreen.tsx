import CarFront from 'lucide-react-native/icons/car-front';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { readPhotos } from '@/data/vehicles';
import { useTexts } from '@/i18n/context';
import { commonTexts } from '@/i18n/texts/common';
import { vehicleTexts } from '@/i18n/texts/vehicles';
import { useAddresses } from '@/state/fileAddresses';
import type { RouteProps } from '@/state/routes';
import { useSession } from '@/state/session';
import { useRead } from '@/state/store';
import { Thumbnail } from '@/ui/attachments/Thumbnail';
import { Button, IconButton } from '@/ui/Button';
import { Group } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { Row, Stack } from '@/ui/Stack';
import { SwipeToDelete } from '@/ui/SwipeToDelete';
import { useDeleteVehicle } from './useDeleteVehicle';

export function VehicleListScreen({ navigation }: RouteProps<'VehicleList'>): ReactNode {
  const texts = useTexts(vehicleTexts);
  const common = useTexts(commonTexts);
  const { vehicles } = useSession();
  const deleteVehicle = useDeleteVehicle();
  const photos = useRead(['photos'], ({ db }) => readPhotos(db)).data;
  const covers = useAddresses(
    vehicles.map(({ id }) => photos?.find(({ vehicleId }) => vehicleId === id)?.filePath),
  );
  const add = (): void => navigation.navigate('VehicleEditor');

  return (
    <Screen
      title={common.vehicles}
      footer={<Button label={common.addVehicle} glyph={Plus} onPress={add} />}
    >
      {vehicles.map((vehicle, index) => {
        const remove = async (): Promise<void> => {
          if (
            (await deleteVehicle(vehicle)) === 'deleted' &&
            vehicles.length === 1 &&
            navigation.isFocused()
          )
            navigation.popToTop();
        };
        return (
          <SwipeToDelete key={vehicle.id} onDelete={remove}>
            <Group>
              <Row>
                <Stack grow>
                  <ListRow
                    leading={<Thumbnail address={covers[index]} glyph={CarFront} side={72} />}
                    title={vehicle.name}
                    detail={[vehicle.plate, vehicle.soldOn && common.sold]
                      .filter(Boolean)
                      .join(' · ')}
                    trailing={null}
                    onPress={() => navigation.navigate('VehicleEditor', { vehicleId: vehicle.id })}
                  />
                </Stack>
                <IconButton
                  label={`${texts.deleteVehicle}: ${vehicle.name}`}
                  glyph={Trash}
                  color="muted"
                  onPress={remove}
                />
              </Row>
            </Group>
          </SwipeToDelete>
        );
      })}
    </Screen>
  );
}
