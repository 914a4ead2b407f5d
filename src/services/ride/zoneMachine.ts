import { assertEvent, assign, setup } from 'xstate';
import { getOffsetFromRange, type BpmRange } from '../../domain/zones';

const HOLD_MS = 5000;
const EXIT_MARGIN_BPM = 3;

type BandPosition = 'low' | 'in' | 'high';
type LimitPosition = 'above' | 'within';

/** A position of the bpm. It can change the state once it has lasted `HOLD_MS`. */
interface Candidate<Position> {
  position: Position;
  sinceMs: number;
  hasHeld: boolean;
}

interface ZoneContext {
  targetBand: BpmRange;
  band: Candidate<BandPosition> | null;
  limit: Candidate<LimitPosition> | null;
}

type ZoneEvent =
  | { type: 'measure'; bpm: number; upperLimitBpm: number | null; nowMs: number }
  | { type: 'loseSignal' }
  | { type: 'resume' };

function getBandPosition(bpm: number, band: BpmRange, marginBpm: number): BandPosition {
  const offsetBpm = getOffsetFromRange(bpm, band);
  if (Math.abs(offsetBpm) <= marginBpm) return 'in';
  return offsetBpm > 0 ? 'high' : 'low';
}

function updateCandidate<Position>(
  candidate: Candidate<Position> | null,
  position: Position,
  nowMs: number,
): Candidate<Position> {
  const sinceMs = candidate?.position === position ? candidate.sinceMs : nowMs;
  return { position, sinceMs, hasHeld: nowMs - sinceMs >= HOLD_MS };
}

const TO_LOW = { guard: { type: 'hasBandHeld', params: 'low' }, target: 'low' } as const;
const TO_IN = { guard: { type: 'hasBandHeld', params: 'in' }, target: 'in' } as const;
const TO_HIGH = { guard: { type: 'hasBandHeld', params: 'high' }, target: 'high' } as const;
const TO_ABOVE_LIMIT = {
  guard: { type: 'hasLimitHeld', params: 'above' },
  target: 'aboveLimit',
} as const;
const MEASURE_WITHOUT_MARGIN = { type: 'updateCandidates', params: { marginBpm: 0 } } as const;

/** The zone hysteresis. Its state value is an `HrState`, and time arrives only in its events. */
export const zoneMachine = setup({
  types: { context: {} as ZoneContext, events: {} as ZoneEvent, input: {} as BpmRange },
  guards: {
    hasBandHeld: ({ context: { band } }, position: BandPosition) =>
      band?.position === position && band.hasHeld,
    hasLimitHeld: ({ context: { limit } }, position: LimitPosition) =>
      limit?.position === position && limit.hasHeld,
  },
  actions: {
    updateCandidates: assign(({ context, event }, { marginBpm }: { marginBpm: number }) => {
      assertEvent(event, 'measure');
      const { bpm, upperLimitBpm, nowMs } = event;
      const bandPosition = getBandPosition(bpm, context.targetBand, marginBpm);
      const limitPosition = bpm > (upperLimitBpm ?? Infinity) ? 'above' : 'within';
      return {
        band: updateCandidate(context.band, bandPosition, nowMs),
        limit: updateCandidate(context.limit, limitPosition, nowMs),
      };
    }),
  },
}).createMachine({
  id: 'zone',
  context: ({ input }) => ({ targetBand: input, band: null, limit: null }),
  initial: 'reading',
  on: {
    measure: { actions: MEASURE_WITHOUT_MARGIN },
    loseSignal: { target: '.noSignal', actions: assign({ band: null, limit: null }) },
    resume: { target: '.reading', actions: assign({ band: null }) },
  },
  states: {
    noSignal: { on: { measure: { target: 'reading', actions: MEASURE_WITHOUT_MARGIN } } },
    reading: { always: [TO_ABOVE_LIMIT, TO_LOW, TO_IN, TO_HIGH] },
    low: { always: [TO_ABOVE_LIMIT, TO_IN, TO_HIGH] },
    in: {
      on: {
        measure: { actions: { type: 'updateCandidates', params: { marginBpm: EXIT_MARGIN_BPM } } },
      },
      always: [TO_ABOVE_LIMIT, TO_LOW, TO_HIGH],
    },
    high: { always: [TO_ABOVE_LIMIT, TO_LOW, TO_IN] },
    aboveLimit: { always: { guard: { type: 'hasLimitHeld', params: 'within' }, target: 'high' } },
  },
});
