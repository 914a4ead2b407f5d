import Heart from 'lucide-react-native/icons/heart';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Notice } from '../../components/Notice';
import { SaveFailureNotice } from '../../components/SaveFailureNotice';
import { SwitchRow } from '../../components/SwitchRow';
import type { HealthSyncError } from '../../domain/healthSync';
import { useAction } from '../../hooks/useAction';
import { useHealthStoreAction } from '../../hooks/useHealthStoreAction';
import { useServices } from '../../hooks/useServices';
import { CARD_GAP } from '../../theme/layout';

interface HealthSavingRowProps {
  isOn: boolean;
  onDisable: () => void;
}

export function HealthSavingRow({ isOn, onDisable }: HealthSavingRowProps): ReactNode {
  const { healthSync } = useServices();
  const [error, setError] = useState<HealthSyncError | null>(null);
  const { runAction: enableSaving, hasFailed } = useAction(async () => {
    setError(null);
    const result = await healthSync.enableSaving();
    if (result !== 'success') setError(result);
  });
  return (
    <View style={(hasFailed || error !== null) && styles.withNotice}>
      <SwitchRow
        icon={Heart}
        title={`Save to ${healthSync.displayName}`}
        isOn={isOn}
        onChange={isOn ? onDisable : enableSaving}
      />
      {hasFailed && <SaveFailureNotice />}
      {error !== null && <HealthErrorNotice error={error} />}
    </View>
  );
}

function describeError(error: HealthSyncError, storeName: string): string {
  switch (error) {
    case 'denied':
      return `Allow this app to save workouts in ${storeName}, then turn this on again.`;
    case 'unavailable':
      return Platform.OS === 'android'
        ? `${storeName} is missing or out of date on this phone.`
        : `${storeName} isn’t available on this phone. Your rides are still saved here.`;
    case 'writeFailed':
      return `${storeName} didn’t answer. Please try again.`;
  }
}

function HealthErrorNotice({ error }: { error: HealthSyncError }): ReactNode {
  const message = describeError(error, useServices().healthSync.displayName);
  const action = useHealthStoreAction(error);
  return <Notice tone="warning" message={message} action={action ?? undefined} />;
}

const styles = StyleSheet.create({
  withNotice: { paddingBottom: CARD_GAP },
});
