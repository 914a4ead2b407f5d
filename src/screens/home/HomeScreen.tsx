import Bike from 'lucide-react-native/icons/bike';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useServices } from '../../hooks/useServices';
import { useStartRide } from '../../hooks/useStartRide';
import { useToday } from '../../hooks/useToday';
import { GoalCard } from './GoalCard';
import { ProgramCard } from './ProgramCard';
import { SensorChip } from './SensorChip';
import { SensorNotice } from './SensorNotice';

export function HomeScreen(): ReactNode {
  const { dateFormatter } = useServices();
  const today = useToday();
  const startRide = useStartRide();
  return (
    <Screen
      kind="tab"
      overline={dateFormatter.formatShortWeekdayDate(today)}
      title="Today"
      titleAction={<SensorChip />}
      footer={<Button label="Start ride" icon={Bike} size="large" onPress={startRide} />}
    >
      <SensorNotice />
      <GoalCard />
      <ProgramCard />
    </Screen>
  );
}
