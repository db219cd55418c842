import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { useTexts } from '@/i18n/context';
import { commonTexts } from '@/i18n/texts/common';
import { Button } from './Button';

interface Props {
  children: ReactNode;
  label?: string;
  startsOpen?: boolean;
  /** Keeps it open, as when a field inside has an error. */
  mustShow?: boolean;
}

/** Where rarer fields wait. */
export function More({ children, label, startsOpen = false, mustShow = false }: Props): ReactNode {
  const { more } = useTexts(commonTexts);
  const [isOpen, setOpen] = useState(startsOpen);
  if (mustShow && !isOpen) setOpen(true);
  return (
    <>
      <Button
        kind="plain"
        label={label ?? more}
        glyph={isOpen ? ChevronUp : ChevronDown}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && children}
    </>
  );
}
