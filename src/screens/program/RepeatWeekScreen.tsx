import { Redirect } from 'expo-router';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useState, type ReactNode } from 'react';
import { ChoiceRow } from '../../components/ChoiceRow';
import { Hint } from '../../components/Hint';
import { ListGroup } from '../../components/ListGroup';
import { navigateBack } from '../../components/NavigationBar';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { describePlan } from '../../domain/program/messages';
import { listRepeatOptions } from '../../domain/program/repeat';
import { useProgramProgress } from '../../hooks/useProgramProgress';
import { useServices } from '../../hooks/useServices';
import { SaveProgramButton } from './SaveProgramButton';

export function RepeatWeekScreen(): ReactNode {
  const { formatShortDate } = useServices().dateFormatter;
  const progress = useProgramProgress();
  // State, so that saving does not change the options while the screen slides out.
  const [options] = useState(() => (progress ? listRepeatOptions(progress) : []));
  const [selection, setSelection] = useState(options[0]);
  if (!selection) return <Redirect href="/program" />;
  const { weekNumber } = selection.plan;

  return (
    <Screen
      title="Repeat a week"
      subtitle="Been ill, away or just busy? Choose the week to take again. Every ride so far still counts."
      footer={
        <>
          <Text variant="secondary" color="textSecondary" align="center">
            You’ll be on week {weekNumber} until {formatShortDate(selection.weekEndDate)}, and
            finish the program on {formatShortDate(selection.programEndDate)}.
          </Text>
          <SaveProgramButton
            label={`Repeat week ${weekNumber}`}
            changes={{ repeatedWeeks: selection.repeatedWeeks }}
            onSaved={navigateBack}
          />
        </>
      }
    >
      <ListGroup title="Carry on from" role="radiogroup">
        {options.map((option) => (
          <ChoiceRow
            key={option.plan.weekNumber}
            title={`Week ${option.plan.weekNumber}${option.isResumeWeek ? ' · Where you left off' : ''}`}
            subtitle={describePlan(option.plan)}
            isSelected={option === selection}
            onSelect={() => setSelection(option)}
          />
        ))}
      </ListGroup>
      <Hint icon={Stethoscope}>
        After an illness, wait until you feel well, and ask your doctor if you’re unsure.
      </Hint>
    </Screen>
  );
}
