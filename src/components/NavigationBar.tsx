import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme/colors';
import { SCREEN_MARGIN } from '../theme/layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A screen opened by a link has no history, so it returns to the first screen. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function NavigationBar({ action }: { action?: ReactNode }): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.bar}>
      <Touchable onPress={navigateBack} style={styles.backButton}>
        <ChevronLeft color={colors.accent} size={28} strokeWidth={2.5} />
        <Text variant="bodyBold" color="accent">
          Back
        </Text>
      </Touchable>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingRight: SCREEN_MARGIN,
  },
  backButton: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 12 },
});
