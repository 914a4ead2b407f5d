import type { ReactNode } from 'react';
import { LowBatteryNotice } from '../../components/LowBatteryNotice';
import { Notice } from '../../components/Notice';
import { useSensorConnection, type SensorConnectionState } from '../../hooks/useSensorConnection';
import { SensorCard, type SensorDescription } from './SensorCard';

const DESCRIPTIONS = {
  connected: {
    tone: 'accent',
    label: 'Connected',
    advice: 'No heartbeat yet. Moisten the pads and wear it snugly.',
  },
  connecting: {
    tone: 'accent',
    label: 'Connecting…',
    advice: 'Put it on and keep your phone close by.',
  },
  // In the foreground, only a pairing attempt disconnects the preferred sensor.
  disconnected: {
    tone: 'accent',
    label: 'On hold',
    advice: 'We’ll come back to this one if the new strap doesn’t connect.',
  },
  notFound: {
    tone: 'warning',
    label: 'Not found',
    advice: 'Are you wearing it? We’ll keep trying to connect.',
  },
  watchIdle: {
    tone: 'accent',
    label: 'Ready',
    advice: 'Your watch starts measuring when you start a ride.',
  },
  watchSilent: {
    tone: 'warning',
    label: 'No signal',
    advice: 'Open E\u00A0Bike Heart Rate on your watch and tap Start.',
  },
} satisfies Record<string, SensorDescription>;

function describeSensor(
  { sensor, status, bpm }: SensorConnectionState,
  isRiding: boolean,
): SensorDescription {
  if (sensor?.kind === 'watch' && bpm === null) {
    return isRiding ? DESCRIPTIONS.watchSilent : DESCRIPTIONS.watchIdle;
  }
  return DESCRIPTIONS[status];
}

export function PreferredSensor({ isRiding }: { isRiding: boolean }): ReactNode {
  const connection = useSensorConnection();
  const { sensor, status, bpm, batteryPercent, hasStorageError } = connection;
  if (!sensor) return null;
  return (
    <>
      <SensorCard
        name={sensor.name}
        bpm={bpm}
        batteryPercent={batteryPercent}
        {...describeSensor(connection, isRiding)}
      />
      {status === 'connected' && <LowBatteryNotice batteryPercent={batteryPercent} />}
      {hasStorageError && (
        <Notice
          tone="warning"
          message="We couldn’t save this sensor, so you may need to pick it again next time. Is your phone’s storage full?"
        />
      )}
    </>
  );
}
