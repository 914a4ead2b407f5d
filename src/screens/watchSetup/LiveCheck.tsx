import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useColors } from '../../theme/colors';

interface LiveCheckProps {
  bpm: number | null;
  isLaunching: boolean;
}

export function LiveCheck({ bpm, isLaunching }: LiveCheckProps): ReactNode {
  const colors = useColors();
  const waitingMessage = isLaunching ? 'Now look at your watch' : 'Waiting for your heart rate';
  useAnnouncement(bpm === null ? waitingMessage : 'Receiving your heart rate');
  if (bpm === null) {
    return (
      <Card style={[styles.waiting, { backgroundColor: colors.accentSurface }]}>
        <Spinner />
        <Text variant="bodyStrong" color="accent">
          {waitingMessage}
        </Text>
      </Card>
    );
  }
  return (
    <Card style={[styles.receiving, { backgroundColor: colors.accent }]}>
      <Heart color={colors.onAccent} fill={colors.onAccent} size={56} />
      <Text variant="title" color="onAccent" align="center" style={styles.reading}>
        Receiving {bpm}&nbsp;bpm
      </Text>
      <Text color="onAccent" align="center">
        You’re all set. From now on, your watch starts with each ride.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  waiting: { flexDirection: 'row', alignItems: 'center', paddingVertical: 14 },
  receiving: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8 },
  reading: { fontVariant: ['tabular-nums'] },
});
