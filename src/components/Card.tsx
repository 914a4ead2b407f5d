import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useColors } from '../theme/colors';
import { CARD_PADDING, CARD_RADIUS } from '../theme/layout';
import { Text } from './Text';

export function Card({
  title,
  style,
  children,
  ...props
}: ViewProps & { title?: string }): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.card, { backgroundColor: colors.surface }, style]} {...props}>
      {title !== undefined && (
        <Text variant="heading" role="heading">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS, padding: CARD_PADDING, gap: 12 },
});
