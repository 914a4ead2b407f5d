import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Notice } from '../../components/Notice';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { PERSONAL_RANGE_ZONE } from '../../domain/personalRange';
import { calculateProfileMaxHr, type RiderSettings } from '../../domain/profile';
import { previewZoneBands, type ZonesInput } from '../../domain/profileForms/zonesForm';
import { calculateZoneBands, getZoneBand, listZoneBounds } from '../../domain/zones';
import { useToday } from '../../hooks/useToday';
import { DoctorRangeFields, ZoneBoundFields } from './BandFields';
import { NumberField } from './NumberField';
import { OptionalFields } from './OptionalFields';
import { RestingHrNotice } from './RestingHrNotice';
import { ZoneList } from './ZoneList';
import { ZonePreview } from './ZonePreview';

type Source = ZonesInput['source'];

const SOURCE_OPTIONS = [
  { value: 'age', label: 'By age' },
  { value: 'doctor', label: 'Doctor' },
  { value: 'rider', label: 'My own' },
] as const;

const MEDICATION_MESSAGES = {
  age: 'Medication can put these zones out of reach, so we won’t ask you for more effort. Ask your doctor which range is right for you.',
  rider:
    'With zones of your own, we also tell you when you’re under your zone. Check the numbers with your doctor.',
};

function describeSource(source: Source, maxHr: number, isMaxHrMeasured: boolean): string {
  if (source === 'doctor') {
    return 'Enter the range your doctor gave you, in beats per minute. It becomes your zone.';
  }
  if (source === 'rider') {
    return 'Set where each zone starts, in beats per minute. Then pick the one to ride in.';
  }
  return isMaxHrMeasured
    ? `These zones come from your measured maximum of ${maxHr} bpm.`
    : `From your age, your maximum heart rate is about ${maxHr} beats per minute (bpm).`;
}

export function ZonesFields({ rider }: { rider: RiderSettings }): ReactNode {
  const { control, setValue } = useFormContext<ZonesInput>();
  const input = useWatch({ control, compute: (values) => values });
  const { source } = input;
  const maxHr = calculateProfileMaxHr(rider, useToday());
  const zoneBands = previewZoneBands(input, maxHr);
  const targetZone = source === 'doctor' ? PERSONAL_RANGE_ZONE : input.targetZone;
  const restingHrNotice = zoneBands && (
    <RestingHrNotice targetBand={getZoneBand(zoneBands, targetZone)} restingHr={rider.restingHr} />
  );

  function selectSource(nextSource: Source): void {
    if (nextSource === 'rider' && input.zoneBounds.length === 0) {
      setValue('zoneBounds', listZoneBounds(zoneBands ?? calculateZoneBands(maxHr)).map(String));
    }
    setValue('source', nextSource, { shouldDirty: true });
  }

  return (
    <>
      <SegmentedControl
        label="Where your zones come from"
        options={SOURCE_OPTIONS}
        value={source}
        onChange={selectSource}
      />
      <Text color="textSecondary">
        {describeSource(source, maxHr, rider.maxHrOverride !== null)}
      </Text>
      {source === 'doctor' ? (
        <>
          <DoctorRangeFields />
          <UpperLimitField />
          <ZonePreview zoneBands={zoneBands} targetZone={targetZone} />
          {restingHrNotice}
        </>
      ) : (
        <>
          {rider.takesHrMedication && (
            <Notice icon={Stethoscope} message={MEDICATION_MESSAGES[source]} />
          )}
          {source === 'rider' && <ZoneBoundFields />}
          <ZoneList
            zoneBands={zoneBands}
            targetZone={targetZone}
            onSelect={(zone) => setValue('targetZone', zone, { shouldDirty: true })}
          />
          {restingHrNotice}
          <OptionalFields label="Add an upper limit" hasValue={input.upperLimitBpm !== ''}>
            <UpperLimitField />
          </OptionalFields>
        </>
      )}
    </>
  );
}

function UpperLimitField(): ReactNode {
  return (
    <NumberField
      name="upperLimitBpm"
      label="Upper limit"
      unit="bpm"
      hint="Optional. Above it, you get a firmer warning. It can’t be under the top of your zone."
    />
  );
}
