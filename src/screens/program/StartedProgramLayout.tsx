import { router } from 'expo-router';
import Sun from 'lucide-react-native/icons/sun';
import type { PropsWithChildren, ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import type { DateRange } from '../../domain/localDate';
import { getProgramTitle } from '../../domain/program/messages';
import { findResumeWeekNumber, type ProgramProgress } from '../../domain/program/progress';
import { useServices } from '../../hooks/useServices';
import { ProgramOverview } from './ProgramOverview';

interface StartedProgramLayoutProps extends PropsWithChildren {
  progress: ProgramProgress;
  dates: DateRange;
  /** After a break, the offer to resume replaces it. */
  footer: ReactNode;
}

export function StartedProgramLayout({
  progress,
  dates,
  footer,
  children,
}: StartedProgramLayoutProps): ReactNode {
  const { dateFormatter } = useServices();
  const resumeWeekNumber = findResumeWeekNumber(progress);
  const isAfterBreak = resumeWeekNumber !== null;
  const resumeButton = (
    <Button
      label={`Pick up at week ${resumeWeekNumber}`}
      onPress={() => router.navigate('/program-repeat')}
    />
  );
  return (
    <Screen
      overline={dateFormatter.formatDateRange(dates)}
      title={getProgramTitle(progress)}
      footer={isAfterBreak ? resumeButton : footer}
    >
      {isAfterBreak && (
        <Notice
          icon={Sun}
          message="Been away? After a break, it’s gentler to pick up where you left off."
        />
      )}
      {children}
      <ProgramOverview progress={progress} />
    </Screen>
  );
}
