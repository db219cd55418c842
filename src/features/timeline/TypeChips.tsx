import { type Dispatch, memo, type ReactNode, type SetStateAction } from 'react';
import { ENTRY_TYPES, type EntryType } from '@/domain/entry';
import { useTexts } from '@/i18n/context';
import { termTexts } from '@/i18n/texts/terms';
import { Chip, ChipBar } from '@/ui/Chip';

type Choose = Dispatch<SetStateAction<EntryType[]>>;

const TypeChip = memo(function TypeChip(props: {
  type: EntryType;
  isChosen: boolean;
  onChoose: Choose;
}): ReactNode {
  const { type, isChosen, onChoose } = props;
  return (
    <Chip
      label={useTexts(termTexts).entryType[type]}
      swatch={type}
      selected={isChosen}
      onPress={() =>
        onChoose((types) => (isChosen ? types.filter((other) => other !== type) : [...types, type]))
      }
    />
  );
});

export const TypeChips = memo(function TypeChips(props: {
  used: EntryType[];
  chosen: EntryType[];
  onChoose: Choose;
}): ReactNode {
  const { used, chosen, onChoose } = props;
  return (
    <ChipBar>
      {ENTRY_TYPES.filter((type) => used.includes(type)).map((type) => (
        <TypeChip key={type} type={type} isChosen={chosen.includes(type)} onChoose={onChoose} />
      ))}
    </ChipBar>
  );
});
