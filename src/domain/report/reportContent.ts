import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import type { DateFormatter } from '../dateFormatter';
import { formatBpmRange } from '../format';
import type { LocalDate } from '../localDate';
import {
  calculateAge,
  calculateProfileMaxHr,
  getProfileTargetBand,
  type Profile,
} from '../profile';
import { getRideTargetBand, type Ride } from '../ride';
import { calculateZoneBands, getZoneBand } from '../zones';
import { calculateReport, type ReportFigures } from './report';

/** More would not fit on one line of the page. */
const MAX_LISTED_RANGE_COUNT = 2;

const CUSTOM_RANGE_SOURCES = {
  rider: 'Chosen by the rider.',
  doctor: 'From a doctor, as entered by the rider.',
  talkTest: 'Set from a ride on which the rider could talk comfortably.',
};

export interface ReportRow extends ReportFigures {
  label: string;
  /** `inTargetMin` relative to the highest week's, from 0 to 1. */
  barRatio: number;
}

/** What the preview and the PDF both show. */
export interface ReportContent {
  period: string;
  targetRange: string;
  /** The origin of `targetRange` first, then the facts that qualify it. */
  rangeNotes: string[];
  rows: ReportRow[];
  total: ReportFigures;
}

interface ReportInput {
  profile: Profile;
  /** The saved rides of `getReportQueryRange(today)`. */
  rides: Ride[];
  today: LocalDate;
  dateFormatter: DateFormatter;
}

function describeRangeSource(profile: Profile, today: LocalDate): string {
  if (profile.zoneMethod === 'custom') {
    return CUSTOM_RANGE_SOURCES[profile.customZoneSource ?? 'rider'];
  }
  // At a maximum of 100, the bounds in bpm equal the percentages.
  const percentages = formatBpmRange(getZoneBand(calculateZoneBands(100), profile.targetZone));
  const maxHrSource =
    profile.maxHrOverride === null
      ? `estimated for age ${calculateAge(profile.birthYear, today)}`
      : 'entered by the rider';
  return `${percentages}% of a maximum of ${calculateProfileMaxHr(profile, today)} bpm, ${maxHrSource}.`;
}

/** A ride's minutes in zone refer to its own target band, which can differ from `targetRange`. */
function describeOtherRanges(rides: Ride[], targetRange: string): string | null {
  const bands = rides.map(getRideTargetBand).filter((band) => formatBpmRange(band) !== targetRange);
  const ranges = uniq(sortBy(bands, (band) => band.lowBpm).map(formatBpmRange));
  if (ranges.length === 0) return null;
  if (ranges.length <= MAX_LISTED_RANGE_COUNT) {
    return `Earlier rides used ${ranges.join(' and ')} bpm.`;
  }
  const span = formatBpmRange({
    lowBpm: Math.min(...bands.map((band) => band.lowBpm)),
    highBpm: Math.max(...bands.map((band) => band.highBpm)),
  });
  return `Earlier rides used ${ranges.length} ranges within ${span} bpm.`;
}

export function buildReportContent({
  profile,
  rides,
  today,
  dateFormatter,
}: ReportInput): ReportContent {
  const report = calculateReport(rides, today);
  const { startDate, endDate } = report.range;
  const targetRange = formatBpmRange(getProfileTargetBand(profile, today));
  const highestWeekMin = Math.max(1, ...report.weeks.map((week) => week.inTargetMin));
  return {
    period: `${dateFormatter.formatFullDate(startDate)} – ${dateFormatter.formatFullDate(endDate)}`,
    targetRange,
    rangeNotes: [
      describeRangeSource(profile, today),
      describeOtherRanges(report.rides, targetRange),
      profile.upperLimitBpm === null ? null : `Upper limit: ${profile.upperLimitBpm} bpm.`,
      profile.takesHrMedication ? 'The rider reports medication that affects heart rate.' : null,
    ].filter((note) => note !== null),
    rows: report.weeks.map((week) => ({
      ...week,
      label: dateFormatter.formatDateRange(week),
      barRatio: week.inTargetMin / highestWeekMin,
    })),
    total: report.total,
  };
}
