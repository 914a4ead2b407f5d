import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useColors, type ColorName } from '../theme/colors';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'accent', content: 'onAccent' },
  secondary: { background: 'border', content: 'text' },
  tonal: { background: 'accentSurface', content: 'accent' },
  destructive: { background: 'danger', content: 'onDanger' },
  text: { background: null, content: 'accent' },
} satisfies Record<string, { background: ColorName | null; content: ColorName }>;

export interface ButtonProps {
  /** Also the accessibility label. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'small' | 'regular' | 'large';
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = variant === 'text' ? 'small' : 'regular',
  icon: Icon,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { background, content } = VARIANT_COLORS[variant];
  const isSmall = size === 'small';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[
        styles.button,
        styles[size],
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy && <Spinner color={content} />}
      {!isBusy && Icon && (
        <View>
          <Icon color={colors[content]} size={isSmall ? 20 : 26} strokeWidth={2.25} />
        </View>
      )}
      <Text variant={isSmall ? 'bodyBold' : 'heading'} color={content} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingVertical: 8,
    maxWidth: '100%',
  },
  small: { borderRadius: 24, paddingHorizontal: 16 },
  regular: { minHeight: 62, borderRadius: 31, paddingHorizontal: 22 },
  large: { minHeight: 74, borderRadius: 37, paddingHorizontal: 22, gap: 12 },
});
