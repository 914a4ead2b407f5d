import type { BluetoothAccess } from '../../src/domain/access';
import { WATCH_SENSOR } from '../../src/domain/sensor';
import type { AppDriver } from '../appDriver';
import { defineScreenState } from '../screenState';

async function openWithoutSensor(app: AppDriver) {
  await app.launchConfigured({ sensor: null, path: '/sensors?next=ride' });
  await app.expectText('Looking for your strap');
}

async function pickStrap(app: AppDriver) {
  await app.advanceTime(1);
  await app.pressControl(/^Polar H10/);
}

async function openWithSavedStrap(app: AppDriver) {
  await app.launchConfigured({ path: '/sensors' });
  await app.expectText('Searching');
}

const ACCESS_STATES: [name: string, access: BluetoothAccess, title: string][] = [
  ['permission', 'undetermined', 'Riding with a strap?'],
  ['denied', 'denied', 'We need your permission'],
  ['bluetooth-off', 'poweredOff', 'Bluetooth is off'],
  ['location-off', 'locationOff', 'Location is off'],
  ['unsupported', 'unsupported', 'This phone can’t use a strap'],
];

for (const [name, access, title] of ACCESS_STATES) {
  defineScreenState(`sensors--${name}`, async (app) => {
    await openWithoutSensor(app);
    await app.runInApp(({ ports }, value) => ports.strapScanner.setAccess(value), access);
    await app.expectText(title);
  });
}

defineScreenState('sensors--scanning', openWithoutSensor);

defineScreenState('sensors--none-found', async (app) => {
  await openWithoutSensor(app);
  await app.runInApp(({ ports }) => (ports.strapScanner.nearbyStraps = []));
  await app.advanceTime(15);
  await app.expectText('No straps found yet');
});

defineScreenState('sensors--scan-failed', async (app) => {
  await openWithoutSensor(app);
  await app.runInApp(({ ports }) => (ports.strapScanner.isFailing = true));
  await app.advanceTime(1);
  await app.expectText('The search stopped');
});

defineScreenState('sensors--list', async (app) => {
  await openWithoutSensor(app);
  await app.runInApp(({ ports }) =>
    ports.strapScanner.nearbyStraps.push({
      id: 'verity',
      name: 'Polar Verity Sense B5E1A42C',
      rssiDbm: null,
    }),
  );
  await app.advanceTime(1);
  await app.expectText('Strong signal');
});

defineScreenState('sensors--connecting', async (app) => {
  await openWithoutSensor(app);
  await pickStrap(app);
  await app.expectText('Connecting…');
});

defineScreenState('sensors--failed', async (app) => {
  await openWithoutSensor(app);
  await app.runInApp(({ ports }) => (ports.strapSource.connectionMode = 'fail'));
  await pickStrap(app);
  await app.advanceTime(1);
  await app.expectText('Couldn’t connect');
});

defineScreenState('sensors--connected', async (app) => {
  await openWithoutSensor(app);
  await pickStrap(app);
  await app.sendBpm(72, 1);
  await app.expectText('Start ride');
});

defineScreenState('sensors--no-heartbeat', async (app) => {
  await openWithSavedStrap(app);
  await app.runInApp(({ ports }) => (ports.strapScanner.nearbyStraps = []));
  await app.sendBpm(0, 1);
  await app.expectText(/^No heartbeat yet/);
});

defineScreenState('sensors--low-battery', async (app) => {
  await openWithSavedStrap(app);
  await app.runInApp(({ ports }) => (ports.strapSource.batteryPercent = 10));
  await app.sendBpm(104, 1);
  await app.expectText(/battery is at 10%/);
});

defineScreenState('sensors--not-found', async (app) => {
  await openWithSavedStrap(app);
  await app.runInApp(({ ports }) => (ports.strapSource.connectionMode = 'fail'));
  await app.advanceTime(1);
  await app.expectText('Not found');
});

defineScreenState('sensors--forget', async (app) => {
  await openWithSavedStrap(app);
  await app.sendBpm(72, 1);
  await app.pressControl('Forget sensor');
  await app.expectText('Forget Polar H10?');
});

defineScreenState('sensors--watch-ready', async (app) => {
  await app.launchConfigured({ sensor: WATCH_SENSOR, path: '/sensors' });
  await app.expectText('Ready');
  await app.runInApp(({ ports }) => ports.strapScanner.setAccess('undetermined'));
  await app.expectText('Find my strap');
});

defineScreenState('sensors--bluetooth-off-during-ride', async (app) => {
  await app.launchConfigured();
  await app.startRide();
  await app.pressControl(/^Sensor, /);
  await app.runInApp(({ ports }) => {
    ports.strapScanner.setAccess('poweredOff');
    ports.strapSource.connectionMode = 'fail';
  });
  await app.advanceTime(1);
  await app.expectText('Back to ride');
});
