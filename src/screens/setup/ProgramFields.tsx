import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { DateField } from '../../components/DateField';
import { ListGroup } from '../../components/ListGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { getStartDateRange } from '../../domain/program/schedule';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { useSetupDraft } from './SetupDraft';

export function ProgramFields(): ReactNode {
  const { dateFormatter } = useServices();
  const today = useToday();
  const { draft, updateDraft } = useSetupDraft();
  const { programStart } = draft;
  const allowedRange = getStartDateRange(today);
  return (
    <>
      <ListGroup>
        <SwitchRow
          icon={CalendarDays}
          title="12-week program"
          subtitle="Optional. A suggested plan that builds up gently."
          isOn={programStart !== null}
          onChange={(isOn) => updateDraft({ programStart: isOn ? today : null })}
        />
      </ListGroup>
      {programStart !== null && (
        <DateField
          label="Start date"
          value={programStart}
          minDate={allowedRange.startDate}
          maxDate={allowedRange.endDate}
          valueText={programStart === today ? 'Today' : dateFormatter.formatFullDate(programStart)}
          onSelect={(date) => updateDraft({ programStart: date })}
        />
      )}
    </>
  );
}
