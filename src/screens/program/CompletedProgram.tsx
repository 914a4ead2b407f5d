import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import FileText from 'lucide-react-native/icons/file-text';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { describeRoutine } from '../../domain/program/messages';
import { calculateProgramTotals, type ProgramProgress } from '../../domain/program/progress';
import { CelebrationCard } from './CelebrationCard';
import { StartedProgramLayout } from './StartedProgramLayout';

export function CompletedProgram({ progress }: { progress: ProgramProgress }): ReactNode {
  const totals = calculateProgramTotals(progress);
  return (
    <StartedProgramLayout
      progress={progress}
      dates={progress.range}
      footer={
        <Button label="See my report" icon={FileText} onPress={() => router.navigate('/report')} />
      }
    >
      {totals.rideCount > 0 && (
        <>
          <CelebrationCard totals={totals} />
          <ListGroup title="How to keep going">
            <ListRow
              icon={CalendarCheck}
              title="Keep your rhythm"
              subtitle={describeRoutine(progress)}
            />
            <ListRow
              icon={Route}
              title="Keep it fresh"
              subtitle="Try a new route, invite a friend, or run an errand by bike."
            />
          </ListGroup>
        </>
      )}
    </StartedProgramLayout>
  );
}
