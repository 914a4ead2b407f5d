import { setImmediate as flushPromises } from 'node:timers/promises';
import { createFakeClock } from '../../dev/fakes/clock';

export { flushPromises };

export function createTestClock() {
  const clock = createFakeClock({ epochMs: Date.parse('2027-05-13T09:00:00Z'), utcOffsetMin: 0 });
  return {
    ...clock,
    /** Emits one tick per second, and lets pending promises settle around each. */
    async advanceTime(durationSec) {
      await flushPromises();
      for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec++) {
        clock.emitTick();
        await flushPromises();
      }
    },
  };
}
