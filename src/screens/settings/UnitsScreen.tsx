import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { SaveFailureNotice } from '../../components/SaveFailureNotice';
import { Screen } from '../../components/Screen';
import { StatRow } from '../../components/StatRow';
import { formatDistance, formatSpeed, SPEED_UNITS } from '../../domain/format';
import type { Units } from '../../domain/profile';
import { ChoiceGroup, type Choice } from './ChoiceGroup';
import { UNIT_LABELS } from './settingLabels';
import { useProfileUpdate } from './useProfileUpdate';

const EXAMPLE_DISTANCE_M = 15_000;
const EXAMPLE_SPEED_MPS = 5;

const UNIT_CHOICES: Choice<Units>[] = [
  { value: 'km', title: UNIT_LABELS.km },
  { value: 'mi', title: UNIT_LABELS.mi },
];

export function UnitsScreen(): ReactNode {
  const { profile, updateProfile, hasFailed } = useProfileUpdate();
  return (
    <Screen title="Units" footer={hasFailed && <SaveFailureNotice />}>
      <ChoiceGroup
        title="Distance and speed"
        choices={UNIT_CHOICES}
        selectedValue={profile.units}
        onSelect={(units) => updateProfile({ units })}
        footnote="Applies to your past rides too."
      />
      <ExampleCard units={profile.units} />
    </Screen>
  );
}

function ExampleCard({ units }: { units: Units }): ReactNode {
  const stats = [
    { label: 'Distance', value: formatDistance(EXAMPLE_DISTANCE_M, units), unit: units },
    { label: 'Speed', value: formatSpeed(EXAMPLE_SPEED_MPS, units), unit: SPEED_UNITS[units] },
  ];
  return (
    <Card title="For example">
      <StatRow stats={stats} />
    </Card>
  );
}
