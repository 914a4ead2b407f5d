import BatteryLow from 'lucide-react-native/icons/battery-low';
import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import { isBatteryLow } from '../../domain/sensor';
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
  if (isBatteryLow(batteryPercent)) {
    return (
      <Notice
        tone="warning"
        icon={BatteryLow}
        message={`Your strap’s battery is at ${batteryPercent}%. Charge or replace it soon.`}
      />
    );
  }
  return null;
}
