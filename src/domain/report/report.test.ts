import { buildRide } from '../../../test/builders';
import { buildRidesOnDates } from '../../../test/programBuilders';
import { calculateReport } from './report';

const TODAY = '2027-05-13';

function buildMeasuredRide(avgHr: number, measuredSec: number) {
  const secInZone = { z1: measuredSec / 2, z2: 0, z3: 0, z4: 0, z5: 0 };
  return buildRide({ avgHr, secInZone, secBelowZones: measuredSec / 2 });
}

test('covers twelve Monday weeks up to today when this week has a ride', () => {
  const { weeks } = calculateReport([buildRide()], TODAY);

  expect(weeks).toHaveLength(12);
  expect(weeks[0]).toMatchObject({ startDate: '2027-02-22', endDate: '2027-02-28' });
  expect(weeks[11]).toMatchObject({ startDate: '2027-05-10', endDate: '2027-05-13' });
});

test('ends last Sunday when this week has no ride', () => {
  const { range } = calculateReport([buildRide({ localDate: '2027-05-09' })], TODAY);

  expect(range).toEqual({ startDate: '2027-02-15', endDate: '2027-05-09' });
});

test('excludes a ride before the first week from the total', () => {
  const rides = buildRidesOnDates(['2027-02-21', '2027-02-22', TODAY]);

  expect(calculateReport(rides, TODAY).total.rideCount).toBe(2);
});

test('weights avgHr by the time with heart-rate samples', () => {
  const rides = [buildMeasuredRide(100, 1800), buildMeasuredRide(120, 600)];

  expect(calculateReport(rides, TODAY).weeks[11].avgHr).toBe(105);
});

test("takes the highest maxHr of a week's rides", () => {
  const rides = [131, null, 142, 99].map((maxHr) => buildRide({ maxHr }));

  expect(calculateReport(rides, TODAY).weeks[11].maxHr).toBe(142);
});

test('counts a ride without samples and leaves avgHr and maxHr null', () => {
  const { weeks } = calculateReport([buildRide({ avgHr: null, maxHr: null })], TODAY);

  expect(weeks[11]).toMatchObject({ rideCount: 1, avgHr: null, maxHr: null });
});

test('totals the whole minutes of each week', () => {
  const rides = buildRidesOnDates(['2027-05-03', TODAY], { secInTarget: 119 });

  expect(calculateReport(rides, TODAY).total.inTargetMin).toBe(2);
});
