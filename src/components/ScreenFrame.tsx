import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../theme/colors';
import { MAX_CONTENT_WIDTH } from '../theme/layout';

/** Background, top safe area and keyboard avoidance. Use `Screen` unless the content is a virtualized list. */
export function ScreenFrame({ children }: PropsWithChildren): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    // An edge-to-edge Android window is not resized for the keyboard, so both platforms need padding.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.frame, { backgroundColor: colors.background }]}
    >
      <View style={[styles.column, { paddingTop: insets.top }]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
});
