import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import type { LocalDate } from '../../domain/localDate';
import { describeCurrentWeek, describePlan } from '../../domain/program/messages';
import type { ProgramWeek } from '../../domain/program/progress';
import { RideDays } from './RideDays';

interface PlanFigureProps {
  label: string;
  actual: number;
  suggested: number;
}

function PlanFigure({ label, actual, suggested }: PlanFigureProps): ReactNode {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}, ${actual} of ${suggested}`}
      style={styles.figure}
    >
      <Text variant="secondary" color="textSecondary">
        {label}
      </Text>
      <View style={styles.value}>
        <Text variant="numberLarge">{actual}</Text>
        <Text color="textSecondary">of {suggested}</Text>
      </View>
      <ProgressBar progress={actual / suggested} />
    </View>
  );
}

export function CurrentWeekCard({
  week,
  today,
}: {
  week: ProgramWeek;
  today: LocalDate;
}): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.figures}>
        <PlanFigure label="Rides" actual={week.rides.length} suggested={week.plan.rideCount} />
        <PlanFigure
          label="Minutes in zone"
          actual={week.inTargetMin}
          suggested={week.plan.weeklyMin}
        />
      </View>
      <View>
        <Text variant="bodyBold">{describeCurrentWeek(week, today)}</Text>
        <Text variant="secondary" color="textSecondary">
          Suggested plan: {describePlan(week.plan)}
        </Text>
      </View>
      <RideDays week={week} today={today} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: 18 },
  figure: { flexGrow: 1, minWidth: '46%' },
  value: { flexDirection: 'row', alignItems: 'baseline', gap: 6, marginBottom: 2 },
});
