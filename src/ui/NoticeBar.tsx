import { type ReactNode, useEffect, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, size, space } from '@/theme/metrics';
import type { Notice } from './dialogs';
import { Text } from './Text';
import { useColors } from './theme';
import { Touchable } from './Touchable';

const SHOWN_MS = { plain: 4000, withAction: 10_000 };
/** Clear of the tab bar and the buttons that float above it. */
const LIFT = 140;

export function NoticeBar(props: { notice: Notice; onDone: (none: null) => void }): ReactNode {
  const { notice, onDone } = props;
  const { message, action } = notice;
  const colors = useColors();
  const used = useRef<Notice>(null);
  const bottom = useSafeAreaInsets().bottom + LIFT;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(notice.message);
    const timer = setTimeout(() => onDone(null), SHOWN_MS[notice.action ? 'withAction' : 'plain']);
    return () => {
      clearTimeout(timer);
      if (used.current !== notice) notice.onLapse?.();
    };
  }, [notice, onDone]);

  return (
    <View style={[styles.layer, { bottom }]}>
      <View role="status" style={[styles.bar, { backgroundColor: colors.text }]}>
        <Text color="background" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              used.current = notice;
              onDone(null);
              return action.onPress();
            }}
          >
            <Text color="accentSoft" bold>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: space.l,
    right: space.l,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: { flexDirection: 'row', maxWidth: size.dialog, width: '100%', borderRadius: radius.m },
  message: { flex: 1, padding: space.l },
  action: { paddingHorizontal: space.l, justifyContent: 'center' },
});
