import { router } from 'expo-router';
import Bike from 'lucide-react-native/icons/bike';
import Coffee from 'lucide-react-native/icons/coffee';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { getProgramTitle } from '../../domain/program/messages';
import { resetProgram } from '../../domain/program/schedule';
import { useToday } from '../../hooks/useToday';
import { PlanChart } from './PlanChart';
import { PlanDisclaimer } from './PlanDisclaimer';
import { SaveProgramButton } from './SaveProgramButton';

export function ProgramIntroduction(): ReactNode {
  const today = useToday();
  return (
    <Screen
      title={getProgramTitle(null)}
      subtitle="A suggested plan: from three 10-minute rides a week to five 30-minute rides."
      footer={<SaveProgramButton label="Start today" changes={resetProgram(today)} />}
    >
      <PlanChart progress={null} />
      <ListGroup>
        <ListRow icon={Bike} title="Ride on the days that suit you" />
        <ListRow icon={Lightbulb} title="Get one e-bike tip a week" />
        <ListRow icon={Coffee} title="Rest or repeat a week any time" />
      </ListGroup>
      <PlanDisclaimer />
      <Button
        label="Choose a start date"
        variant="text"
        onPress={() => router.navigate('/program-start')}
      />
    </Screen>
  );
}
