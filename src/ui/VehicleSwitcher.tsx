import CarFront from 'lucide-react-native/icons/car-front';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTexts } from '@/i18n/context';
import { commonTexts } from '@/i18n/texts/common';
import { space } from '@/theme/metrics';
import { Group } from './Card';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { ChoiceSheet } from './Select';
import { Text } from './Text';
import { useIsLargeText } from './theme';
import { Touchable } from './Touchable';

interface Props {
  vehicles: readonly { id: string; name: string; plate: string | null; soldOn: string | null }[];
  activeId: string;
  onSwitch: (id: string) => unknown;
  onManage: () => void;
  onAdd: () => void;
  /** A chance to read ahead while the owner chooses. */
  onOpen?: () => void;
}

/** The title of each tab that shows one vehicle. `useVehicleSwitcher` gives its props. */
export function VehicleSwitcher({
  vehicles,
  activeId,
  onSwitch,
  onManage,
  onAdd,
  onOpen,
}: Props): ReactNode {
  const texts = useTexts(commonTexts);
  const [isOpen, setOpen] = useState(false);
  const isLargeText = useIsLargeText();
  const name = vehicles.find(({ id }) => id === activeId)?.name ?? '';
  const leaveFor = (action: () => void) => (): void => {
    setOpen(false);
    action();
  };
  return (
    <>
      <Touchable
        aria-label={texts.switchVehicle(name)}
        onPress={() => {
          setOpen(true);
          onOpen?.();
        }}
        style={styles.title}
      >
        <Text variant={isLargeText ? 'heading' : 'title'} numberOfLines={isLargeText ? 3 : 1}>
          {name}
        </Text>
        <Icon glyph={ChevronDown} color="accent" />
      </Touchable>
      {isOpen && (
        <ChoiceSheet
          label={texts.vehicles}
          choices={vehicles.map(({ id, name: label, plate, soldOn }) => ({
            value: id,
            label,
            detail: [plate, soldOn && texts.sold].filter(Boolean).join(' · '),
          }))}
          value={activeId}
          onChange={onSwitch}
          onClose={() => setOpen(false)}
        >
          <Group>
            <ListRow glyph={Plus} title={texts.addVehicle} onPress={leaveFor(onAdd)} />
            <ListRow glyph={CarFront} title={texts.manageVehicles} onPress={leaveFor(onManage)} />
          </Group>
        </ChoiceSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center', gap: space.xs, flexShrink: 1 },
});
