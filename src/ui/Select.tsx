import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';
import { Group } from './Card';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import type { ChoiceProps } from './Segmented';
import { Sheet } from './Sheet';

/** A row for a `Group` that shows the choice and opens the others. */
export function Select<Value>(
  props: ChoiceProps<Value> & Pick<ListRowProps, 'glyph' | 'detail'>,
): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ListRow
        title={props.label}
        glyph={props.glyph}
        detail={props.detail}
        value={props.choices.find(({ value }) => value === props.value)?.label}
        onPress={() => setOpen(true)}
      />
      {isOpen && <ChoiceSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

export function ChoiceSheet<Value>(
  props: ChoiceProps<Value> & { onClose: () => void; children?: ReactNode },
): ReactNode {
  const { label, choices, value, onChange, onClose, children } = props;
  return (
    <Sheet title={label} onClose={onClose}>
      <Group role="radiogroup" aria-label={label}>
        {choices.map((choice, index) => (
          <ListRow
            key={index}
            role="radio"
            aria-checked={choice.value === value}
            title={choice.label}
            detail={choice.detail}
            trailing={choice.value === value ? <Icon glyph={Check} color="accent" /> : null}
            onPress={() => {
              onClose();
              return onChange(choice.value);
            }}
          />
        ))}
      </Group>
      {children}
    </Sheet>
  );
}
