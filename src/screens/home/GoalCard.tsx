import clamp from 'lodash/clamp';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Card } from '../../components/Card';
import { Confetti } from '../../components/Confetti';
import { AnimatedProgressRing } from '../../components/ProgressRing';
import { Text } from '../../components/Text';
import type { DailyTotal } from '../../domain/dailyTotal';
import { formatBpmRange, formatCount, toWholeMinutes } from '../../domain/format';
import { getProfileTargetBand } from '../../domain/profile';
import { ZONE_NAMES } from '../../domain/zones';
import { useDailyTotal } from '../../hooks/useDailyTotal';
import { useProfile } from '../../hooks/useProfile';
import { useToday } from '../../hooks/useToday';
import { WeekRings } from './WeekRings';

/** The height of everything on Home but the ring. */
const SURROUNDING_HEIGHT = 640;
/** The ring shrinks by this much to fit the confetti around it. */
const CONFETTI_SPACE = 28;

function describeProgress({ met, goalSec, secInTarget }: DailyTotal): string {
  if (met) return 'Goal reached. Well done!';
  const remainingMin = Math.ceil((goalSec - secInTarget) / 60);
  return secInTarget === 0
    ? `Today’s goal: ${remainingMin} minutes in your zone`
    : `${formatCount(remainingMin, 'more minute')} in your zone`;
}

export function GoalCard(): ReactNode {
  const profile = useProfile();
  const today = useToday();
  const total = useDailyTotal(today);
  const freeHeight = useSafeAreaFrame().height - SURROUNDING_HEIGHT;
  const ringSize = clamp(total.met ? freeHeight - CONFETTI_SPACE : freeHeight, 176, 260);
  const targetBand = getProfileTargetBand(profile, today);
  const minutesInTarget = toWholeMinutes(total.secInTarget);

  return (
    <Card style={styles.card}>
      <View style={styles.goal}>
        <View
          accessible
          role="group"
          aria-label={`${minutesInTarget} of ${profile.dailyGoalMin} minutes in your zone today`}
          style={[styles.ring, total.met && styles.celebratedRing]}
        >
          <AnimatedProgressRing
            progress={total.secInTarget / total.goalSec}
            size={ringSize}
            strokeWidth={ringSize / 10}
          >
            <Text variant="numberHero" style={styles.minutes}>
              {minutesInTarget}
            </Text>
            <Text variant="secondary" color="textSecondary">
              of {profile.dailyGoalMin} min
            </Text>
            {total.met && <Confetti radius={ringSize / 2 + 12} />}
          </AnimatedProgressRing>
        </View>
        <Text variant="bodyBold" align="center">
          {describeProgress(total)}
        </Text>
        <Text color="textSecondary" align="center">
          Zone {targetBand.zone} · {ZONE_NAMES[targetBand.zone]} · {formatBpmRange(targetBand)} bpm
        </Text>
      </View>
      <WeekRings />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  goal: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  ring: { marginBottom: 12 },
  celebratedRing: { marginTop: 14, marginBottom: 26 },
  minutes: { marginVertical: -10, flexShrink: 0 },
});
