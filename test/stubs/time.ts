import { setImmediate as flushPromises } from 'node:timers/promises';
import { createFakeClock, type FakeClock } from '../../dev/fakes/clock';
import { TEST_EPOCH_MS } from '../builders';

export { flushPromises };

/** Emits one tick per second, and lets pending promises settle around each. */
export async function emitTicks(clock: FakeClock, durationSec: number) {
  await flushPromises();
  for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec++) {
    clock.emitTick();
    await flushPromises();
  }
}

export function createTestClock() {
  const clock = createFakeClock({ epochMs: TEST_EPOCH_MS, utcOffsetMin: 0 });
  return { ...clock, advanceTime: (durationSec: number) => emitTicks(clock, durationSec) };
}
