import type { ReactNode } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SwitchRow } from '../../components/SwitchRow';
import { formatBpmRange } from '../../domain/format';
import { getProfileTargetBand, type Profile } from '../../domain/profile';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { useHasProfile } from './useHasProfile';

interface ProfilePreviewProps {
  profile: Profile;
  isIncluded: boolean;
  onChange: (isIncluded: boolean) => void;
}

export function ProfilePreview({ profile, isIncluded, onChange }: ProfilePreviewProps): ReactNode {
  const { dateFormatter } = useServices();
  const hasProfile = useHasProfile();
  const targetBand = getProfileTargetBand(profile, useToday());
  const { dailyGoalMin, programStart, takesHrMedication, upperLimitBpm } = profile;
  return (
    <ListGroup>
      <SwitchRow
        title="Use this profile"
        subtitle={
          hasProfile ? 'Replaces your current profile and settings' : 'No need to set up again'
        }
        isOn={isIncluded}
        onChange={onChange}
      />
      <ListRow title="Target zone" value={`${formatBpmRange(targetBand)} bpm`} />
      <ListRow
        title="Upper limit"
        value={upperLimitBpm === null ? 'None' : `${upperLimitBpm} bpm`}
      />
      {takesHrMedication && <ListRow title="Heart-rate medication" value="Yes" />}
      <ListRow title="Daily goal" value={`${dailyGoalMin} min`} />
      <ListRow
        title="Program"
        value={programStart ? `From ${dateFormatter.formatFullDate(programStart)}` : 'Not started'}
      />
    </ListGroup>
  );
}
