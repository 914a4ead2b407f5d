import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Pill from 'lucide-react-native/icons/pill';
import type { ReactNode } from 'react';
import { Hint } from '../../components/Hint';
import { Notice } from '../../components/Notice';
import { getWeekAdvice } from '../../domain/program/messages';
import type { ProgramProgress, ProgramWeek } from '../../domain/program/progress';
import { CurrentWeekCard } from './CurrentWeekCard';
import { DailyGoalFooter } from './DailyGoalFooter';
import { RepeatCurrentWeekCard } from './RepeatCurrentWeekCard';
import { StartedProgramLayout } from './StartedProgramLayout';

interface ActiveProgramProps {
  progress: ProgramProgress;
  week: ProgramWeek;
}

export function ActiveProgram({ progress, week }: ActiveProgramProps): ReactNode {
  return (
    <StartedProgramLayout
      progress={progress}
      dates={week}
      footer={<DailyGoalFooter suggestedMin={week.plan.perRideMin} />}
    >
      <CurrentWeekCard week={week} today={progress.today} />
      {!progress.canPromptForEffort && (
        <Hint icon={Pill}>
          Medication can keep your heart rate under your zone, so your rides alone complete a week.
          Ask your doctor which range suits you.
        </Hint>
      )}
      <RepeatCurrentWeekCard progress={progress} week={week} />
      <Notice icon={Lightbulb} message={getWeekAdvice(week.plan, progress.canPromptForEffort)} />
    </StartedProgramLayout>
  );
}
