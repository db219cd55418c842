import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTexts } from '@/i18n/context';
import { commonTexts } from '@/i18n/texts/common';
import { radius, size, space } from '@/theme/metrics';
import { IconButton } from './Button';
import { Row } from './Stack';
import { Text } from './Text';
import { useColors, useIsWide } from './theme';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** A question that brings its own way out. */
  alert?: boolean;
}

/** Open for as long as it is rendered. At the bottom of a phone, centred in a wide window. */
export function Sheet({ title, onClose, children, alert }: Props): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { close } = useTexts(commonTexts);
  const isWide = useIsWide();
  const margins = { paddingTop: insets.top + space.xl, paddingBottom: insets.bottom + space.s };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[styles.layer, margins, { justifyContent: isWide ? 'center' : 'flex-end' }]}>
          <View
            testID="scrim"
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
            style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
          />
          <View
            // It takes a browser's focus first, so that a held Enter key answers no question.
            tabIndex={alert ? -1 : undefined}
            style={[
              styles.sheet,
              { backgroundColor: colors.background, borderColor: colors.separator },
            ]}
          >
            <Row spread style={styles.header}>
              <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
                {title}
              </Text>
              {!alert && <IconButton label={close} glyph={X} color="muted" onPress={onClose} />}
            </Row>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
              {children}
            </ScrollView>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  layer: { flex: 1, alignItems: 'center', paddingHorizontal: space.s },
  sheet: {
    width: '100%',
    maxWidth: size.dialog,
    flexShrink: 1,
    borderRadius: radius.l,
    borderWidth: 1,
    overflow: 'hidden',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  header: { paddingLeft: space.l, paddingRight: space.xs, paddingTop: space.xs },
  title: { paddingVertical: space.m },
  body: { padding: space.l, paddingTop: space.xs, gap: space.l },
});
