import { z } from 'zod';

/** `ts` is the send time in epoch seconds. */
const hrMessageSchema = z.object({ type: z.literal('hr'), bpm: z.number(), ts: z.number() });

interface WatchReading {
  bpm: number;
  sentAtEpochMs: number;
}

/** Returns null for anything but a well-formed `hr` message. */
export function parseWatchMessage(message: unknown): WatchReading | null {
  const { data } = hrMessageSchema.safeParse(message);
  return data ? { bpm: Math.round(data.bpm), sentAtEpochMs: Math.round(data.ts * 1000) } : null;
}
