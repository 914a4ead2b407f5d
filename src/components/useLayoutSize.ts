import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface Size {
  width: number;
  height: number;
}

/** Returns the size of the view that receives the handler, or `initialSize` before its first layout. */
export function useLayoutSize(initialSize: Size): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState(initialSize);
  return [size, ({ nativeEvent: { layout } }) => setSize(layout)];
}
