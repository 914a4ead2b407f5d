import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import HeartOff from 'lucide-react-native/icons/heart-off';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Pause from 'lucide-react-native/icons/pause';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useLayoutSize } from '../../components/useLayoutSize';
import { RIDE_STATUS_DISPLAYS, type RideStatus } from '../../domain/rideStatus';
import { RideText, useRideTheme } from './RideTheme';

/** An arrow points the way to change the assist level, so a status without that advice has none. */
const STATUS_ICONS: Record<RideStatus, LucideIcon> = {
  reading: HeartPulse,
  noSignal: HeartOff,
  paused: Pause,
  inZone: Check,
  high: ArrowUp,
  aboveLimit: TriangleAlert,
  low: ArrowDown,
  lowNeutral: Activity,
  warmingUp: Activity,
  stopped: Activity,
};

/** Metrics of the number font, in em. */
const THREE_DIGIT_WIDTH = 1.62;
const DIGIT_HEIGHT_WITH_MARGIN = 0.82;
const LINE_HEIGHT = 1.2;
const DIGIT_CENTER_FROM_LINE_TOP = 0.65;

export function HeartRateDisplay({
  status,
  bpm,
}: {
  status: RideStatus;
  bpm: number | null;
}): ReactNode {
  const { colors, isCompact } = useRideTheme();
  const { title, advice } = RIDE_STATUS_DISPLAYS[status];
  const Icon = STATUS_ICONS[status];
  useAnnouncement(`${title}. ${advice}`);
  return (
    <View style={styles.display}>
      <View style={styles.status}>
        <Icon color={colors.text} size={isCompact ? 32 : 44} strokeWidth={3} />
        <RideText variant={isCompact ? 'title' : 'display'} role="heading">
          {title}
        </RideText>
      </View>
      <BpmDigits bpm={bpm} />
      <RideText variant={isCompact ? 'bodyBold' : 'heading'} align="center">
        {advice}
      </RideText>
    </View>
  );
}

/** Fills the free space. The size always fits three digits, so it does not change with the value. */
function BpmDigits({ bpm }: { bpm: number | null }): ReactNode {
  const { isCompact } = useRideTheme();
  const [{ width, height }, handleLayout] = useLayoutSize({ width: 350, height: 180 });
  const fontSize = Math.floor(
    Math.min(width / THREE_DIGIT_WIDTH, height / DIGIT_HEIGHT_WITH_MARGIN),
  );
  const heightLimits = {
    minHeight: isCompact ? 84 : 140,
    maxHeight: Math.ceil((width / THREE_DIGIT_WIDTH) * DIGIT_HEIGHT_WITH_MARGIN) + 16,
  };
  const sizeStyle = {
    fontSize,
    lineHeight: fontSize * LINE_HEIGHT,
    height: Math.ceil(fontSize * LINE_HEIGHT),
    top: height / 2 - fontSize * DIGIT_CENTER_FROM_LINE_TOP,
  };
  return (
    <View
      accessible
      role="group"
      aria-label={bpm === null ? 'No heart rate' : `${bpm} beats per minute`}
      onLayout={handleLayout}
      style={[styles.digitArea, heightLimits]}
    >
      <RideText
        variant="numberHero"
        align="center"
        allowFontScaling={false}
        style={[styles.digits, sizeStyle]}
      >
        {bpm ?? '– –'}
      </RideText>
    </View>
  );
}

const styles = StyleSheet.create({
  display: { flexGrow: 1, justifyContent: 'center' },
  status: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
  digitArea: { flexGrow: 1, overflow: 'hidden' },
  digits: { position: 'absolute', left: 0, right: 0 },
});
