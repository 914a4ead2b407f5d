import type { DiscoveredStrap } from './sensor';

const ADVERTISEMENT_TIMEOUT_MS = 15_000;
/** The weight of a new RSSI value. Single values vary by about 10 dB between advertisements. */
const RSSI_SMOOTHING_FACTOR = 0.25;

/** 'unknown': the strap is connected to the phone and does not advertise. */
export type SignalLevel = 'strong' | 'good' | 'fair' | 'weak' | 'lost' | 'unknown';

export interface NearbyStrap {
  id: string;
  name: string;
  signalLevel: SignalLevel;
}

/** `rssiDbm` is an exponential moving average. */
export interface ScanRecord extends DiscoveredStrap {
  updatedAtMs: number;
}

export function updateScanRecord(
  record: ScanRecord | null,
  strap: DiscoveredStrap,
  nowMs: number,
): ScanRecord {
  const averageDbm = record?.rssiDbm ?? null;
  const rssiDbm =
    averageDbm === null || strap.rssiDbm === null
      ? (strap.rssiDbm ?? averageDbm)
      : averageDbm + RSSI_SMOOTHING_FACTOR * (strap.rssiDbm - averageDbm);
  return { ...strap, rssiDbm, updatedAtMs: nowMs };
}

function getSignalLevel({ rssiDbm, updatedAtMs }: ScanRecord, nowMs: number): SignalLevel {
  if (rssiDbm === null) return 'unknown';
  if (nowMs - updatedAtMs >= ADVERTISEMENT_TIMEOUT_MS) return 'lost';
  if (rssiDbm >= -60) return 'strong';
  if (rssiDbm >= -72) return 'good';
  return rssiDbm >= -84 ? 'fair' : 'weak';
}

export function toNearbyStrap(record: ScanRecord, nowMs: number): NearbyStrap {
  return { id: record.id, name: record.name, signalLevel: getSignalLevel(record, nowMs) };
}
