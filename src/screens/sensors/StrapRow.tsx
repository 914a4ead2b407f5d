import Bluetooth from 'lucide-react-native/icons/bluetooth';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import type { SignalLevel } from '../../domain/nearbyStrap';
import { useColors } from '../../theme/colors';

const BAR_HEIGHTS = [8, 13, 18, 23];
const SIGNAL_DISPLAYS: Record<SignalLevel, { label: string; barCount: number }> = {
  strong: { label: 'Strong signal', barCount: 4 },
  good: { label: 'Good signal', barCount: 3 },
  fair: { label: 'Fair signal', barCount: 2 },
  weak: { label: 'Weak signal', barCount: 1 },
  lost: { label: 'Out of range', barCount: 0 },
  unknown: { label: 'Ready to connect', barCount: 0 },
};

interface StrapRowProps {
  name: string;
  signalLevel: SignalLevel;
  pairingStatus: 'connecting' | 'failed' | null;
  onPress: () => void;
}

function SignalBars({ barCount }: { barCount: number }): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.bars}>
      {BAR_HEIGHTS.map((height, barIndex) => {
        const backgroundColor = barIndex < barCount ? colors.accent : colors.border;
        return <View key={height} style={[styles.bar, { height, backgroundColor }]} />;
      })}
    </View>
  );
}

export function StrapRow({ name, signalLevel, pairingStatus, onPress }: StrapRowProps): ReactNode {
  const colors = useColors();
  const { label, barCount } = SIGNAL_DISPLAYS[signalLevel];
  const detailsByStatus = {
    idle: {
      subtitle: label,
      trailing: signalLevel === 'unknown' ? null : <SignalBars barCount={barCount} />,
    },
    connecting: { subtitle: 'Connecting…', isBusy: true },
    failed: {
      subtitle: 'Couldn’t connect',
      trailing: <RotateCw color={colors.warning} size={24} />,
    },
  };
  return (
    <ListRow
      leading={
        <IconBadge icon={Bluetooth} tone={pairingStatus === 'failed' ? 'warning' : 'accent'} />
      }
      title={name}
      onPress={onPress}
      {...detailsByStatus[pairingStatus ?? 'idle']}
    />
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  bar: { width: 5, borderRadius: 2.5 },
});
