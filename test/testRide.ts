import type { RideSnapshot } from '../src/domain/activeRide';
import type { CueKind } from '../src/domain/cue';
import type { Ride } from '../src/domain/ride';
import { createServices, type Services } from '../src/services/createServices';
import type { RideRecorder } from '../src/services/ride/rideRecorder';
import {
  createConfiguredDevice,
  type ConfiguredDeviceOptions,
  type TestDevice,
} from './testDevice';

/** The real services of one process, without screens. The default target band is 100–116 bpm. */
export interface TestRide {
  device: TestDevice;
  services: Services;
  recorder: RideRecorder;
  /** Sends one reading at the end of each second. Null sends none. */
  sendBpm(bpm: number | null, durationSec: number): Promise<void>;
  getSnapshot(): RideSnapshot;
  /** The ride of the phases 'ended' and 'interrupted'. */
  getStoppedRide(): Ride;
  /** The cues that reached the audio output, with their seconds from the launch. */
  listCues(): [number, CueKind][];
  listHeldResources(): string[];
  relaunchProcess(options?: { downtimeSec: number }): Promise<TestRide>;
}

export function launchServices(device: TestDevice): TestRide {
  const launchMs = device.clock.getMonotonicMs();
  const services = createServices(device);
  const recorder = services.rideRecorder;

  return {
    device,
    services,
    recorder,
    relaunchProcess: async (options) => launchServices(await device.killProcess(options)),
    listCues: () =>
      device.audioOutput.playedCues.map((cue) => [(cue.monotonicMs - launchMs) / 1000, cue.kind]),

    async sendBpm(bpm, durationSec) {
      device.strapSource.setBpm(bpm);
      await device.advanceTime(durationSec);
    },

    getSnapshot() {
      const state = recorder.store.getState();
      if ('snapshot' in state) return state.snapshot;
      throw new Error(`phase must be 'recording', received '${state.phase}'`);
    },

    getStoppedRide() {
      const state = recorder.store.getState();
      if ('ride' in state) return state.ride;
      throw new Error(`phase must be 'ended' or 'interrupted', received '${state.phase}'`);
    },

    listHeldResources() {
      const isHeldByName = {
        audio: device.audioOutput.isSessionOpen,
        background: device.backgroundSession.isRunning,
        location: device.locationSource.isUpdating(),
        wakeLock: device.screenWakeLock.isHeld,
      };
      return Object.entries(isHeldByName).flatMap(([name, isHeld]) => (isHeld ? name : []));
    },
  };
}

/** Starts a ride at second 0, before the strap has sent a reading. */
export async function startTestRide(options?: ConfiguredDeviceOptions): Promise<TestRide> {
  const ride = launchServices(await createConfiguredDevice(options));
  ride.recorder.startRide();
  await ride.device.advanceTime(0);
  return ride;
}
