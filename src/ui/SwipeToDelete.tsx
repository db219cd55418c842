import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Animated, PanResponder, StyleSheet, View } from 'react-native';
import { radius, space } from '@/theme/metrics';
import { useDialogs } from './dialogs';
import { Icon } from './Icon';
import { useColors } from './theme';

const STARTS_AT = 12;
const DELETES_AT = 96;

/** A swipe to the left calls `onDelete`, which should confirm. Offer a visible button too. */
export function SwipeToDelete(props: {
  onDelete: () => Promise<unknown>;
  children: ReactNode;
}): ReactNode {
  const colors = useColors();
  const { showFailure } = useDialogs();
  // A browser would take the release of the mouse over the card for a click on it.
  const [isSwiping, setSwiping] = useState(false);
  const remove = useRef<() => unknown>(null);
  useEffect(() => {
    remove.current = () => props.onDelete().catch(showFailure);
  });

  const [{ shift, responder }] = useState(() => {
    const value = new Animated.Value(0);
    const settle = (): void => {
      setSwiping(false);
      Animated.spring(value, { toValue: 0, useNativeDriver: false }).start();
    };
    return {
      shift: value,
      responder: PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
          dx < -STARTS_AT && -dx > 2 * Math.abs(dy),
        onPanResponderGrant: () => setSwiping(true),
        onPanResponderTerminationRequest: () => false,
        onPanResponderMove: (_, { dx }) => value.setValue(Math.min(0, dx)),
        onPanResponderRelease(_, { dx }) {
          settle();
          if (dx < -DELETES_AT) remove.current?.();
        },
        onPanResponderTerminate: settle,
      }),
    };
  });

  return (
    <View>
      <View style={[styles.behind, { backgroundColor: colors.dangerSoft }]}>
        <Icon glyph={Trash} color="danger" />
      </View>
      <Animated.View {...responder.panHandlers} style={{ transform: [{ translateX: shift }] }}>
        <View style={isSwiping && styles.untouchable}>{props.children}</View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
  behind: {
    position: 'absolute',
    inset: 1,
    borderRadius: radius.m,
    alignItems: 'flex-end',
    justifyContent: 'center',
    padding: space.xl,
  },
});
