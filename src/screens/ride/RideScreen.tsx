import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayoutSize } from '../../components/useLayoutSize';
import type { RideSnapshot } from '../../domain/activeRide';
import { RIDE_STATUS_DISPLAYS } from '../../domain/rideStatus';
import { useActiveRide } from '../../hooks/useActiveRide';
import { SCREEN_MARGIN } from '../../theme/layout';
import { RIDE_COLORS } from '../../theme/rideColors';
import { HeartRateDisplay } from './HeartRateDisplay';
import { RideBackground } from './RideBackground';
import { RideChips } from './RideChips';
import { RideControls } from './RideControls';
import { RideMetrics } from './RideMetrics';
import { RideThemeContext } from './RideTheme';
import { RideWarning } from './RideWarning';
import { ZoneRuler } from './ZoneRuler';

const MIN_REGULAR_LENGTH = 700;
const MAX_REGULAR_FONT_SCALE = 1.2;
const COMPACT_MARGIN = 12;

export function RideScreen(): ReactNode {
  const activeRide = useActiveRide();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const { fontScale, ...windowSize } = useWindowDimensions();
  const [{ width, height }, handleLayout] = useLayoutSize(windowSize);
  if (activeRide.phase !== 'recording') return null;

  const { snapshot } = activeRide;
  const { state } = RIDE_STATUS_DISPLAYS[snapshot.status];
  const isCompact =
    Math.max(width, height) < MIN_REGULAR_LENGTH || fontScale > MAX_REGULAR_FONT_SCALE;
  const padding = {
    paddingTop: insets.top,
    paddingBottom: Math.max(insets.bottom, COMPACT_MARGIN),
    paddingHorizontal: Math.max(
      insets.left,
      insets.right,
      isCompact ? COMPACT_MARGIN : SCREEN_MARGIN,
    ),
  };

  return (
    <RideThemeContext value={{ colors: RIDE_COLORS[state], isCompact, screenHeight: height }}>
      {isFocused && <StatusBar style={state === 'in' ? 'dark' : 'light'} />}
      <RideBackground state={state}>
        <View onLayout={handleLayout} style={[styles.fill, padding]}>
          {width > height ? (
            <LandscapeLayout snapshot={snapshot} />
          ) : (
            <PortraitLayout snapshot={snapshot} />
          )}
        </View>
      </RideBackground>
    </RideThemeContext>
  );
}

function PortraitLayout({ snapshot }: { snapshot: RideSnapshot }): ReactNode {
  return (
    <>
      <Column>
        <RideChips snapshot={snapshot} />
        <HeartRateDisplay status={snapshot.status} bpm={snapshot.bpm} />
        <ZoneRuler snapshot={snapshot} />
        <RideWarning snapshot={snapshot} />
        <RideMetrics snapshot={snapshot} />
      </Column>
      <RideControls isPaused={snapshot.isPaused} />
    </>
  );
}

function LandscapeLayout({ snapshot }: { snapshot: RideSnapshot }): ReactNode {
  return (
    <View style={styles.columns}>
      <View style={[styles.fill, styles.heartRateColumn]}>
        <Column>
          <HeartRateDisplay status={snapshot.status} bpm={snapshot.bpm} />
          <ZoneRuler snapshot={snapshot} />
        </Column>
      </View>
      <View style={styles.fill}>
        <Column>
          <RideChips snapshot={snapshot} />
          <RideWarning snapshot={snapshot} />
          <RideMetrics snapshot={snapshot} style={styles.grow} />
        </Column>
        <RideControls isPaused={snapshot.isPaused} />
      </View>
    </View>
  );
}

/** Scrolls only when enlarged text does not fit. */
function Column({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.column}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  columns: { flex: 1, flexDirection: 'row', gap: 16 },
  column: { flexGrow: 1, gap: 6 },
  heartRateColumn: { paddingTop: 8 },
});
