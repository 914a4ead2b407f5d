import type { ReactNode } from 'react';
import { LowBatteryNotice } from '../../components/LowBatteryNotice';
import { Notice } from '../../components/Notice';
import { useSensorConnection } from '../../hooks/useSensorConnection';

export function SensorNotice(): ReactNode {
  const { sensor, status, batteryPercent } = useSensorConnection();
  if (status === 'notFound' && sensor?.kind === 'strap') {
    return (
      <Notice
        tone="warning"
        message="We can’t find your strap. Is it on your chest, and is Bluetooth on?"
      />
    );
  }
  return <LowBatteryNotice batteryPercent={batteryPercent} />;
}
