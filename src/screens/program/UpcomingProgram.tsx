import Bike from 'lucide-react-native/icons/bike';
import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { getProgramTitle } from '../../domain/program/messages';
import type { ProgramProgress } from '../../domain/program/progress';
import { resetProgram } from '../../domain/program/schedule';
import { useServices } from '../../hooks/useServices';
import { ProgramOverview } from './ProgramOverview';
import { SaveProgramButton } from './SaveProgramButton';

export function UpcomingProgram({ progress }: { progress: ProgramProgress }): ReactNode {
  const { dateFormatter } = useServices();
  return (
    <Screen
      title={getProgramTitle(progress)}
      subtitle={`Week 1 begins on ${dateFormatter.formatWeekdayDate(progress.range.startDate)}.`}
      footer={
        <SaveProgramButton label="Start today instead" changes={resetProgram(progress.today)} />
      }
    >
      <Notice
        icon={Bike}
        message="Until then, try an easy ride to get to know the colors and the voice."
      />
      <ProgramOverview progress={progress} />
    </Screen>
  );
}
