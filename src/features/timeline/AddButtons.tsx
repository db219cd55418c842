import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode, useState } from 'react';
import { type EntryType, isFill } from '@/domain/entry';
import { entryTypesOf, type Vehicle } from '@/domain/vehicle';
import { useTexts } from '@/i18n/context';
import { entryTexts } from '@/i18n/texts/entries';
import { termTexts } from '@/i18n/texts/terms';
import { useNavigate } from '@/state/routes';
import { Button, IconButton } from '@/ui/Button';
import { Group } from '@/ui/Card';
import { entryGlyphs, EntryIcon } from '@/ui/EntryIcon';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { Row, Stack } from '@/ui/Stack';

export const AddButtons = memo(function AddButtons({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const texts = useTexts(entryTexts);
  const terms = useTexts(termTexts);
  const navigation = useNavigate();
  const [isPicking, setPicking] = useState(false);
  const types = entryTypesOf(vehicle);
  const add = (type: EntryType): void => {
    setPicking(false);
    navigation.navigate('EntryEditor', { type });
  };
  return (
    <Row>
      {types.filter(isFill).map((type) => (
        <Stack grow key={type}>
          <Button label={texts.usual[type]} glyph={entryGlyphs[type]} onPress={() => add(type)} />
        </Stack>
      ))}
      <IconButton
        kind="secondary"
        label={texts.add}
        glyph={Plus}
        onPress={() => setPicking(true)}
      />
      {isPicking && (
        <Sheet title={texts.add} onClose={() => setPicking(false)}>
          <Group>
            {types.map((type) => (
              <ListRow
                key={type}
                leading={<EntryIcon type={type} />}
                title={terms.entryType[type]}
                onPress={() => add(type)}
              />
            ))}
          </Group>
        </Sheet>
      )}
    </Row>
  );
});
