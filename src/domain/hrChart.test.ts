import { buildRide } from '../../test/builders';
import { getHrReadout, splitIntoSegments } from './hrChart';
import type { Ride } from './ride';

describe('splitIntoSegments', () => {
  function listSegmentTimes(ride: Partial<Ride>, timesSec: number[]) {
    const points = timesSec.map((t) => ({ t, bpm: 108 }));
    return splitIntoSegments(buildRide(ride), points).map((segment) => segment.map(({ t }) => t));
  }

  test('connects samples that are 10 s apart', () => {
    expect(listSegmentTimes({ movingSec: 100 }, [0, 10])).toEqual([[0, 10]]);
  });

  test('splits between samples that are 11 s apart', () => {
    expect(listSegmentTimes({ movingSec: 100 }, [0, 11, 12])).toEqual([[0], [11, 12]]);
  });

  test('splits at a pause shorter than the signal timeout', () => {
    const pauses = [{ startSec: 1, endSec: 3 }];

    expect(listSegmentTimes({ movingSec: 100, pauses }, [0, 1, 4])).toEqual([[0, 1], [4]]);
  });

  test('connects distant points within one bucket of a 10-hour ride', () => {
    expect(listSegmentTimes({ movingSec: 36_000 }, [0, 90, 180, 181])).toEqual([[0, 90, 180, 181]]);
  });
});

describe('getHrReadout', () => {
  const ride = buildRide({ movingSec: 100, pauses: [{ startSec: 60, endSec: 80 }] });
  const segments = [
    [
      { t: 10, bpm: 101 },
      { t: 15, bpm: 109 },
    ],
    [{ t: 60, bpm: 120 }],
  ];

  test('returns the nearest point', () => {
    expect(getHrReadout(ride, segments, 13)).toEqual({ kind: 'sample', t: 15, bpm: 109 });
  });

  test("returns 'noSignal' between two segments", () => {
    expect(getHrReadout(ride, segments, 40)).toEqual({ kind: 'noSignal', t: 40 });
  });

  test("returns 'paused' within a pause", () => {
    expect(getHrReadout(ride, segments, 61)).toEqual({ kind: 'paused', t: 61 });
  });
});
