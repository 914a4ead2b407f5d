import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { addLocalDays } from '../../domain/localDate';
import {
  findResumeWeekNumber,
  isBehindPlan,
  type ProgramProgress,
  type ProgramWeek,
} from '../../domain/program/progress';
import { calculateRepeatedWeeks, omitCurrentWeek } from '../../domain/program/repeat';
import { useServices } from '../../hooks/useServices';
import { SaveProgramButton } from './SaveProgramButton';

interface RepeatCurrentWeekCardProps {
  progress: ProgramProgress;
  week: ProgramWeek;
}

/** Offers the repeat to a rider who is behind, and a way to cancel it until the week ends. */
export function RepeatCurrentWeekCard({ progress, week }: RepeatCurrentWeekCardProps): ReactNode {
  const { dateFormatter } = useServices();
  const { enrollment, today } = progress;
  const { weekNumber } = week.plan;
  const nextStartDate = dateFormatter.formatWeekdayDate(addLocalDays(week.endDate, 1));

  if (week.isRepeated) {
    return (
      <Card>
        <Text>
          Week {weekNumber} starts again on {nextStartDate}. Rides until then still count.
        </Text>
        <SaveProgramButton
          label="Don’t repeat"
          variant="secondary"
          size="small"
          changes={{ repeatedWeeks: omitCurrentWeek(enrollment.repeatedWeeks, today) }}
        />
      </Card>
    );
  }
  if (!isBehindPlan(week, today) || findResumeWeekNumber(progress) !== null) return null;
  return (
    <Card>
      <Text>
        On {nextStartDate} you can move on, or take week {weekNumber} again.
      </Text>
      <SaveProgramButton
        label={`Repeat week ${weekNumber}`}
        variant="tonal"
        size="small"
        changes={{ repeatedWeeks: calculateRepeatedWeeks(progress, week) }}
      />
    </Card>
  );
}
