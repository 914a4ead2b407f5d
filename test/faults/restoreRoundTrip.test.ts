import fc from 'fast-check';
import { listRidesWithSamples, restoreBackup } from '../backups';
import { createConfiguredDevice, createTestDevice } from '../testDevice';
import { launchServices } from '../testRide';
import { runStep, stepsArbitrary } from './rideSteps';

// Validation that is stricter than the recorder would discard an undamaged ride.
test('restores unchanged every ride that random events produce', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const ride = launchServices(await createConfiguredDevice());
    ride.recorder.startRide();
    for (const step of steps) await runStep(ride, step);
    ride.device.setDiskFull(false);
    ride.recorder.endRide();
    ride.recorder.saveRide('');
    const [expectedRide] = listRidesWithSamples(ride.device);
    const newDevice = await createTestDevice();

    await restoreBackup(newDevice, ride.device.exportBytes());

    expect(listRidesWithSamples(newDevice)).toEqual([expectedRide]);
  });

  await fc.assert(property, { seed: 20270513, numRuns: 30 });
});
