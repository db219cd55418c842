import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { type Space, space } from '@/theme/metrics';

interface Props extends ViewProps {
  gap?: Space;
  align?: ViewStyle['alignItems'];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

const GROW = { flex: 1, minWidth: 0 };

export function Stack({ gap, align, grow, style, ...rest }: Props): ReactNode {
  return (
    <View {...rest} style={[{ gap: gap && space[gap], alignItems: align }, grow && GROW, style]} />
  );
}

export function Row(props: Props & { wrap?: boolean; spread?: boolean }): ReactNode {
  const { gap = 's', align = 'center', wrap, spread, style, ...rest } = props;
  const layout: ViewStyle = {
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    justifyContent: spread ? 'space-between' : 'flex-start',
  };
  return <Stack {...rest} gap={gap} align={align} style={[layout, style]} />;
}
