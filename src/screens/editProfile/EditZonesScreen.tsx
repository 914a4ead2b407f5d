import type { ReactNode } from 'react';
import { createZonesSchema, toZonesInput } from '../../domain/profileForms/zonesForm';
import { useProfile } from '../../hooks/useProfile';
import { useToday } from '../../hooks/useToday';
import { ZonesFields } from '../profileForms/ZonesFields';
import { ProfileEditor } from './ProfileEditor';

export function EditZonesScreen(): ReactNode {
  const profile = useProfile();
  const today = useToday();
  return (
    <ProfileEditor
      title="Target zone"
      schema={createZonesSchema(profile, today)}
      initialInput={toZonesInput(profile)}
    >
      <ZonesFields rider={profile} />
    </ProfileEditor>
  );
}
