import { buildBpmSequence } from '../../dev/scenarios';
import { createRecording } from '../../src/domain/recording/recording';
import type { HrSample, Ride } from '../../src/domain/ride';
import { buildRide } from '../../test/builders';
import type { AppDriver } from '../appDriver';
import { defineScreenState } from '../screenState';

const PAUSE = { startSec: 1260, endSec: 1440 };
const SIGNAL_LOSS = { startSec: 2080, endSec: 2170 };
const LOOP_BPMS = buildBpmSequence({
  startBpm: 80,
  segments: [
    { durationSec: 260, endBpm: 104 },
    { durationSec: 480, endBpm: 112 },
    { durationSec: 150, endBpm: 137 },
    { durationSec: 190, endBpm: 107 },
    { durationSec: 180, endBpm: 111 },
    { durationSec: 180, endBpm: 91 },
    { durationSec: 140, endBpm: 108 },
    { durationSec: 230, endBpm: 123 },
    { durationSec: 160, endBpm: 106 },
    { durationSec: 560, endBpm: 111 },
    { durationSec: 170, endBpm: 92 },
  ],
});

function buildSample(bpm: number, t: number): HrSample {
  if (bpm < 97) return { t, bpm, state: 'low' };
  return { t, bpm, state: bpm > 119 ? 'high' : 'in' };
}

/** Opens a ride with one pause and one loss of signal. */
async function openRide(app: AppDriver, overrides: Partial<Ride> = {}, bpms = LOOP_BPMS) {
  const hrSamples = bpms
    .flatMap((bpm, t) => (bpm === null ? [] : buildSample(bpm, t)))
    .filter(({ t }) => [PAUSE, SIGNAL_LOSS].every((gap) => t <= gap.startSec || t > gap.endSec));
  const samples = { hrSamples, locationSamples: [] };
  const baseRide = buildRide({ movingSec: bpms.length, pauses: [PAUSE] });
  const totals = createRecording(baseRide, samples).getTotals(bpms.length);
  const note = 'River loop, Eco most of the way';
  const ride = { ...baseRide, ...totals, distanceM: totals.movingSec * 5.9, note, ...overrides };
  await app.launchConfigured({
    path: `/rides/${ride.id}`,
    platform: ride.healthSyncError === 'unavailable' ? 'android' : 'ios',
    profile: { healthSaveOn: ride.healthSyncState !== 'off' },
    rides: [{ ride, samples }],
  });
}

async function scrollToEnd(app: AppDriver) {
  await app.page.getByRole('button', { name: 'Delete ride' }).hover();
}

defineScreenState('ride-detail--gaps-and-pauses', async (app) => {
  await openRide(app);
  await app.expectText('Your zone, 100–116');
});

defineScreenState('ride-detail--touched-chart', async (app) => {
  await openRide(app);
  await app.page.getByTestId('chart-scrubber').click({ position: { x: 90, y: 80 } });
  await app.expectText(/^13\d bpm$/);
});

defineScreenState('ride-detail--ten-hours', async (app) => {
  await openRide(app, { note: null }, Array(14).fill(LOOP_BPMS).flat());
  await app.expectText('9 h');
});

defineScreenState('ride-detail--no-heart-rate', async (app) => {
  await openRide(app, { distanceM: null }, Array(1800).fill(null));
  await app.expectText('No heart rate to chart');
});

defineScreenState('ride-detail--editing-note', async (app) => {
  await openRide(app);
  await app.pressControl(/^Your note/);
  await app.fillField('Note', 'River loop, Eco most of the way. Needed Tour on the bridge.');
  await app.expectText('Save note');
});

defineScreenState('ride-detail--health-pending', async (app) => {
  await openRide(app, { healthSyncState: 'saved' });
  await app.runInApp(({ ports }) => (ports.healthStore.isUnresponsive = true));
  await app.pressControl('Send again');
  await app.expectText('Saving to Apple Health…');
});

defineScreenState('ride-detail--health-saved', async (app) => {
  await openRide(app, { healthSyncState: 'saved' });
  await scrollToEnd(app);
  await app.expectText('Saved to Apple Health');
});

for (const healthSyncError of ['denied', 'unavailable'] as const) {
  defineScreenState(`ride-detail--health-${healthSyncError}`, async (app) => {
    await openRide(app, { healthSyncState: 'failed', healthSyncError });
    await app.expectText('Try again');
  });
}

defineScreenState('ride-detail--share-failure', async (app) => {
  await openRide(app);
  await app.runInApp(({ ports }) => (ports.fileSharing.isFailing = true));
  await app.pressControl(/^Share this ride/);
  await scrollToEnd(app);
  await app.expectText(/couldn’t share this ride/);
});

defineScreenState('ride-detail--delete-confirmation', async (app) => {
  await openRide(app, { healthSyncState: 'saved' });
  await app.pressControl('Delete ride');
  await app.expectText('Delete this ride?');
});

defineScreenState('ride-detail--not-found', async (app) => {
  await app.launchConfigured({ path: '/rides/unknown' });
  await app.expectText('We can’t find this ride');
});
