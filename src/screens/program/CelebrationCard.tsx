import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Confetti } from '../../components/Confetti';
import { AnimatedProgressRing } from '../../components/ProgressRing';
import { StatRow } from '../../components/StatRow';
import { Text } from '../../components/Text';
import { formatCount, formatDistance } from '../../domain/format';
import type { ProgramTotals } from '../../domain/program/progress';
import { useProfile } from '../../hooks/useProfile';
import { useColors } from '../../theme/colors';

const RING_SIZE = 112;

export function CelebrationCard({ totals }: { totals: ProgramTotals }): ReactNode {
  const colors = useColors();
  const { units } = useProfile();
  return (
    <Card>
      <View style={styles.headline}>
        <View style={styles.ring}>
          <AnimatedProgressRing progress={1} size={RING_SIZE} strokeWidth={11}>
            <Trophy color={colors.accent} size={48} />
            <Confetti radius={RING_SIZE / 2 + 14} />
          </AnimatedProgressRing>
        </View>
        <Text variant="numberLarge">{formatCount(totals.rideCount, 'ride')}</Text>
        <Text variant="bodyBold" align="center">
          It all added up. Well done!
        </Text>
      </View>
      <View style={[styles.totals, { borderColor: colors.border }]}>
        <StatRow
          stats={[
            { label: 'In your zone', value: String(totals.inTargetMin), unit: 'min' },
            { label: 'Ride time', value: (totals.movingSec / 3600).toFixed(1), unit: 'h' },
            { label: 'Distance', value: formatDistance(totals.distanceM, units), unit: units },
          ]}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center' },
  ring: { marginVertical: 22 },
  totals: { borderTopWidth: 1, paddingTop: 12 },
});
