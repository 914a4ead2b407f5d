import clamp from 'lodash/clamp';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

interface ChartScrubberProps {
  width: number;
  /** `position` runs from 0 to 1. It is null when the touch turns into a scroll or a back swipe. */
  onScrub: (position: number | null) => void;
}

/** Does not block native gestures, so a vertical drag still scrolls the screen. */
export function ChartScrubber({ width, onScrub }: ChartScrubberProps): ReactNode {
  // On Android, `locationX` becomes relative to another view once the finger leaves this one.
  const leftPageXRef = useRef(0);

  function reportPosition({ nativeEvent }: GestureResponderEvent): void {
    onScrub(clamp((nativeEvent.pageX - leftPageXRef.current) / width, 0, 1));
  }

  return (
    <View
      testID="chart-scrubber"
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => true}
      onResponderGrant={(event) => {
        leftPageXRef.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
        reportPosition(event);
      }}
      onResponderMove={reportPosition}
      onResponderTerminate={() => onScrub(null)}
    />
  );
}
