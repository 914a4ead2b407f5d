import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { DateFormatter } from '../../domain/dateFormatter';
import { getProgramTitle } from '../../domain/program/messages';
import { PROGRAM_WEEK_COUNT, WEEK_PLANS } from '../../domain/program/plan';
import { findResumeWeekNumber, type ProgramProgress } from '../../domain/program/progress';
import { useProgramProgress } from '../../hooks/useProgramProgress';
import { useServices } from '../../hooks/useServices';
import { useColors } from '../../theme/colors';

function describeProgram(progress: ProgramProgress | null, dateFormatter: DateFormatter): string {
  if (!progress) return 'Build up gently, week by week';
  if (progress.phase === 'upcoming') {
    return `Your program begins on ${dateFormatter.formatShortDate(progress.range.startDate)}`;
  }

  const resumeWeekNumber = findResumeWeekNumber(progress);
  if (progress.phase === 'complete') {
    return resumeWeekNumber === null
      ? 'See what your weeks added up to'
      : `You can still pick up at week ${resumeWeekNumber}`;
  }

  const week = progress.currentWeek;
  if (resumeWeekNumber !== null && week.rides.length === 0) {
    return `Been away? Pick up at week ${resumeWeekNumber}`;
  }
  const dates = dateFormatter.formatDateRange(week);
  return `${week.rides.length} of ${week.plan.rideCount} rides · ${dates}`;
}

/** The current week counts as a fraction. */
function countFinishedWeeks(progress: ProgramProgress | null): number {
  if (progress?.phase === 'complete') return PROGRAM_WEEK_COUNT;
  if (progress?.phase !== 'active') return 0;
  return progress.currentWeek.plan.weekNumber - 1 + progress.currentWeek.completion;
}

export function ProgramCard(): ReactNode {
  const colors = useColors();
  const { dateFormatter } = useServices();
  const progress = useProgramProgress();
  const title = getProgramTitle(progress);
  const detail = describeProgram(progress, dateFormatter);
  const finishedWeekCount = countFinishedWeeks(progress);

  return (
    <Touchable
      aria-label={`${title}, ${detail}`}
      accessibilityHint="Opens the program"
      onPress={() => router.navigate('/program')}
    >
      <Card style={styles.card}>
        <View style={styles.header}>
          <View style={styles.labels}>
            <Text variant="heading">{title}</Text>
            <Text variant="secondary" color="textSecondary">
              {detail}
            </Text>
          </View>
          <ChevronRight color={colors.textSecondary} size={22} />
        </View>
        <View style={styles.segments}>
          {WEEK_PLANS.map((plan, weekIndex) => (
            <View key={plan.weekNumber} style={styles.segment}>
              <ProgressBar progress={finishedWeekCount - weekIndex} height={8} />
            </View>
          ))}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingTop: 14 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  labels: { flex: 1 },
  segments: { flexDirection: 'row', gap: 4 },
  segment: { flex: 1 },
});
