import { setup } from 'xstate';

export type RideCommand =
  'start' | 'recover' | 'pause' | 'resume' | 'end' | 'continue' | 'save' | 'discard';

/** Defines which commands each phase accepts. The recorder ignores every other command. */
export const rideMachine = setup({
  types: { events: {} as { type: RideCommand } },
}).createMachine({
  id: 'ride',
  initial: 'idle',
  states: {
    idle: { on: { start: 'riding', recover: 'interrupted' } },
    riding: { on: { pause: 'paused', end: 'ended', discard: 'idle' } },
    paused: { on: { resume: 'riding', end: 'ended', discard: 'idle' } },
    ended: { on: { continue: 'riding', save: 'idle', discard: 'idle' } },
    interrupted: { on: { continue: 'riding', save: 'idle', discard: 'idle' } },
  },
});
