import type { ReactNode } from 'react';
import { createRiderSchema, toRiderInput } from '../../domain/profileForms/riderForm';
import { useProfile } from '../../hooks/useProfile';
import { useToday } from '../../hooks/useToday';
import { RiderFields } from '../profileForms/RiderFields';
import { ProfileEditor } from './ProfileEditor';

const SUBTITLES = {
  age: 'These numbers set your zones. Rides you’ve already saved won’t change.',
  custom: 'You have personal zones, so these numbers don’t change them.',
};

export function EditProfileScreen(): ReactNode {
  const profile = useProfile();
  const today = useToday();
  return (
    <ProfileEditor
      title="Profile"
      subtitle={SUBTITLES[profile.zoneMethod]}
      schema={createRiderSchema(profile, today)}
      initialInput={toRiderInput(profile)}
    >
      <RiderFields target={profile} />
    </ProfileEditor>
  );
}
