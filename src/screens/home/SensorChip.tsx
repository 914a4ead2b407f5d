import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import HeartOff from 'lucide-react-native/icons/heart-off';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useSensorConnection, type SensorConnectionState } from '../../hooks/useSensorConnection';
import { useColors } from '../../theme/colors';

function describeConnection({ sensor, status, bpm }: SensorConnectionState): {
  Icon: LucideIcon;
  detail: string;
} {
  if (!sensor) return { Icon: Bluetooth, detail: 'Tap to connect' };
  if (bpm !== null) return { Icon: HeartPulse, detail: `${bpm} bpm` };
  // The watch sends nothing until a ride starts its workout.
  if (sensor.kind === 'watch') return { Icon: Watch, detail: 'Starts with ride' };
  if (status === 'connected') return { Icon: HeartPulse, detail: 'Connected' };
  if (status === 'notFound') return { Icon: HeartOff, detail: 'Not found' };
  return { Icon: BluetoothSearching, detail: 'Connecting…' };
}

export function SensorChip(): ReactNode {
  const colors = useColors();
  const connection = useSensorConnection();
  const { Icon, detail } = describeConnection(connection);
  const name = connection.sensor?.name ?? 'No sensor';
  const tone = connection.status === 'notFound' ? 'warning' : 'accent';
  return (
    <Touchable
      aria-label={`${name}, ${detail}`}
      accessibilityHint="Opens Sensors"
      onPress={() => router.navigate('/sensors')}
      style={[styles.chip, { backgroundColor: colors[`${tone}Surface`] }]}
    >
      <Icon color={colors[tone]} size={24} />
      <View style={styles.labels}>
        <Text variant="secondaryBold" color={tone}>
          {name}
        </Text>
        <Text variant="secondary" color={tone} style={styles.detail}>
          {detail}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    maxWidth: '100%',
    borderRadius: 27,
    paddingLeft: 14,
    paddingRight: 18,
    paddingVertical: 6,
  },
  labels: { flexShrink: 1 },
  detail: { marginTop: -2, fontVariant: ['tabular-nums'] },
});
