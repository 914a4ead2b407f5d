import { toNearbyStrap, updateScanRecord } from './nearbyStrap';

function buildRecord(rssiDbm: number | null) {
  return { id: 'polar-h10', name: 'Polar H10', rssiDbm, updatedAtMs: 0 };
}

test.each([
  [-60, 'strong'],
  [-61, 'good'],
  [-72, 'good'],
  [-73, 'fair'],
  [-84, 'fair'],
  [-85, 'weak'],
])("maps %i dBm to signalLevel '%s'", (rssiDbm, expectedLevel) => {
  expect(toNearbyStrap(buildRecord(rssiDbm), 0).signalLevel).toBe(expectedLevel);
});

test("sets signalLevel to 'lost' after 15 s without an advertisement", () => {
  expect(toNearbyStrap(buildRecord(-50), 15_000).signalLevel).toBe('lost');
});

test("keeps signalLevel 'unknown' for a strap that never advertises", () => {
  expect(toNearbyStrap(buildRecord(null), 60_000).signalLevel).toBe('unknown');
});

test('moves the average a quarter of the way to a new rssiDbm', () => {
  expect(updateScanRecord(buildRecord(-50), buildRecord(-70), 0).rssiDbm).toBe(-55);
});

test('keeps the average when an advertisement has no rssiDbm', () => {
  expect(updateScanRecord(buildRecord(-50), buildRecord(null), 0).rssiDbm).toBe(-50);
});
