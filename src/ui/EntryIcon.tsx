import Banknote from 'lucide-react-native/icons/banknote';
import Bubbles from 'lucide-react-native/icons/bubbles';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Droplet from 'lucide-react-native/icons/droplet';
import Fuel from 'lucide-react-native/icons/fuel';
import Gauge from 'lucide-react-native/icons/gauge';
import Landmark from 'lucide-react-native/icons/landmark';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Milestone from 'lucide-react-native/icons/milestone';
import Receipt from 'lucide-react-native/icons/receipt';
import Shield from 'lucide-react-native/icons/shield';
import SquareParking from 'lucide-react-native/icons/square-parking';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type EntryColorName, entryColors, inkOn } from '@/theme/colors';
import { radius, size } from '@/theme/metrics';
import { Box } from './elements';
import type { Glyph } from './Icon';
import { useScheme } from './theme';

export const entryGlyphs: Record<EntryColorName, Glyph> = {
  fuel: Fuel,
  charge: Zap,
  insurance: Shield,
  tax: Landmark,
  repair: Wrench,
  parking: SquareParking,
  oil: Droplet,
  tires: LifeBuoy,
  other: Receipt,
  service: ClipboardCheck,
  wash: Bubbles,
  toll: Milestone,
  finance: Banknote,
  reading: Gauge,
};

export const EntryIcon = memo(function EntryIcon({ type }: { type: EntryColorName }): ReactNode {
  const ground = entryColors[type][useScheme()];
  const Shape = entryGlyphs[type];
  return (
    <Box aria-hidden style={[styles.tile, { backgroundColor: ground }]}>
      <Shape color={inkOn(ground)} size={20} />
    </Box>
  );
});

const styles = StyleSheet.create({
  tile: {
    width: size.tile,
    height: size.tile,
    borderRadius: radius.s,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
