import { createTestDevice } from '../../test/testDevice';
import type { BluetoothAccess } from '../domain/access';
import { createStrapDiscovery } from './strapDiscovery';

const WEAK_STRAP = { id: 'weak', name: 'Weak', rssiDbm: -90 };
const STRONG_STRAP = { id: 'strong', name: 'Strong', rssiDbm: -40 };

async function startDiscovery(access: BluetoothAccess = 'granted') {
  const device = await createTestDevice();
  const scanner = device.strapScanner;
  scanner.setAccess(access);
  scanner.nearbyStraps = [WEAK_STRAP];
  const discovery = createStrapDiscovery(device);
  const stopDiscovery = discovery.startDiscovery();
  await device.advanceTime(1);
  return { device, scanner, discovery, stopDiscovery, getState: discovery.store.getState };
}

describe('access', () => {
  test('does not request access on start', async () => {
    const { getState } = await startDiscovery('undetermined');

    expect(getState().status).toBe('undetermined');
  });

  test.each([
    ['granted', 'scanning'],
    ['denied', 'denied'],
  ] as const)("follows the prompt result '%s' with status '%s'", async (result, expectedStatus) => {
    const { scanner, discovery, getState } = await startDiscovery('undetermined');
    scanner.promptResult = result;

    await discovery.requestAccess();

    expect(getState().status).toBe(expectedStatus);
  });

  test('stops the scan when Bluetooth is switched off', async () => {
    const { scanner } = await startDiscovery();

    scanner.setAccess('poweredOff');

    expect(scanner.activeScanCount).toBe(0);
  });

  test("starts one scan for repeated reports of 'granted'", async () => {
    const { scanner } = await startDiscovery('poweredOff');

    scanner.setAccess('granted');
    scanner.setAccess('granted');

    expect(scanner.activeScanCount).toBe(1);
  });

  test('checks access again on return to the foreground', async () => {
    const { device, scanner, getState } = await startDiscovery('denied');
    device.appLifecycle.setInForeground(false);
    jest.spyOn(scanner, 'getAccess').mockResolvedValue('granted');

    device.appLifecycle.setInForeground(true);
    await device.advanceTime(0);

    expect(getState().status).toBe('scanning');
  });

  test("sets status to 'failed' when the access request rejects", async () => {
    const { scanner, discovery, getState } = await startDiscovery('undetermined');
    jest.spyOn(scanner, 'requestAccess').mockRejectedValue(new Error('No current activity'));

    await discovery.requestAccess();

    expect(getState().status).toBe('failed');
  });
});

describe('scan', () => {
  test('stops in the background', async () => {
    const { device, scanner } = await startDiscovery();

    device.appLifecycle.setInForeground(false);

    expect(scanner.activeScanCount).toBe(0);
  });

  test('does not start when Bluetooth is switched on in the background', async () => {
    const { device, scanner } = await startDiscovery('poweredOff');
    device.appLifecycle.setInForeground(false);

    scanner.setAccess('granted');

    expect(scanner.activeScanCount).toBe(0);
  });

  test('does not start when access is granted after the discovery has stopped', async () => {
    const { scanner, discovery, stopDiscovery } = await startDiscovery('undetermined');

    const request = discovery.requestAccess();
    stopDiscovery();
    await request;

    expect(scanner.activeScanCount).toBe(0);
  });

  test.each([
    [14, 'scanning'],
    [15, 'timedOut'],
  ])("after %i s has status '%s'", async (elapsedSec, expectedStatus) => {
    const { device, getState } = await startDiscovery();

    await device.advanceTime(elapsedSec - 1);

    expect(getState().status).toBe(expectedStatus);
  });
});

describe('results', () => {
  test('appends a stronger strap after the straps found earlier', async () => {
    const { device, scanner, getState } = await startDiscovery();

    scanner.nearbyStraps = [STRONG_STRAP, WEAK_STRAP];
    await device.advanceTime(1);

    expect(getState().straps.map(({ id }) => id)).toEqual(['weak', 'strong']);
  });

  test('keeps the index of a strap that stops advertising', async () => {
    const { device, scanner, getState } = await startDiscovery();

    scanner.nearbyStraps = [STRONG_STRAP];
    await device.advanceTime(15);

    expect(getState().straps[0]).toEqual({ id: 'weak', name: 'Weak', signalLevel: 'lost' });
  });

  test('does not notify subscribers of advertisements that change nothing', async () => {
    const { device, discovery } = await startDiscovery();
    const listener = jest.fn();
    discovery.store.subscribe(listener);

    await device.advanceTime(5);

    expect(listener).not.toHaveBeenCalled();
  });
});
