import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';
import type { Ride } from '../../domain/ride';

export function NoteRow({ ride }: { ride: Ride }): ReactNode {
  return (
    <ListRow
      icon={Pencil}
      title={ride.note === null ? 'Add a note' : 'Your note'}
      subtitle={ride.note ?? undefined}
      onPress={() =>
        router.navigate({ pathname: '/rides/[rideId]/note', params: { rideId: ride.id } })
      }
    />
  );
}
