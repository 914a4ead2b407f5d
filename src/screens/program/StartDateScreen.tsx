import { useState, type ReactNode } from 'react';
import { DateField } from '../../components/DateField';
import { navigateBack } from '../../components/NavigationBar';
import { Screen } from '../../components/Screen';
import { getStartDateRange, resetProgram } from '../../domain/program/schedule';
import { useProfile } from '../../hooks/useProfile';
import { useProgramPreview } from '../../hooks/useProgramProgress';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { SaveProgramButton } from './SaveProgramButton';
import { Timeline } from './Timeline';

export function StartDateScreen(): ReactNode {
  const { dateFormatter } = useServices();
  const { programStart } = useProfile();
  const today = useToday();
  // State, so that saving does not change the title while the screen slides out.
  const [isRestart] = useState(programStart !== null && programStart <= today);
  const [startDate, setStartDate] = useState(isRestart ? today : (programStart ?? today));
  const preview = useProgramPreview(startDate);
  const allowedRange = getStartDateRange(today);

  return (
    <Screen
      title={isRestart ? 'Start over' : 'When to start'}
      subtitle={
        isRestart
          ? 'The plan begins again at week 1. All your rides stay in History.'
          : 'Any day works. Each week of the program begins on that weekday.'
      }
      footer={
        <SaveProgramButton
          label={
            startDate === today
              ? 'Start today'
              : `Start on ${dateFormatter.formatShortDate(startDate)}`
          }
          changes={resetProgram(startDate)}
          onSaved={navigateBack}
        />
      }
    >
      <DateField
        label="Start date"
        value={startDate}
        valueText={dateFormatter.formatWeekdayDate(startDate)}
        minDate={allowedRange.startDate}
        maxDate={allowedRange.endDate}
        onSelect={setStartDate}
      />
      <Timeline progress={preview} />
    </Screen>
  );
}
