import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { formatDuration } from '../../domain/format';
import type { HrReadout } from '../../domain/hrChart';

const GAP_LABELS = { paused: 'Paused', noSignal: 'No signal' };

interface HeartRateReadoutProps {
  readout: HrReadout;
  onClose: () => void;
}

/** Fills its parent. */
export function HeartRateReadout({ readout, onClose }: HeartRateReadoutProps): ReactNode {
  return (
    <View style={[StyleSheet.absoluteFill, styles.readout]}>
      <View style={styles.values}>
        <Text variant="secondary" color="textSecondary">
          After {formatDuration(readout.t)}
        </Text>
        <Text variant="numberMedium">
          {readout.kind === 'sample' ? `${readout.bpm} bpm` : GAP_LABELS[readout.kind]}
        </Text>
      </View>
      <IconButton icon={X} label="Show ride totals" variant="tonal" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { flexDirection: 'row', alignItems: 'center' },
  values: { flex: 1 },
});
