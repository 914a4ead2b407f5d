import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Target from 'lucide-react-native/icons/target';
import Trophy from 'lucide-react-native/icons/trophy';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/Touchable';
import type { RideSnapshot } from '../../domain/activeRide';
import { formatCount } from '../../domain/format';
import { isBatteryLow } from '../../domain/sensor';
import { useProfile } from '../../hooks/useProfile';
import { useScreenStore } from '../../hooks/useScreenStore';
import { useServices } from '../../hooks/useServices';
import { RIDE_TOUCH_SIZE } from '../../theme/layout';
import { RideText, useRideTheme } from './RideTheme';

export function RideChips({
  snapshot: { isMuted, secToGoal },
}: {
  snapshot: RideSnapshot;
}): ReactNode {
  const { rideRecorder } = useServices();
  const { audioOn } = useProfile();
  return (
    <View style={styles.row}>
      <SensorChip />
      <GoalChip secToGoal={secToGoal} />
      {audioOn && (
        <Touchable
          role="switch"
          aria-label="Mute"
          aria-checked={isMuted}
          onPress={() => rideRecorder.setMuted(!isMuted)}
          style={styles.button}
        >
          {isMuted ? <Chip icon={VolumeX} label="Muted" isInverted /> : <Chip icon={Volume2} />}
        </Touchable>
      )}
    </View>
  );
}

function GoalChip({ secToGoal }: { secToGoal: number }): ReactNode {
  const { isCompact } = useRideTheme();
  const minutes = Math.ceil(secToGoal / 60);
  if (minutes === 0) {
    return <Chip icon={isCompact ? undefined : Trophy} label="Goal reached" isInverted />;
  }
  return (
    <View accessible role="group" aria-label={`${formatCount(minutes, 'minute')} to your goal`}>
      <Chip icon={Target} label={isCompact ? `${minutes} min` : `${minutes} min to goal`} />
    </View>
  );
}

function SensorChip(): ReactNode {
  const { isCompact } = useRideTheme();
  const { store } = useServices().sensorConnection;
  // Selects single values, so that a reading does not render the chip.
  const connectedName = useScreenStore(store, ({ bpm, sensor }) =>
    bpm === null ? undefined : sensor?.name,
  );
  const hasLowBattery = useScreenStore(store, ({ batteryPercent }) => isBatteryLow(batteryPercent));
  const label = connectedName ?? 'Searching';
  const connectedIcon = hasLowBattery ? BatteryLow : HeartPulse;
  return (
    <Touchable
      aria-label={hasLowBattery ? `Sensor, ${label}, battery low` : `Sensor, ${label}`}
      accessibilityHint="Opens Sensors"
      onPress={() => router.navigate('/sensors')}
      style={[styles.button, !isCompact && styles.labelledSensorButton]}
    >
      <Chip
        icon={connectedName === undefined ? BluetoothSearching : connectedIcon}
        label={isCompact ? undefined : label}
      />
    </Touchable>
  );
}

interface ChipProps {
  icon?: LucideIcon;
  label?: string;
  isInverted?: boolean;
}

function Chip({ icon: Icon, label, isInverted = false }: ChipProps): ReactNode {
  const { colors } = useRideTheme();
  return (
    <View style={[styles.chip, { backgroundColor: isInverted ? colors.text : colors.surface }]}>
      {Icon && (
        <View>
          <Icon color={isInverted ? colors.background : colors.text} size={20} />
        </View>
      )}
      {label !== undefined && (
        <RideText variant="secondaryBold" numberOfLines={1} isInverted={isInverted}>
          {label}
        </RideText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch targets are taller than the chips, and overlap the empty space under the row.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 4,
    marginBottom: -12,
    zIndex: 1,
  },
  button: {
    flexGrow: 1,
    minWidth: RIDE_TOUCH_SIZE,
    minHeight: RIDE_TOUCH_SIZE,
    justifyContent: 'center',
  },
  // Takes the free space of its line, and truncates a long name instead of wrapping the row.
  labelledSensorButton: { flexGrow: 100, flexBasis: 0 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    minHeight: 42,
    borderRadius: 21,
    paddingHorizontal: 10,
  },
});
