import Pill from 'lucide-react-native/icons/pill';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { ListGroup } from '../../components/ListGroup';
import { SwitchRow } from '../../components/SwitchRow';
import {
  getProfileTargetBand,
  getProfileZoneBands,
  type TargetSettings,
} from '../../domain/profile';
import { createRiderSchema, type RiderInput } from '../../domain/profileForms/riderForm';
import { useToday } from '../../hooks/useToday';
import { NumberField } from './NumberField';
import { OptionalFields } from './OptionalFields';
import { RestingHrNotice } from './RestingHrNotice';
import { ZonePreview } from './ZonePreview';

interface RiderFieldsProps {
  /** The target that the preview shows. */
  target: TargetSettings;
  autoFocus?: boolean;
  /** A row under the medication switch. */
  extraHealthRow?: ReactNode;
}

export function RiderFields({ target, autoFocus, extraHealthRow }: RiderFieldsProps): ReactNode {
  const today = useToday();
  const input = useWatch<RiderInput>();
  const { field: medication } = useController<RiderInput, 'takesHrMedication'>({
    name: 'takesHrMedication',
  });
  // Without the limit, the preview also shows a zone that the limit forbids.
  const rider = createRiderSchema({ ...target, upperLimitBpm: null }, today).safeParse(input).data;
  const settings = rider ? { ...target, ...rider } : null;

  return (
    <>
      <NumberField
        name="birthYear"
        label="Birth year"
        hint="Four digits, like 1962"
        autoFocus={autoFocus}
      />
      <ListGroup title="Only if it applies to you">
        <SwitchRow
          icon={Pill}
          title="Heart-rate medication"
          subtitle="I take something that affects my pulse, like a beta-blocker"
          isOn={medication.value}
          onChange={medication.onChange}
        />
        {extraHealthRow}
      </ListGroup>
      <ZonePreview
        zoneBands={settings && getProfileZoneBands(settings, today)}
        targetZone={target.targetZone}
      />
      <OptionalFields
        label="Add max or resting heart rate"
        hasValue={input.restingHr !== '' || input.maxHrOverride !== ''}
      >
        <NumberField
          name="maxHrOverride"
          label="Maximum heart rate"
          unit="bpm"
          hint="Optional. If it has been measured, it replaces the estimate from your age."
        />
        <NumberField
          name="restingHr"
          label="Resting heart rate"
          unit="bpm"
          hint="Optional. Your pulse after sitting quietly."
        />
      </OptionalFields>
      {settings && (
        <RestingHrNotice
          targetBand={getProfileTargetBand(settings, today)}
          restingHr={settings.restingHr}
        />
      )}
    </>
  );
}
