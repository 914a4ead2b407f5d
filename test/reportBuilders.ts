import { createDateFormatter } from '../src/domain/dateFormatter';
import type { Profile } from '../src/domain/profile';
import { buildReportContent } from '../src/domain/report/reportContent';
import type { Ride } from '../src/domain/ride';
import { buildProfile, buildRide } from './builders';

interface TestReportOptions {
  profile?: Partial<Profile>;
  rides?: Ride[];
  languageTag?: string;
}

/** The report of Thursday 13 May 2027. */
export function buildTestReport({
  profile,
  rides = [buildRide()],
  languageTag = 'en-GB',
}: TestReportOptions = {}) {
  return buildReportContent({
    profile: buildProfile(profile),
    rides,
    today: '2027-05-13',
    dateFormatter: createDateFormatter({ languageTag, regionCode: null, uses24HourClock: null }),
  });
}
