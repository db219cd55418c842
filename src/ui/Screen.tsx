import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '@/theme/metrics';
import { Header, type HeaderProps } from './Header';
import { useColors } from './theme';

export interface ScreenProps extends Partial<HeaderProps> {
  children: ReactNode;
  /** Stays in view, above the keyboard. */
  footer?: ReactNode;
  /** The content brings its own scrolling and margins, as a long list does. */
  fixed?: boolean;
  /** The content lays itself out in columns in a wide window. */
  wide?: boolean;
}

/** Owns the safe area, the keyboard, the header and the width of the content. */
export function Screen(props: ScreenProps): ReactNode {
  const { title, isTab, actions, children, footer, fixed, wide } = props;
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const column = [styles.column, { maxWidth: wide ? size.wideColumn : size.column }];
  const frame = {
    backgroundColor: colors.background,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isTab ? 0 : insets.bottom,
  };

  return (
    <View role="main" style={[styles.fill, frame]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {title !== undefined && (
          <View style={column}>
            <Header title={title} isTab={isTab} actions={actions} />
          </View>
        )}
        {fixed ? (
          <View style={[styles.fill, column]}>{children}</View>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, column]}
          >
            {children}
          </ScrollView>
        )}
        {footer ? <View style={[styles.footer, column]}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  content: { flexGrow: 1, padding: space.l, paddingTop: space.xs, gap: space.l },
  footer: { paddingHorizontal: space.l, paddingVertical: space.m, gap: space.s },
});
