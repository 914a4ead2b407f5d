import floor from 'lodash/floor';
import Bike from 'lucide-react-native/icons/bike';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Confetti } from '../../components/Confetti';
import { AnimatedProgressRing } from '../../components/ProgressRing';
import { Text } from '../../components/Text';
import { formatDuration } from '../../domain/format';
import type { Ride } from '../../domain/ride';
import { useToday } from '../../hooks/useToday';
import { useColors } from '../../theme/colors';

const RING_SIZE = 84;

export function GoalResultCard({
  ride,
  goalProgress,
}: {
  ride: Ride;
  goalProgress: number;
}): ReactNode {
  const colors = useColors();
  const isGoalMet = goalProgress >= 1;
  const Icon = isGoalMet ? Check : Bike;
  const duration = formatDuration(ride.secInTarget);
  // Rounds down, so that 100% means the goal is met.
  const goalPercent = Math.round(floor(goalProgress, 2) * 100);
  const day = ride.localDate === useToday() ? 'today’s' : 'that day’s';
  return (
    <Card style={styles.card}>
      <View style={isGoalMet && styles.celebratedRing}>
        <AnimatedProgressRing progress={goalProgress} size={RING_SIZE} strokeWidth={12}>
          <Icon color={colors.accent} size={38} strokeWidth={isGoalMet ? 3 : 2} />
          {isGoalMet && <Confetti radius={RING_SIZE / 2 + 9} />}
        </AnimatedProgressRing>
      </View>
      <View style={styles.figures}>
        <View accessible role="group" aria-label={`${duration} in your zone`}>
          <Text
            variant={ride.secInTarget < 3600 ? 'numberLarge' : 'numberRide'}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.duration}
          >
            {duration}
          </Text>
          <Text variant="bodyBold">in your zone</Text>
        </View>
        <Text variant="secondary" color="textSecondary">
          {goalPercent}% of {day} {ride.dailyGoalMin} minutes
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 14 },
  celebratedRing: { marginVertical: 8, marginLeft: 4, marginRight: 10 },
  figures: { flexGrow: 1, flexBasis: 128 },
  duration: { marginVertical: -4 },
});
