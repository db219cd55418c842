import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { radius, space } from '@/theme/metrics';
import { useColors } from './theme';

/** `share` runs from 0 to 1. `label` is for screen readers. */
export function Progress(props: { label: string; share: number; color?: ColorName }): ReactNode {
  const colors = useColors();
  const percent = Math.round(Math.min(1, Math.max(0, props.share)) * 100);
  const backgroundColor = colors[props.color ?? 'accent'];
  return (
    <View
      role="progressbar"
      aria-label={props.label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.fill }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
}

/** Shows the bar while `work` runs. `work` reports how far it is. */
type Track = <Result>(
  label: string,
  work: (report: (share: number) => void) => Promise<Result>,
) => Promise<Result>;
type Shown = { label: string; share: number } | null;

/** For shorter work the bar would only flash, and slow it down. */
const BRIEF_MS = 200;

/** The bar keeps its own state, so that a report does not draw the whole screen again. */
export function useProgress(): [bar: ReactNode, track: Track] {
  const show = useRef<(shown: Shown) => void>(null);
  const track: Track = (label, work) => {
    const showsFrom = Date.now() + BRIEF_MS;
    let latest = 0;
    const timer = setTimeout(() => show.current?.({ label, share: latest }), BRIEF_MS);
    return work((share) => {
      latest = share;
      if (Date.now() >= showsFrom) show.current?.({ label, share });
    }).finally(() => {
      clearTimeout(timer);
      show.current?.(null);
    });
  };
  return [<RunningBar ref={show} />, track];
}

function RunningBar({ ref }: { ref: Ref<(shown: Shown) => void> }): ReactNode {
  const [shown, setShown] = useState<Shown>(null);
  useImperativeHandle(ref, () => setShown, []);
  return shown && <Progress {...shown} />;
}

const styles = StyleSheet.create({ bar: { height: space.s, borderRadius: radius.round } });
