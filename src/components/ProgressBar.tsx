import clamp from 'lodash/clamp';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from '../theme/colors';

interface ProgressBarProps {
  /** 1 is a full bar. */
  progress: number;
  color?: string;
  height?: number;
}

/** Decorative: the caller states the progress in text. */
export function ProgressBar({ progress, color, height = 12 }: ProgressBarProps): ReactNode {
  const colors = useColors();
  const shape = { height, borderRadius: height / 2 };
  return (
    <View style={[shape, { backgroundColor: colors.border }]}>
      {progress > 0 && (
        <View
          style={[
            shape,
            {
              width: `${clamp(progress, 0, 1) * 100}%`,
              minWidth: height,
              backgroundColor: color ?? colors.progress,
            },
          ]}
        />
      )}
    </View>
  );
}
