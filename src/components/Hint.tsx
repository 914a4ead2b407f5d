import type { LucideIcon } from 'lucide-react-native';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme/colors';
import { Text } from './Text';

/** Secondary text with an icon, for a tip or a disclaimer. */
export function Hint({
  icon: Icon = Lightbulb,
  children,
}: PropsWithChildren<{ icon?: LucideIcon }>): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.hint}>
      <View>
        <Icon color={colors.textSecondary} size={22} />
      </View>
      <Text variant="secondary" color="textSecondary">
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', gap: 10, paddingHorizontal: 6 },
});
