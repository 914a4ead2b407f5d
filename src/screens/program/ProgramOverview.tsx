import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileText from 'lucide-react-native/icons/file-text';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import type { ProgramProgress } from '../../domain/program/progress';
import { listRepeatableWeeks } from '../../domain/program/repeat';
import { LeaveProgramRow } from './LeaveProgramRow';
import { PlanChart } from './PlanChart';
import { PlanDisclaimer } from './PlanDisclaimer';
import { Timeline } from './Timeline';

/** The part of the screen that every phase of a program shares. */
export function ProgramOverview({ progress }: { progress: ProgramProgress }): ReactNode {
  return (
    <>
      <PlanChart progress={progress} />
      <ListGroup>
        {listRepeatableWeeks(progress).length > 0 && (
          <ListRow
            icon={Repeat}
            title="Repeat a week"
            onPress={() => router.navigate('/program-repeat')}
          />
        )}
        <ListRow
          icon={CalendarDays}
          title={progress.phase === 'upcoming' ? 'Change the start date' : 'Start over'}
          onPress={() => router.navigate('/program-start')}
        />
        <ListRow
          icon={FileText}
          title="Progress report"
          onPress={() => router.navigate('/report')}
        />
      </ListGroup>
      <Timeline progress={progress} />
      <ListGroup>
        <LeaveProgramRow />
      </ListGroup>
      <PlanDisclaimer />
    </>
  );
}
