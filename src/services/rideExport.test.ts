import { tcx as parseTcx } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import sumBy from 'lodash/sumBy';
import { createConfiguredDevice } from '../../test/testDevice';
import { launchServices } from '../../test/testRide';

/** Records 60 s at 100 bpm, a pause of 30 s, 20 s without signal and 60 s at 120 bpm. */
async function recordAndShareTcx(locationAccess: 'granted' | 'denied') {
  const app = launchServices(await createConfiguredDevice());
  const { device, recorder, services } = app;
  device.locationSource.access = locationAccess;
  recorder.startRide();
  await app.sendBpm(100, 60);
  recorder.pauseRide();
  await app.sendBpm(null, 30);
  recorder.resumeRide();
  await app.sendBpm(null, 20);
  await app.sendBpm(120, 60);
  recorder.endRide();
  recorder.saveRide('Hills <& wind>');
  const [ride] = device.rideRepository.listSavedRides();

  await services.rideExport.shareTcx(ride);

  const content = String(device.fileSharing.sharedFiles[0].content);
  return { ride, tcxDocument: new DOMParser().parseFromString(content, 'text/xml') };
}

describe('a third-party TCX parser', () => {
  async function recordAndParseLaps() {
    const { ride, tcxDocument } = await recordAndShareTcx('granted');
    return { ride, laps: parseTcx(tcxDocument).features.map((feature) => feature.properties) };
  }

  test('reads the same ride time', async () => {
    const { ride, laps } = await recordAndParseLaps();

    expect(ride.movingSec).toBe(140);
    expect(laps.map((lap) => lap.totalTimeSeconds)).toEqual([60, 80]);
  });

  test('reads the same distance', async () => {
    const { ride, laps } = await recordAndParseLaps();

    expect(ride.distanceM).toBeCloseTo(690, -1);
    expect(sumBy(laps, (lap) => lap.distanceMeters)).toBeCloseTo(ride.distanceM, 0);
  });

  test('reads the same heart rates', async () => {
    const { ride, laps } = await recordAndParseLaps();

    expect(ride).toMatchObject({ avgHr: 110, maxHr: 120 });
    expect(laps).toMatchObject([
      { avgHeartRate: 100, maxHeartRate: 100 },
      { avgHeartRate: 120, maxHeartRate: 120 },
    ]);
  });

  test('reads no trackpoint during the pause', async () => {
    const { laps } = await recordAndParseLaps();

    const times = laps.flatMap((lap) => lap.coordinateProperties.times);
    expect(times.slice(59, 61)).toEqual(['2027-05-13T09:01:00.000Z', '2027-05-13T09:01:31.000Z']);
  });

  test('reads no heart rate during the loss of signal', async () => {
    const { laps } = await recordAndParseLaps();

    expect(laps[1].coordinateProperties.heart).toEqual([
      ...Array(20).fill(null),
      ...Array(60).fill(120),
    ]);
  });
});

// The GeoJSON parser skips a lap without positions, so these tests read the XML elements.
describe('a TCX file without location', () => {
  test.each([
    ['TotalTimeSeconds', ['60', '80']],
    ['Position', []],
    ['HeartRateBpm', [...Array(60).fill('100'), ...Array(60).fill('120')]],
    ['Notes', ['Hills <& wind>']],
  ])('has the expected %s elements', async (tagName, expectedTexts) => {
    const { tcxDocument } = await recordAndShareTcx('denied');

    const elements = Array.from(tcxDocument.getElementsByTagName(tagName));
    expect(elements.map((element) => element.textContent)).toEqual(expectedTexts);
  });
});
