import fc from 'fast-check';
import Papa from 'papaparse';
import { buildRide } from '../../../test/builders';
import type { Ride } from '../ride';
import { buildRidesCsv, getCsvFileName } from './csv';

function exportAndParse(rides: Partial<Ride>[]) {
  const csv = buildRidesCsv(rides.map((ride) => buildRide(ride)));
  return Papa.parse<Record<string, string>>(csv, {
    header: true,
    skipEmptyLines: true,
    delimiter: ',',
    newline: '\r\n',
  }).data;
}

test('matches the golden file', () => {
  const rides = [
    buildRide({ localDate: '2027-05-11', distanceM: 14_812.6, note: 'Café, "Eco" 🚲\nwindy' }),
    buildRide({
      localDate: '2027-05-13',
      startedAtMs: Date.parse('2027-05-12T22:05:09Z'),
      utcOffsetMin: 120,
      movingSec: 75,
      distanceM: null,
      avgHr: null,
      maxHr: null,
      secInZone: { z1: 0, z2: 0, z3: 0, z4: 0, z5: 0 },
      targetZoneAtRide: 1,
      secInTarget: 0,
    }),
    buildRide({
      localDate: '2027-05-14',
      secInZone: { z1: 10, z2: 20, z3: 30, z4: 40, z5: 50 },
      secInTarget: 25,
      note: '=1+1',
    }),
  ];

  expect(buildRidesCsv(rides)).toBe(
    '\uFEFFdate,start,duration_s,distance_m,avg_hr,max_hr,z1_s,z2_s,z3_s,z4_s,z5_s,target_zone,in_target_s,note\r\n' +
      '2027-05-11,08:00:00,1800,14813,108,128,300,1200,300,0,0,2,1200,"Café, ""Eco"" 🚲\nwindy"\r\n' +
      '2027-05-13,00:05:09,75,,,,0,0,0,0,0,1,0,\r\n' +
      `2027-05-14,08:00:00,1800,9000,108,128,10,20,30,40,50,2,25,"'=1+1"\r\n`,
  );
});

test('orders rides by their start in the hour that daylight saving repeats', () => {
  const localDate = '2027-10-31';

  const rows = exportAndParse([
    { localDate, startedAtMs: Date.parse('2027-10-31T01:10:00Z'), utcOffsetMin: 60 },
    { localDate, startedAtMs: Date.parse('2027-10-31T00:30:00Z'), utcOffsetMin: 120 },
  ]);

  expect(rows.map((row) => row.start)).toEqual(['02:30:00', '02:10:00']);
});

test.each(['hills, wind', 'the "long" way', 'one\r\ntwo', '🚴‍♀️ Zürich', 'wind = 5', 'a;b\tc'])(
  'preserves the note %j',
  (note) => {
    expect(exportAndParse([{ note }])).toMatchObject([{ note }]);
  },
);

test.each(['=SUM(A1)', '+1', '-5 degrees', '@home', '=1\n+2', ' =1', '\tnote', '＝1'])(
  'prefixes the note %j with an apostrophe',
  (note) => {
    expect(exportAndParse([{ note }])).toMatchObject([{ note: `'${note}` }]);
  },
);

test('keeps any note within one field', () => {
  const noteArbitrary = fc.string({ unit: fc.constantFrom('a', ',', '"', '\r', '\n', ' ', '=') });

  fc.assert(
    fc.property(noteArbitrary, (text) => {
      const note = `a${text}`;
      expect(exportAndParse([{ note }])).toMatchObject([{ note }]);
    }),
    { seed: 1 },
  );
});

test('names the file rides-YYYYMMDD.csv', () => {
  expect(getCsvFileName('2027-05-03')).toBe('rides-20270503.csv');
});
