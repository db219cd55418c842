import { Image } from 'expo-image';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Animated, type GestureResponderEvent, PanResponder, StyleSheet, View } from 'react-native';
import { PAPER } from '@/theme/colors';

export const MOST_ZOOM = 6;
const PAGES_AT = 60;

interface Props {
  address: string;
  label: string;
  needsPaper: boolean;
  zoom: number;
  onZoom: (zoom: number) => void;
  onSwipe: (step: 1 | -1) => void;
}

function spreadOf({ nativeEvent }: GestureResponderEvent): number | null {
  const [a, b] = nativeEvent.touches;
  return a && b ? Math.hypot(a.pageX - b.pageX, a.pageY - b.pageY) : null;
}

/** Two fingers zoom. One finger moves a zoomed image, and otherwise turns the page. */
export function ZoomableImage(props: Props): ReactNode {
  const latest = useRef(props);
  const [{ shift, scale, responder }] = useState(() => {
    const values = { shift: new Animated.ValueXY(), scale: new Animated.Value(1) };
    let pinch: { from: number; zoom: number } | null = null;
    return {
      ...values,
      responder: PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderGrant: () => values.shift.extractOffset(),
        onPanResponderMove(event, { dx, dy }) {
          const spread = spreadOf(event);
          if (spread) {
            pinch ??= { from: spread, zoom: 1 };
            pinch.zoom = Math.min(
              MOST_ZOOM,
              Math.max(1, (latest.current.zoom * spread) / pinch.from),
            );
            values.scale.setValue(pinch.zoom);
          } else if (!pinch && latest.current.zoom > 1) values.shift.setValue({ x: dx, y: dy });
        },
        onPanResponderRelease(_, { dx }) {
          values.shift.flattenOffset();
          if (pinch) latest.current.onZoom(pinch.zoom);
          else if (latest.current.zoom === 1 && Math.abs(dx) > PAGES_AT)
            latest.current.onSwipe(dx < 0 ? 1 : -1);
          pinch = null;
        },
      }),
    };
  });
  useEffect(() => {
    latest.current = props;
    scale.setValue(props.zoom);
    if (props.zoom === 1) shift.setValue({ x: 0, y: 0 });
  });

  return (
    <View {...responder.panHandlers} style={styles.window}>
      <Animated.View
        testID="zoomed"
        style={[styles.picture, { transform: [...shift.getTranslateTransform(), { scale }] }]}
      >
        <Image
          source={props.address}
          accessibilityLabel={props.label}
          contentFit="contain"
          cachePolicy="memory"
          style={[styles.picture, props.needsPaper && { backgroundColor: PAPER }]}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  picture: { flex: 1, pointerEvents: 'none' },
});
