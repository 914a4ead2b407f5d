import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, PRESSED_OPACITY } from '../theme/layout';

interface TouchableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a minimum touch target, with pressed and disabled feedback. */
export function Touchable({
  role = 'button',
  disabled,
  style,
  ...props
}: TouchableProps): ReactNode {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
        pressed && { opacity: PRESSED_OPACITY },
        disabled && { opacity: DISABLED_OPACITY },
        style,
      ]}
      {...props}
    />
  );
}
