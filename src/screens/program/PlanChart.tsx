import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { PROGRAM_WEEK_COUNT, WEEK_PLANS } from '../../domain/program/plan';
import type { ProgramProgress } from '../../domain/program/progress';
import { useColors } from '../../theme/colors';

const HEIGHT_PER_MIN = 0.6;
const FIRST_WEEK_MIN = WEEK_PLANS.at(0)?.weeklyMin;
const LAST_WEEK_MIN = WEEK_PLANS.at(-1)?.weeklyMin;

/** Of a repeated week, the attempt that is under way or else the final one. */
function getInTargetMin(progress: ProgramProgress | null, weekNumber: number): number {
  const week = progress?.weeks.find(
    ({ plan, isRepeated, endDate }) =>
      plan.weekNumber === weekNumber && (!isRepeated || endDate >= progress.today),
  );
  return week?.inTargetMin ?? 0;
}

/** Each bar is as high as a week's suggested minutes, and fills with the minutes ridden. */
export function PlanChart({ progress }: { progress: ProgramProgress | null }): ReactNode {
  const colors = useColors();
  const currentPlan = progress?.phase === 'active' ? progress.currentWeek.plan : null;
  return (
    <Card
      accessible
      role="img"
      aria-label={`The suggested minutes in your zone rise from ${FIRST_WEEK_MIN} in week 1 to ${LAST_WEEK_MIN} in week ${PROGRAM_WEEK_COUNT}`}
    >
      <Text variant="bodyBold">Weekly minutes in your zone</Text>
      <View style={styles.bars}>
        {WEEK_PLANS.map((plan) => (
          <View key={plan.weekNumber} style={styles.column}>
            <View
              style={[
                styles.bar,
                {
                  height: plan.weeklyMin * HEIGHT_PER_MIN,
                  backgroundColor: colors.accentSurface,
                  borderColor: colors.progress,
                },
              ]}
            >
              <View
                style={{
                  height: getInTargetMin(progress, plan.weekNumber) * HEIGHT_PER_MIN,
                  maxHeight: '100%',
                  backgroundColor: colors.progress,
                }}
              />
            </View>
            {plan === currentPlan && (
              <View style={[styles.currentMarker, { backgroundColor: colors.accent }]} />
            )}
          </View>
        ))}
      </View>
      <View style={styles.labels}>
        <Text variant="chartLabel" color="textSecondary">
          Week 1 · {FIRST_WEEK_MIN}&nbsp;min
        </Text>
        <Text variant="chartLabel" color="textSecondary" align="right">
          Week {PROGRAM_WEEK_COUNT} · {LAST_WEEK_MIN}&nbsp;min
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 5 },
  column: { flex: 1, alignItems: 'center' },
  bar: {
    alignSelf: 'stretch',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: 6,
    borderWidth: 1,
  },
  currentMarker: { position: 'absolute', bottom: -10, width: 6, height: 6, borderRadius: 3 },
  labels: { flexDirection: 'row', justifyContent: 'space-between', gap: 12 },
});
