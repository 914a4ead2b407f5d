import sortBy from 'lodash/sortBy';
import Papa from 'papaparse';
import { formatCompactDate, type LocalDate } from '../localDate';
import type { Ride } from '../ride';
import { getLocalStartTime } from '../rideTimeline';

/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_BREAK = '\r\n';
/** Unlike papaparse's default, also matches multi-line text, leading spaces and full-width signs. */
const FORMULA_PATTERN = /^\s*[=+\-@\t\r＝＋－＠]/;

const COLUMNS: Record<string, (ride: Ride) => string | number | null> = {
  date: (ride) => ride.localDate,
  start: getLocalStartTime,
  duration_s: (ride) => ride.movingSec,
  distance_m: (ride) => (ride.distanceM === null ? null : Math.round(ride.distanceM)),
  avg_hr: (ride) => ride.avgHr,
  max_hr: (ride) => ride.maxHr,
  z1_s: (ride) => ride.secInZone.z1,
  z2_s: (ride) => ride.secInZone.z2,
  z3_s: (ride) => ride.secInZone.z3,
  z4_s: (ride) => ride.secInZone.z4,
  z5_s: (ride) => ride.secInZone.z5,
  target_zone: (ride) => ride.targetZoneAtRide,
  in_target_s: (ride) => ride.secInTarget,
  note: (ride) => ride.note,
};

export function getCsvFileName(today: LocalDate): string {
  return `rides-${formatCompactDate(today)}.csv`;
}

export function buildRidesCsv(rides: Ride[]): string {
  const columnNames = Object.keys(COLUMNS);
  const options = {
    escapeFormulae: FORMULA_PATTERN,
    quotes: columnNames.map((name) => name === 'note'),
  };
  const records = sortBy(rides, (ride) => ride.startedAtMs).map((ride) => {
    const fields = Object.values(COLUMNS).map((getField) => getField(ride));
    return Papa.unparse([fields], options);
  });
  return BYTE_ORDER_MARK + [columnNames.join(','), ...records].join(LINE_BREAK) + LINE_BREAK;
}
