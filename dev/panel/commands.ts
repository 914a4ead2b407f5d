import type { BluetoothAccess, LocationAccess, PermissionStatus } from '../../src/domain/access';
import type { HealthStoreResult } from '../../src/ports/HealthStore';
import type { DevEnvironment } from '../devEnvironment';
import type { BpmSequence } from '../fakes/hrSource';
import { buildBpmSequence, SCENARIOS } from '../scenarios';

export interface CommandGroup {
  title: string;
  commands: { label: string; runCommand: () => void }[];
}

function defineGroup<Value>(
  title: string,
  valuesByLabel: Record<string, Value>,
  applyValue: (value: Value) => unknown,
): CommandGroup {
  const commands = Object.entries(valuesByLabel).map(([label, value]) => ({
    label,
    runCommand: () => applyValue(value),
  }));
  return { title, commands };
}

export function listCommandGroups(environment: DevEnvironment): CommandGroup[] {
  const {
    appLifecycle,
    clock,
    healthStore,
    locationSource,
    notifier,
    strapScanner,
    strapSource,
    watch,
  } = environment.ports;
  const hrSources = watch ? [strapSource, watch.source] : [strapSource];

  function playSequence(sequence: BpmSequence): void {
    for (const source of hrSources) source.playSequence(sequence);
  }

  function setSensorInRange(isInRange: boolean): void {
    for (const source of hrSources) {
      source.connectionMode = isInRange ? 'succeed' : 'fail';
      if (!isInRange) source.dropConnection();
    }
  }

  return [
    defineGroup('Heart rate (bpm)', { 72: 72, 90: 90, 108: 108, 124: 124, 155: 155 }, (bpm) =>
      playSequence([bpm]),
    ),
    defineGroup('Scenario', SCENARIOS, (scenario) => playSequence(buildBpmSequence(scenario))),
    defineGroup('Signal', { Drop: false, Restore: true }, setSensorInRange),
    defineGroup(
      'Speed',
      { Stopped: 0, '18 km/h': 5, 'No fix': null },
      (speedMps) => (locationSource.speedMps = speedMps),
    ),
    defineGroup(
      'Advance the clock',
      { '10 s': 10, '1 min': 60, '10 min': 600, '1 h': 3600 },
      environment.advanceTime,
    ),
    defineGroup('Skip days', { '1 day': 1, '7 days': 7 }, (dayCount) =>
      clock.skipTime(dayCount * 86_400_000),
    ),
    defineGroup<BluetoothAccess>(
      'Bluetooth',
      { Ask: 'undetermined', Allow: 'granted', Deny: 'denied', Off: 'poweredOff' },
      strapScanner.setAccess,
    ),
    defineGroup<LocationAccess>(
      'Location',
      { Ask: 'undetermined', Allow: 'granted', Deny: 'denied', Approximate: 'approximate' },
      (access) => (locationSource.access = access),
    ),
    defineGroup<PermissionStatus>(
      'Notifications',
      { Ask: 'undetermined', Allow: 'granted', Deny: 'denied' },
      (status) => (notifier.permission = status),
    ),
    defineGroup<HealthStoreResult>(
      'Health store',
      { Allow: 'success', Deny: 'denied', Missing: 'unavailable', Fail: 'writeFailed' },
      (result) => (healthStore.result = result),
    ),
    defineGroup('App state', { Foreground: true, Background: false }, appLifecycle.setInForeground),
    defineGroup('Disk', { Full: true, Available: false }, environment.setDiskFull),
    defineGroup(
      'Seed history (after setup)',
      { '12 weeks': 12, '3 years': 156 },
      environment.seedHistory,
    ),
  ];
}
