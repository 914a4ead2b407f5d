import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import type { Ride } from '../../domain/ride';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';

export function ShareRideRow({ ride }: { ride: Ride }): ReactNode {
  const { rideExport } = useServices();
  const sharing = useAction(() => rideExport.shareTcx(ride));
  const contents = ride.distanceM === null ? 'heart rate and note' : 'route, heart rate and note';
  return (
    <>
      <ListRow
        icon={Share}
        title="Share this ride"
        subtitle={`A TCX file for Strava or Garmin Connect. It contains your ${contents}.`}
        isBusy={sharing.isRunning}
        onPress={sharing.runAction}
      />
      {sharing.hasFailed && (
        <View style={styles.notice}>
          <Notice
            tone="danger"
            message="We couldn’t share this ride. Check that your phone has free space, then try again."
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingBottom: 16 },
});
