import type { LucideIcon } from 'lucide-react-native';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors, type Tone } from '../theme/colors';
import { SCREEN_MARGIN } from '../theme/layout';
import { Button } from './Button';
import { Card } from './Card';
import { DoubleTapGuard } from './DoubleTapGuard';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

interface DialogProps extends PropsWithChildren {
  icon: LucideIcon;
  /** 'danger' makes the confirming button destructive. */
  tone?: Tone;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  /** Also called by Android's back button. */
  onCancel: () => void;
}

/** Visible while mounted. */
export function Dialog({
  icon,
  tone = 'accent',
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  children,
}: DialogProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const paddingVertical = Math.max(insets.top, insets.bottom) + SCREEN_MARGIN;

  // An open keyboard would cover the buttons.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onCancel}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={{ backgroundColor: colors.scrim }}
        contentContainerStyle={[styles.container, { paddingVertical }]}
      >
        {/* A flattened view is not its children's native parent, so it gets no escape gesture. */}
        <Card collapsable={false} style={styles.card} onAccessibilityEscape={onCancel}>
          <IconBadge icon={icon} tone={tone} size={56} />
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
          {children}
          <View style={styles.actions}>
            <DoubleTapGuard>
              <Button
                label={confirmLabel}
                variant={tone === 'danger' ? 'destructive' : 'primary'}
                onPress={onConfirm}
              />
            </DoubleTapGuard>
            <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
          </View>
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SCREEN_MARGIN,
  },
  card: { width: '100%', maxWidth: 420, padding: 22 },
  actions: { gap: 10, marginTop: 8 },
});
