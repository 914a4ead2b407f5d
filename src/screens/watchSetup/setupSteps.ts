import type { WatchSetupStage } from '../../domain/watchSetupStage';
import type { WatchDisplayName } from './WatchIllustration';

export type StepState = 'done' | 'current' | 'upcoming';

export interface SetupStep {
  title: string;
  instruction: string;
  /** Shown when the step stays current until the timeout. */
  help: string | null;
  displayName: WatchDisplayName;
  /** The step is current in this stage, and done in every later one. */
  stage: WatchSetupStage;
}

/** The watch app asks for access only after Start, so that step comes last. */
export const SETUP_STEPS: SetupStep[] = [
  {
    title: 'Install the watch app',
    instruction: 'In your iPhone’s Watch app, tap Install beside E\u00A0Bike Heart Rate.',
    help: 'Can’t find it? In the Watch app, tap My Watch and scroll down to Available Apps. Installing can take a few minutes.',
    displayName: 'install',
    stage: 'notInstalled',
  },
  {
    title: 'Open it on your watch',
    instruction: 'Press the Digital Crown, then tap E\u00A0Bike Heart Rate.',
    help: 'We can’t reach your watch yet. Unlock it, keep it near your iPhone and check that Bluetooth is on.',
    displayName: 'appGrid',
    stage: 'notOpen',
  },
  {
    title: 'Tap Start',
    instruction: 'It’s the green button on your watch.',
    help: null,
    displayName: 'start',
    stage: 'waiting',
  },
  {
    title: 'Allow heart-rate access',
    instruction: 'When your watch asks, turn on Workouts and Heart Rate.',
    help: 'No heart rate yet? Wear your watch snugly. In its Settings, open Health, then Apps, and allow Workouts and Heart Rate for this app.',
    displayName: 'permission',
    stage: 'waiting',
  },
];

const STAGE_ORDER: WatchSetupStage[] = [
  'notPaired',
  'notInstalled',
  'notOpen',
  'waiting',
  'receiving',
];

export function getStepState(step: SetupStep, stage: WatchSetupStage | null): StepState {
  if (stage === step.stage) return 'current';
  return stage && STAGE_ORDER.indexOf(stage) > STAGE_ORDER.indexOf(step.stage)
    ? 'done'
    : 'upcoming';
}
