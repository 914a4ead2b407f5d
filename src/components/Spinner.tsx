import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useColors, type ColorName } from '../theme/colors';

/** Decorative: the caller states what is running. `ActivityIndicator` itself ignores `aria-hidden`. */
export function Spinner({ color = 'accent' }: { color?: ColorName }): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <ActivityIndicator color={colors[color]} />
    </View>
  );
}
