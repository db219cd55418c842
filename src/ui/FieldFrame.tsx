import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space } from '@/theme/metrics';
import { Box } from './elements';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { useColors } from './theme';

export interface FieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  error?: string;
  /** Shown beneath, unless there is an error. */
  hint?: string | null;
}

interface Props extends Pick<FieldProps, 'label' | 'error' | 'hint'> {
  isFocused?: boolean;
  messageId?: string;
  children: ReactNode;
}

/** The label, box and message that every kind of field shares. */
export function FieldFrame({
  label,
  error,
  hint,
  isFocused,
  messageId,
  children,
}: Props): ReactNode {
  const colors = useColors();
  const tone = error ? 'danger' : isFocused ? 'accent' : null;
  const box = {
    backgroundColor: colors.surface,
    borderColor: colors[tone ?? 'separator'],
    boxShadow: isFocused ? `0 0 0 1px ${colors[tone ?? 'accent']}` : undefined,
  };
  return (
    <Stack gap="xs">
      <Box style={[styles.box, box]}>
        <Text aria-hidden variant="caption" color={tone ?? 'muted'} style={styles.label}>
          {label}
        </Text>
        <Row style={styles.content}>{children}</Row>
      </Box>
      {error || hint ? (
        <Text
          id={messageId}
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'danger' : 'muted'}
          style={styles.message}
        >
          {error ?? hint}
        </Text>
      ) : null}
    </Stack>
  );
}

const LABEL_OVERLAP = space.xl;

/** The control reaches up under the label, so that the whole box can be tapped. */
export const controlBox = {
  flex: 1,
  minWidth: 0,
  paddingTop: LABEL_OVERLAP,
  paddingBottom: space.s,
  paddingLeft: space.m,
  paddingRight: 0,
} as const;

/** For what stands beside the control, such as its unit. */
export const besideControl = { paddingTop: LABEL_OVERLAP, paddingBottom: space.s } as const;

const styles = StyleSheet.create({
  box: { borderWidth: 1, borderRadius: radius.m },
  label: { paddingHorizontal: space.m, paddingTop: space.s, pointerEvents: 'none' },
  content: { position: 'relative', marginTop: -LABEL_OVERLAP, paddingRight: space.m },
  message: { paddingHorizontal: space.xs },
});
