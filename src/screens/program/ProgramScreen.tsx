import type { ReactNode } from 'react';
import { useProgramProgress } from '../../hooks/useProgramProgress';
import { ActiveProgram } from './ActiveProgram';
import { CompletedProgram } from './CompletedProgram';
import { ProgramIntroduction } from './ProgramIntroduction';
import { UpcomingProgram } from './UpcomingProgram';

export function ProgramScreen(): ReactNode {
  const progress = useProgramProgress();
  if (!progress) return <ProgramIntroduction />;
  switch (progress.phase) {
    case 'upcoming':
      return <UpcomingProgram progress={progress} />;
    case 'active':
      // The key scrolls back to the top after a restart or a repeat.
      return (
        <ActiveProgram
          key={progress.range.endDate}
          progress={progress}
          week={progress.currentWeek}
        />
      );
    case 'complete':
      return <CompletedProgram progress={progress} />;
  }
}
