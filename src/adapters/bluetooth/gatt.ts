import { toByteArray } from 'base64-js';

export const HEART_RATE_SERVICE_UUID = '180d';
export const HR_MEASUREMENT_UUID = '2a37';
export const BATTERY_SERVICE_UUID = '180f';
export const BATTERY_LEVEL_UUID = '2a19';

const UINT16_FORMAT_FLAG = 0x01;
const CONTACT_DETECTED_FLAG = 0x02;
const CONTACT_SUPPORTED_FLAG = 0x04;

/**
 * Returns the bpm of a Heart Rate Measurement, or null when the bpm is truncated or the sensor
 * reports no skin contact. The energy and RR-interval fields that can follow the bpm are ignored.
 */
export function parseHrMeasurement(base64Value: string | null): number | null {
  const [flags, lowByte, highByte] = toByteArray(base64Value ?? '');
  if (flags === undefined || lowByte === undefined) return null;

  const supportsContact = (flags & CONTACT_SUPPORTED_FLAG) !== 0;
  const hasContact = (flags & CONTACT_DETECTED_FLAG) !== 0;
  if (supportsContact && !hasContact) return null;

  if ((flags & UINT16_FORMAT_FLAG) === 0) return lowByte;
  return highByte === undefined ? null : lowByte + (highByte << 8);
}

/** Returns the percentage, or null when the value is absent or above 100. */
export function parseBatteryLevel(base64Value: string | null): number | null {
  const [batteryPercent] = toByteArray(base64Value ?? '');
  return batteryPercent !== undefined && batteryPercent <= 100 ? batteryPercent : null;
}
