import { Stack, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { navigateBack } from '../../components/NavigationBar';
import { Screen } from '../../components/Screen';
import { ZoneTotalsCard } from '../../components/ZoneTotalsCard';
import type { Ride } from '../../domain/ride';
import { useRideHeading } from '../../hooks/useRideHeading';
import { useSavedRide } from '../../hooks/useSavedRide';
import { DeleteRideRow } from './DeleteRideRow';
import { HealthSyncCard } from './HealthSyncCard';
import { HeartRateCard } from './HeartRateCard';
import { NoteRow } from './NoteRow';
import { RideNotFoundScreen } from './RideNotFoundScreen';
import { ShareRideRow } from './ShareRideRow';

function RideDetail({ ride, onDeleted }: { ride: Ride; onDeleted: () => void }): ReactNode {
  const heading = useRideHeading(ride);
  // Fixed at mount, so that a retry does not move the card.
  const [isHealthCardFirst] = useState(ride.healthSyncState === 'failed');
  return (
    <Screen {...heading}>
      {/* From iOS 26 a swipe anywhere goes back, also one on the chart. The edge swipe remains. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      {isHealthCardFirst && <HealthSyncCard ride={ride} />}
      <HeartRateCard ride={ride} />
      {ride.avgHr !== null && <ZoneTotalsCard ride={ride} />}
      <ListGroup>
        <NoteRow ride={ride} />
        <ShareRideRow ride={ride} />
      </ListGroup>
      {!isHealthCardFirst && <HealthSyncCard ride={ride} />}
      <ListGroup>
        <DeleteRideRow rideId={ride.id} onDeleted={onDeleted} />
      </ListGroup>
    </Screen>
  );
}

export function RideDetailScreen(): ReactNode {
  const { rideId } = useLocalSearchParams<{ rideId: string }>();
  // A deleted ride stays on screen during the closing transition.
  const [deletedRide, setDeletedRide] = useState<Ride | null>(null);
  const ride = useSavedRide(rideId) ?? deletedRide;

  function closeDeletedRide(): void {
    setDeletedRide(ride);
    navigateBack();
  }

  if (!ride) return <RideNotFoundScreen />;
  return <RideDetail key={ride.id} ride={ride} onDeleted={closeDeletedRide} />;
}
