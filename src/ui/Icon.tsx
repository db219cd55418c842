import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import type { ColorName } from '@/theme/colors';
import { size } from '@/theme/metrics';
import { Box } from './elements';
import { useColors } from './theme';

/** Import each from `lucide-react-native/icons/<name>`; the root would bundle them all. */
export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  color?: ColorName;
  size?: number;
}

export const Icon = memo(function Icon({
  glyph: Shape,
  color = 'text',
  size: side = size.icon,
}: Props): ReactNode {
  const colors = useColors();
  return (
    <Box aria-hidden>
      <Shape color={colors[color]} size={side} />
    </Box>
  );
});
