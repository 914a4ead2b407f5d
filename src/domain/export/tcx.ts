import XmlBuilder from 'fast-xml-builder';
import round from 'lodash/round';
import { formatCompactDate } from '../localDate';
import type { Ride, RideSamples } from '../ride';
import { getLocalStartTime } from '../rideTimeline';
import { splitIntoLaps, type Lap, type Trackpoint } from './laps';

const TCX_NAMESPACE = 'http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2';
/** XML 1.0 has no escape for these characters. */
const FORBIDDEN_XML_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

/** Keys are in the order that Garmin's schema requires. An undefined value writes no element. */
type XmlElement = Record<string, unknown>;

function formatUtcTime(ride: Ride, rideSec: number): string {
  return new Date(ride.startedAtMs + rideSec * 1000).toISOString();
}

function buildHeartRate(bpm: number | null): XmlElement | undefined {
  return bpm === null ? undefined : { Value: bpm };
}

function buildTrackpoint(ride: Ride, { t, bpm, position }: Trackpoint): XmlElement {
  return {
    Time: formatUtcTime(ride, t),
    ...(position && {
      Position: { LatitudeDegrees: position.lat, LongitudeDegrees: position.lon },
      AltitudeMeters: position.altitudeM ?? undefined,
      DistanceMeters: round(position.distanceM, 1),
    }),
    HeartRateBpm: buildHeartRate(bpm),
  };
}

function buildLap(ride: Ride, lap: Lap): XmlElement {
  const trackpoints = lap.trackpoints.map((trackpoint) => buildTrackpoint(ride, trackpoint));
  return {
    '@_StartTime': formatUtcTime(ride, lap.startSec),
    TotalTimeSeconds: lap.endSec - lap.startSec,
    DistanceMeters: round(lap.distanceM, 1),
    // Required by the schema. The app does not estimate energy.
    Calories: 0,
    AverageHeartRateBpm: buildHeartRate(lap.avgHr),
    MaximumHeartRateBpm: buildHeartRate(lap.maxHr),
    Intensity: 'Active',
    TriggerMethod: 'Manual',
    Track: trackpoints.length > 0 ? { Trackpoint: trackpoints } : undefined,
  };
}

/** Returns `ride-YYYYMMDD-HHMMSS.tcx`, with the local start time. */
export function getTcxFileName(ride: Ride): string {
  const startTime = getLocalStartTime(ride);
  return `ride-${formatCompactDate(ride.localDate)}-${startTime.replaceAll(':', '')}.tcx`;
}

export function buildRideTcx(ride: Ride, samples: RideSamples): string {
  const activity: XmlElement = {
    '@_Sport': 'Biking',
    Id: formatUtcTime(ride, 0),
    Lap: splitIntoLaps(ride, samples).map((lap) => buildLap(ride, lap)),
    Notes: ride.note?.replace(FORBIDDEN_XML_CHARACTERS, ''),
  };
  return new XmlBuilder({ ignoreAttributes: false }).build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    TrainingCenterDatabase: { '@_xmlns': TCX_NAMESPACE, Activities: { Activity: activity } },
  });
}
