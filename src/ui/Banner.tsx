import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTexts } from '@/i18n/context';
import { commonTexts } from '@/i18n/texts/common';
import { radius, size, space } from '@/theme/metrics';
import { IconButton } from './Button';
import { type Glyph, Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { useColors } from './theme';
import { Touchable } from './Touchable';

interface Props {
  message: string;
  tone?: 'accent' | 'warning' | 'danger';
  glyph?: Glyph;
  /** Makes the whole banner a button. `action` names what it does, where the message does not. */
  onPress?: () => unknown;
  action?: string;
  onDismiss?: () => unknown;
}

export function Banner(props: Props): ReactNode {
  const { message, tone = 'accent', glyph, onPress, action, onDismiss } = props;
  const colors = useColors();
  const { close } = useTexts(commonTexts);
  const content = (
    <>
      <Icon glyph={glyph ?? (tone === 'accent' ? Info : TriangleAlert)} color={tone} size={18} />
      <Stack grow>
        <Text variant="caption">{message}</Text>
        {action ? (
          <Text variant="caption" color={tone} bold>
            {action}
          </Text>
        ) : null}
      </Stack>
      {onPress && !onDismiss && <Icon glyph={ChevronRight} color={tone} size={18} />}
    </>
  );
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: colors[`${tone}Soft`] }]}
    >
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <Row style={styles.content}>{content}</Row>
      )}
      {onDismiss && <IconButton label={close} glyph={X} color="muted" onPress={onDismiss} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius.m, columnGap: 0 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: space.m,
    minHeight: size.target,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
  },
});
