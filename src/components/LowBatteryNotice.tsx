import BatteryLow from 'lucide-react-native/icons/battery-low';
import type { ReactNode } from 'react';
import { isBatteryLow } from '../domain/sensor';
import { Notice } from './Notice';

export function LowBatteryNotice({ batteryPercent }: { batteryPercent: number | null }): ReactNode {
  if (!isBatteryLow(batteryPercent)) return null;
  return (
    <Notice
      tone="warning"
      icon={BatteryLow}
      message={`Your strap’s battery is at ${batteryPercent}%. Charge or replace it soon.`}
    />
  );
}
