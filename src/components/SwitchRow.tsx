import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useColors } from '../theme/colors';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';
import { useAnimatedNumber } from './useAnimatedNumber';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<RowContentProps, 'title' | 'subtitle' | 'icon'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so that it can be operated with gloves. */
export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactNode {
  const colors = useColors();
  const translateX = useAnimatedNumber(isOn ? THUMB_TRAVEL : 0, { durationMs: 150 });
  const toggle = (
    <View style={[styles.track, { backgroundColor: isOn ? colors.progress : colors.outline }]}>
      <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
    </View>
  );
  return (
    <Touchable role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <RowContent {...content} trailing={toggle} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 32 + THUMB_TRAVEL, borderRadius: 16, padding: 3 },
  thumb: { width: 26, height: 26, borderRadius: 13, backgroundColor: 'white' },
});
