import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useAnimatedNumber } from '../../components/useAnimatedNumber';
import { useLayoutSize } from '../../components/useLayoutSize';
import type { RideSnapshot } from '../../domain/activeRide';
import { formatBpmRange } from '../../domain/format';
import { formatTargetOffset, getRulerPosition } from '../../domain/zoneRuler';
import { getOffsetFromRange, getZoneBand, ZONES } from '../../domain/zones';
import { RideText, useRideTheme } from './RideTheme';

const POINTER_SIZE = 9;

export function ZoneRuler({ snapshot }: { snapshot: RideSnapshot }): ReactNode {
  const { bpm, status, targetZone, zoneBands } = snapshot;
  const { colors, isCompact } = useRideTheme();
  const [{ width }, handleLayout] = useLayoutSize({ width: 0, height: 0 });
  const targetBand = getZoneBand(zoneBands, targetZone);
  const offsetText =
    bpm === null ? 'No reading' : formatTargetOffset(getOffsetFromRange(bpm, targetBand));
  const targetX = (width * (targetZone - 0.5)) / ZONES.length;
  const bpmX = bpm === null ? targetX : width * getRulerPosition(zoneBands, bpm);
  // The label and the pointer share one animation, because each one ends with a React commit.
  const animatedBpmX = useAnimatedNumber(bpmX, { durationMs: 400 });
  const animatedTargetX = useAnimatedNumber(targetX, { durationMs: 0 });

  return (
    <View
      accessible
      role="group"
      aria-label={`${offsetText}. Target zone ${targetZone}, ${formatBpmRange(targetBand)} bpm`}
      onLayout={handleLayout}
    >
      {/* Keeps its height while hidden, so that the layout does not shift. */}
      <View style={(bpm === null || status === 'paused') && styles.hidden}>
        <CenteredAt x={animatedBpmX} rulerWidth={width}>
          <View
            style={[
              styles.marker,
              !isCompact && styles.regularMarker,
              { backgroundColor: colors.text },
            ]}
          >
            <RideText variant={isCompact ? 'numberSmall' : 'numberMedium'} isInverted>
              {offsetText}
            </RideText>
          </View>
        </CenteredAt>
        <CenteredAt x={animatedBpmX} rulerWidth={width}>
          <View style={[styles.pointer, { borderTopColor: colors.text }]} />
        </CenteredAt>
      </View>
      <View style={styles.zones}>
        {ZONES.map((zone) => {
          const isTarget = zone === targetZone;
          const paddingVertical = (isCompact ? 0 : 4) + (isTarget ? 4 : 0);
          return (
            <View
              key={zone}
              style={[
                styles.zone,
                { paddingVertical, backgroundColor: isTarget ? colors.text : colors.surface },
              ]}
            >
              <RideText variant="bodyBold" isInverted={isTarget}>
                {zone}
              </RideText>
            </View>
          );
        })}
      </View>
      <CenteredAt x={animatedTargetX} rulerWidth={width}>
        <RideText variant={isCompact ? 'secondaryBold' : 'bodyBold'}>
          {formatBpmRange(targetBand)}
        </RideText>
      </CenteredAt>
    </View>
  );
}

interface CenteredAtProps {
  x: Animated.Value;
  rulerWidth: number;
  children: ReactNode;
}

/** Centers `children` on `x`, as far as the ends of the ruler allow. */
function CenteredAt({ x, rulerWidth, children }: CenteredAtProps): ReactNode {
  const [{ width }, handleLayout] = useLayoutSize({ width: 0, height: 0 });
  // At least 1, because the input range must not be empty before the first layout.
  const maxTranslateX = Math.max(1, rulerWidth - width);
  const translateX = x.interpolate({
    inputRange: [width / 2, width / 2 + maxTranslateX],
    outputRange: [0, maxTranslateX],
    extrapolate: 'clamp',
  });
  return (
    <Animated.View
      onLayout={handleLayout}
      style={{ alignSelf: 'flex-start', transform: [{ translateX }] }}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
  marker: {
    alignItems: 'center',
    minWidth: 104,
    borderRadius: 10,
    paddingHorizontal: 8,
    paddingBottom: 2,
  },
  regularMarker: { minWidth: 142 },
  // The side margin keeps the pointer clear of the marker's rounded corners.
  pointer: {
    marginHorizontal: 6,
    marginTop: -1,
    borderWidth: POINTER_SIZE,
    borderBottomWidth: 0,
    borderColor: 'transparent',
  },
  zones: { flexDirection: 'row', alignItems: 'center', gap: 4, marginTop: 2 },
  zone: { flex: 1, alignItems: 'center', borderRadius: 10 },
});
