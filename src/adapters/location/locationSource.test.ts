import { createLocationStub } from '../../../test/stubs/location';
import {
  BLOCKED,
  DENIED_ONCE,
  GRANTED,
  UNDETERMINED,
} from '../../../test/stubs/permissionResponse';
import { createTestClock } from '../../../test/stubs/time';
import { createLocationSource } from './locationSource';

const COORDS = {
  latitude: 45,
  longitude: 7.5,
  accuracy: 5,
  altitude: 120,
  altitudeAccuracy: 15,
  speed: 6,
};

function createFixture() {
  const clock = createTestClock();
  const location = createLocationStub();
  const source = createLocationSource({
    batchIntervalMs: 5000,
    clock,
    location,
    taskManager: location,
  });
  const fixes = [];
  const listener = { onFixes: (batch) => fixes.push(...batch), onError: jest.fn() };

  function buildLocation({ ageMs = 0, ...coords } = {}) {
    return { timestamp: clock.getEpochMs() - ageMs, coords: { ...COORDS, ...coords } };
  }

  function getFixAgesMs() {
    return fixes.map(({ monotonicMs }) => clock.getMonotonicMs() - monotonicMs);
  }

  return { buildLocation, clock, fixes, getFixAgesMs, listener, location, source };
}

async function startFixture() {
  const fixture = createFixture();
  await fixture.source.startUpdates(fixture.listener);
  return fixture;
}

describe('access', () => {
  test.each([
    ['undetermined', 'before the prompt', UNDETERMINED],
    ['undetermined', 'after a one-time grant has expired', DENIED_ONCE],
    ['denied', 'when the prompt is blocked', BLOCKED],
    ['approximate', 'with reduced accuracy on iOS', { ...GRANTED, ios: { accuracy: 'reduced' } }],
    [
      'approximate',
      'with coarse accuracy on Android',
      { ...GRANTED, android: { accuracy: 'coarse' } },
    ],
    ['granted', 'with fine accuracy', { ...GRANTED, android: { accuracy: 'fine' } }],
  ])("is '%s' %s", async (expectedAccess, _description, response) => {
    const { location, source } = createFixture();
    location.permission = response;

    expect(await source.getAccess()).toBe(expectedAccess);
  });

  test.each([GRANTED, BLOCKED])(
    "is 'servicesOff' with services off and status $status",
    async (response) => {
      const { location, source } = createFixture();
      location.permission = response;
      location.areServicesEnabled = false;

      expect(await source.getAccess()).toBe('servicesOff');
    },
  );

  test("is 'denied' when the rider declines the prompt", async () => {
    const { location, source } = createFixture();
    location.promptResult = DENIED_ONCE;

    expect(await source.requestAccess()).toBe('denied');
  });
});

describe('updates', () => {
  test('are configured to continue at a stop and with the screen locked', async () => {
    const { location } = await startFixture();

    expect(location.taskOptions).toMatchObject({
      distanceInterval: 0,
      foregroundService: { notificationTitle: 'Measuring speed and distance' },
      pausesUpdatesAutomatically: false,
    });
  });

  test('fail to start without permission', async () => {
    const { listener, location, source } = createFixture();
    location.permission = BLOCKED;

    await expect(source.startUpdates(listener)).rejects.toThrow('Not authorized');
  });

  test('can be stopped when none are registered', async () => {
    await expect(createFixture().source.stopUpdates()).resolves.toBeUndefined();
  });

  test('stay registered when a start directly follows a stop', async () => {
    const { listener, location, source } = await startFixture();

    await Promise.all([source.stopUpdates(), source.startUpdates(listener)]);

    expect(location.taskOptions).not.toBeNull();
  });

  test('that a killed process left registered stop at their first batch', async () => {
    const { buildLocation, location } = createFixture();
    location.taskOptions = {};

    await location.sendLocations([buildLocation()]);

    expect(location.taskOptions).toBeNull();
  });

  test.each([
    ['a revoked permission', 1, 1],
    ['a temporary loss of position', 0, 0],
  ])('with %s (code %i) report %i errors', async (_description, code, expectedCount) => {
    const { listener, location } = await startFixture();

    await location.sendError({ code, message: `kCLErrorDomain Code=${code}` });

    expect(listener.onError).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('fixes', () => {
  test.each([
    [{}, { lat: 45, lon: 7.5, accuracyM: 5, altitudeM: 120, speedMps: 6 }],
    [{ speed: -1 }, { speedMps: null }],
    [{ speed: 0 }, { speedMps: 0 }],
    [{ altitudeAccuracy: 16 }, { altitudeM: null }],
    [{ altitudeAccuracy: 0 }, { altitudeM: null }],
    [{ altitudeAccuracy: -1 }, { altitudeM: null }],
  ])('with coords %j have %j', async (coords, expectedFix) => {
    const { buildLocation, fixes, location } = await startFixture();

    await location.sendLocations([buildLocation(coords)]);

    expect(fixes).toMatchObject([expectedFix]);
  });

  test.each([-1, 0, null])('with accuracy %p are dropped', async (accuracy) => {
    const { buildLocation, fixes, location } = await startFixture();

    await location.sendLocations([buildLocation({ accuracy })]);

    expect(fixes).toEqual([]);
  });

  test('of a late batch are ordered and keep the time of measurement', async () => {
    const { buildLocation, getFixAgesMs, location } = await startFixture();

    await location.sendLocations([
      buildLocation({ ageMs: 119_000.4 }),
      buildLocation({ ageMs: 120_000 }),
    ]);

    expect(getFixAgesMs()).toEqual([120_000, 119_000]);
  });

  test("ahead of the phone's clock keep their spacing and end at the present", async () => {
    const { buildLocation, getFixAgesMs, location } = await startFixture();

    await location.sendLocations([
      buildLocation({ ageMs: -59_000 }),
      buildLocation({ ageMs: -60_000 }),
    ]);

    expect(getFixAgesMs()).toEqual([1000, 0]);
  });

  test('repeated from the previous batch are dropped', async () => {
    const { buildLocation, fixes, location } = await startFixture();

    await location.sendLocations([buildLocation()]);
    await location.sendLocations([buildLocation()]);

    expect(fixes).toHaveLength(1);
  });

  test('continue after the wall clock is set back', async () => {
    const { buildLocation, clock, getFixAgesMs, location } = await startFixture();
    await location.sendLocations([buildLocation()]);

    clock.setEpochMs(clock.getEpochMs() - 3_600_000);
    clock.skipTime(1000);
    await location.sendLocations([buildLocation()]);

    expect(getFixAgesMs()).toEqual([1000, 0]);
  });
});
