import { useEffect, useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 400;

/**
 * Ignores touches just after mount. It wraps a control that changes data and can appear at the
 * position of the control that opened it, where a double tap would press both.
 */
export function DoubleTapGuard({
  style,
  children,
}: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  const [hasTimedOut, setHasTimedOut] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setHasTimedOut(true), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return <View style={[style, { pointerEvents: hasTimedOut ? 'auto' : 'none' }]}>{children}</View>;
}
