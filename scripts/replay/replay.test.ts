import { parseReplayArguments } from './replayArguments';
import { replayTrace } from './replayTrace';
import { parseTrace } from './trace';

const HEADER = 't_s,bpm,lat,lon,speed_mps,accuracy_m,altitude_m';

test('parses the arguments with standard cues as the default', () => {
  expect(parseReplayArguments(['--target', '124-141', 'ride.csv'])).toEqual({
    targetBand: { lowBpm: 124, highBpm: 141 },
    cueFrequency: 'standard',
    tracePath: 'ride.csv',
  });
});

test.each([
  ['ride.csv', '--target must be two increasing heart rates'],
  ['--target 141-124 ride.csv', 'received "141-124"'],
  ['--target 124-141', 'Expected 1 trace path, received 0'],
  ['--target 124-141 --cues few ride.csv', '--cues must be standard or reduced, received "few"'],
])('rejects the arguments %s', (commandLine, expectedMessage) => {
  expect(() => parseReplayArguments(commandLine.split(' '))).toThrow(expectedMessage);
});

test('parses a trace with a byte order mark, CRLF and empty fields', () => {
  expect(parseTrace(`\uFEFF${HEADER}\r\n0, 90,,,,,\r\n1,,45,7,,,\r\n`)).toEqual([
    { tSec: 0, bpm: 90, fix: null },
    { tSec: 1, bpm: null, fix: { lat: 45, lon: 7, speedMps: null, accuracyM: 5, altitudeM: null } },
  ]);
});

test.each([
  ['line 1: the header must be', 'time,hr\n0,90'],
  ['has no rows', HEADER],
  ['line 2: expected 7 fields, received 2', `${HEADER}\n0,90`],
  ['line 2: bpm must be a number or empty, received "n/a"', `${HEADER}\n0,n/a,,,,,`],
  ['line 2: lon must not be empty', `${HEADER}\n0,90,45,,,,`],
  ['line 3: t_s must be an integer of at least 6', `${HEADER}\n5,90,,,,,\n5,90,,,,,`],
])('rejects a trace with "%s"', (expectedMessage, csv) => {
  expect(() => parseTrace(csv)).toThrow(expectedMessage);
});

test('replays a gap in tSec as a pause, and reports cues on the time axis of the trace', async () => {
  const timesSec = [100, 101, 102, 200, 201, 202, 203, 204, 205];
  const rows = timesSec.map((tSec) => ({ tSec, bpm: 150, fix: null }));

  const result = await replayTrace(rows, {
    targetBand: { lowBpm: 124, highBpm: 141 },
    cueFrequency: 'standard',
  });

  expect(result).toEqual({
    durationSec: 8,
    distanceM: null,
    avgHr: 150,
    maxHr: 150,
    secInTarget: 0,
    cues: [{ tSec: 205, kind: 'high' }],
  });
});
