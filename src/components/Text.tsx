import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useColors, type ColorName } from '../theme/colors';
import { getMaxFontScale, TEXT_STYLES, type TextVariant } from '../theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const variantStyle = TEXT_STYLES[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variantStyle.fontSize)}
      style={[variantStyle, { color: colors[color], textAlign: align, flexShrink: 1 }, style]}
      {...props}
    />
  );
}
