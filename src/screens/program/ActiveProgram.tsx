import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Pill from 'lucide-react-native/icons/pill';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Hint } from '../../components/Hint';
import { Notice } from '../../components/Notice';
import { getWeekAdvice } from '../../domain/program/messages';
import {
  findResumeWeekNumber,
  type ProgramProgress,
  type ProgramWeek,
} from '../../domain/program/progress';
import { CurrentWeekCard } from './CurrentWeekCard';
import { DailyGoalControl } from './DailyGoalControl';
import { RepeatCurrentWeekCard } from './RepeatCurrentWeekCard';
import { StartedProgramLayout } from './StartedProgramLayout';

interface ActiveProgramProps {
  progress: ProgramProgress;
  week: ProgramWeek;
}

export function ActiveProgram({ progress, week }: ActiveProgramProps): ReactNode {
  const isAfterBreak = findResumeWeekNumber(progress) !== null;
  const advice = getWeekAdvice(week.plan, progress.canPromptForEffort && !isAfterBreak);
  return (
    <StartedProgramLayout
      progress={progress}
      dates={week}
      footer={<DailyGoalControl suggestedMin={week.plan.perRideMin} />}
    >
      <CurrentWeekCard week={week} today={progress.today} />
      {!progress.canPromptForEffort && (
        <Hint icon={Pill}>
          Medication can keep your heart rate under your zone, so your rides alone complete a week.
          Ask your doctor which range suits you.
        </Hint>
      )}
      <RepeatCurrentWeekCard progress={progress} week={week} />
      <Notice icon={Lightbulb} message={advice} />
      {isAfterBreak && (
        <Card>
          <DailyGoalControl suggestedMin={week.plan.perRideMin} variant="tonal" size="small" />
        </Card>
      )}
    </StartedProgramLayout>
  );
}
