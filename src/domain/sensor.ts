export type SensorKind = 'strap' | 'watch';

export interface SensorIdentity {
  id: string;
  kind: SensorKind;
  name: string;
}

export interface Sensor extends SensorIdentity {
  lastConnectedAtMs: number;
  preferred: boolean;
}

export interface DiscoveredStrap {
  id: string;
  name: string;
  /** Null for a device that is already connected to the phone and does not advertise. */
  rssiDbm: number | null;
}

export interface HrReading {
  bpm: number;
  monotonicMs: number;
}

export interface WatchStatus {
  isPaired: boolean;
  isAppInstalled: boolean;
  isReachable: boolean;
}

export const WATCH_SENSOR: SensorIdentity = {
  id: 'apple-watch',
  kind: 'watch',
  name: 'Apple Watch',
};

const MIN_VALID_BPM = 25;
const MAX_VALID_BPM = 250;
const LOW_BATTERY_PERCENT = 20;

/** Sensors report 0 when they are off the skin. */
export function isValidBpm(bpm: number): boolean {
  return bpm >= MIN_VALID_BPM && bpm <= MAX_VALID_BPM;
}

export function isBatteryLow(batteryPercent: number | null): boolean {
  return batteryPercent !== null && batteryPercent <= LOW_BATTERY_PERCENT;
}
