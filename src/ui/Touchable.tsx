import { type ReactNode, useRef, useState } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { size } from '@/theme/metrics';
import { useDialogs } from './dialogs';
import { isSecondTap, type Tap } from './doubleTap';

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  /** While a returned promise is pending, further presses are ignored. If it fails, that is shown. */
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
  children: ReactNode | ((isBusy: boolean) => ReactNode);
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target },
  dimmed: { opacity: 0.55 },
});
const TOGGLE_ROLES: unknown[] = ['checkbox', 'radio', 'switch', 'tab'];

/** A press may move another control under the finger, which a double tap must not reach. */
let lastPress: { control: object; tap: Tap } | undefined;

export function Touchable({ onPress, style, children, ...rest }: TouchableProps): ReactNode {
  const { showFailure } = useDialogs();
  // The ref stops a second tap that arrives before the next render.
  const running = useRef(false);
  const [isBusy, setBusy] = useState(false);

  const press = (event?: GestureResponderEvent): void => {
    if (running.current) return;
    const [tap, before] = [event?.nativeEvent, lastPress];
    lastPress = undefined;
    if (tap && before && before.control !== running && isSecondTap(before.tap, tap)) return;
    lastPress = tap && { control: running, tap };
    const result = onPress();
    if (!(result instanceof Promise)) return;
    running.current = true;
    setBusy(true);
    void result.catch(showFailure).finally(() => {
      running.current = false;
      setBusy(false);
    });
  };
  // react-native-web presses only buttons with the space bar.
  const spaceBar = TOGGLE_ROLES.includes(rest.role) && {
    onKeyDown(event: { nativeEvent: { key: string }; preventDefault: () => void }) {
      if (event.nativeEvent.key !== ' ') return;
      event.preventDefault();
      press();
    },
  };

  return (
    <Pressable
      role="button"
      {...rest}
      {...spaceBar}
      onPress={press}
      style={({ pressed }) => [styles.target, style, (pressed || rest.disabled) && styles.dimmed]}
    >
      {typeof children === 'function' ? children(isBusy) : children}
    </Pressable>
  );
}
