import { buildHrSamples, buildLocationSamples, buildRide } from '../../../test/builders';
import { buildRideTcx, getTcxFileName } from './tcx';

const NO_SAMPLES = { hrSamples: [], locationSamples: [] };

function getNotesXml(note: string) {
  return /<Notes>(.*)<\/Notes>/s.exec(buildRideTcx(buildRide({ note }), NO_SAMPLES))[1];
}

test("writes the elements in the order of Garmin's schema", () => {
  const expectedXml = `<?xml version="1.0" encoding="UTF-8"?>
    <TrainingCenterDatabase xmlns="http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2">
      <Activities>
        <Activity Sport="Biking">
          <Id>2027-05-13T08:00:00.000Z</Id>
          <Lap StartTime="2027-05-13T08:00:00.000Z">
            <TotalTimeSeconds>2</TotalTimeSeconds>
            <DistanceMeters>5</DistanceMeters>
            <Calories>0</Calories>
            <AverageHeartRateBpm><Value>108</Value></AverageHeartRateBpm>
            <MaximumHeartRateBpm><Value>108</Value></MaximumHeartRateBpm>
            <Intensity>Active</Intensity>
            <TriggerMethod>Manual</TriggerMethod>
            <Track>
              <Trackpoint>
                <Time>2027-05-13T08:00:00.000Z</Time>
                <HeartRateBpm><Value>108</Value></HeartRateBpm>
              </Trackpoint>
              <Trackpoint>
                <Time>2027-05-13T08:00:01.000Z</Time>
                <Position>
                  <LatitudeDegrees>45.000045</LatitudeDegrees>
                  <LongitudeDegrees>7.5</LongitudeDegrees>
                </Position>
                <AltitudeMeters>120</AltitudeMeters>
                <DistanceMeters>0</DistanceMeters>
                <HeartRateBpm><Value>108</Value></HeartRateBpm>
              </Trackpoint>
              <Trackpoint>
                <Time>2027-05-13T08:00:02.000Z</Time>
                <Position>
                  <LatitudeDegrees>45.00009</LatitudeDegrees>
                  <LongitudeDegrees>7.5</LongitudeDegrees>
                </Position>
                <DistanceMeters>5</DistanceMeters>
              </Trackpoint>
            </Track>
          </Lap>
          <Notes>River loop</Notes>
        </Activity>
      </Activities>
    </TrainingCenterDatabase>`;
  const [firstFix, secondFix] = buildLocationSamples({ startSec: 1, durationSec: 2 });

  const tcx = buildRideTcx(buildRide({ movingSec: 2, note: 'River loop' }), {
    hrSamples: buildHrSamples({ durationSec: 2 }),
    locationSamples: [firstFix, { ...secondFix, altitudeM: null }],
  });

  expect(tcx).toBe(expectedXml.replaceAll(/\n */g, ''));
});

test('writes no Track, heart rate or Notes element for a ride without them', () => {
  expect(buildRideTcx(buildRide(), NO_SAMPLES)).not.toMatch(/<Track|HeartRate|<Notes/);
});

test('escapes markup in a note', () => {
  expect(getNotesXml('</Notes>&amp;]]>')).toBe('&lt;/Notes&gt;&amp;amp;]]&gt;');
});

test('removes the characters that XML forbids from a note', () => {
  expect(getNotesXml('a\u0000b\u001Bc\uFFFEd\uD83De')).toBe('abcde');
});

test('preserves emoji, tabs and line breaks in a note', () => {
  expect(getNotesXml('Café 🚲\n\twindy')).toBe('Café 🚲\n\twindy');
});

test('names the file after the local start time', () => {
  expect(getTcxFileName(buildRide({ utcOffsetMin: 330 }))).toBe('ride-20270513-133000.tcx');
});
