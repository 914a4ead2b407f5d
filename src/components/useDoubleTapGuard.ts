import { useEffect, useState } from 'react';
import type { ViewStyle } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 400;

/**
 * Returns a style that ignores touches just after mount. It is for a control that changes data and
 * can appear at the position of the control that opened it, where a double tap would press both.
 */
export function useDoubleTapGuard(): ViewStyle {
  const [hasTimedOut, setHasTimedOut] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setHasTimedOut(true), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return { pointerEvents: hasTimedOut ? 'auto' : 'none' };
}
