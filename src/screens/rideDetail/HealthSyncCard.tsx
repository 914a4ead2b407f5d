import CircleCheck from 'lucide-react-native/icons/circle-check';
import Heart from 'lucide-react-native/icons/heart';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { RowContent, type RowContentProps } from '../../components/RowContent';
import type { HealthSyncError } from '../../domain/healthSync';
import type { Ride } from '../../domain/ride';
import { useAction } from '../../hooks/useAction';
import { useHealthStoreAction } from '../../hooks/useHealthStoreAction';
import { useProfile } from '../../hooks/useProfile';
import { useServices } from '../../hooks/useServices';

const SAVING_OFF_MESSAGE = 'You can turn saving on in Settings.';
const SEND_LABELS = { off: 'Send now', saved: 'Send again', failed: 'Try again' };

function describeError(error: HealthSyncError | null, storeName: string): string {
  if (error === 'denied') return `This app needs your permission in ${storeName}.`;
  if (error === 'unavailable') return `${storeName} is missing or needs an update.`;
  return `${storeName} didn’t accept it this time.`;
}

function describeSyncState(ride: Ride, storeName: string, isSavingOn: boolean): RowContentProps {
  if (ride.healthSyncState === 'saved') {
    return { icon: CircleCheck, title: `Saved to ${storeName}` };
  }
  if (ride.healthSyncState === 'pending') {
    return { icon: Hourglass, title: `Saving to ${storeName}…` };
  }
  const title = `Not saved to ${storeName}`;
  if (!isSavingOn) return { icon: Heart, title, subtitle: SAVING_OFF_MESSAGE };
  if (ride.healthSyncState === 'off') return { icon: Heart, title };
  const subtitle = `Your ride is safe on this phone. ${describeError(ride.healthSyncError, storeName)}`;
  return { icon: TriangleAlert, tone: 'warning', title, subtitle };
}

export function HealthSyncCard({ ride }: { ride: Ride }): ReactNode {
  const { healthSync } = useServices();
  const { healthSaveOn } = useProfile();
  const storeAction = useHealthStoreAction(ride.healthSyncError);
  const sending = useAction(() => healthSync.resendRide(ride.id));
  return (
    <Card style={styles.card}>
      <RowContent {...describeSyncState(ride, healthSync.displayName, healthSaveOn)} />
      {sending.hasFailed && (
        <View style={styles.notice}>
          <Notice
            tone="danger"
            message="We couldn’t send this ride. Free up some space on your phone, then try again."
          />
        </View>
      )}
      {healthSaveOn && ride.healthSyncState !== 'pending' && (
        <View style={styles.actions}>
          <Button
            label={SEND_LABELS[ride.healthSyncState]}
            variant="tonal"
            size="small"
            style={styles.button}
            isBusy={sending.isRunning}
            onPress={sending.runAction}
          />
          {storeAction && <Button variant="text" style={styles.button} {...storeAction} />}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 2, gap: 0 },
  notice: { paddingBottom: 12 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, paddingBottom: 16 },
  button: { flexGrow: 1 },
});
