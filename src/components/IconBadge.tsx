import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors, type Tone } from '../theme/colors';

interface IconBadgeProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconBadge({ icon: Icon, tone = 'accent', size = 48 }: IconBadgeProps): ReactNode {
  const colors = useColors();
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size / 3,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors[`${tone}Surface`],
      }}
    >
      <Icon color={colors[tone]} size={size / 2} />
    </View>
  );
}
