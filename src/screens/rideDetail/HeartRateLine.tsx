import { line } from 'd3-shape';
import { useId, type ReactNode } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import type { HrPoint, HrSegment } from '../../domain/hrChart';
import type { Ride } from '../../domain/ride';
import { ZONE_COLORS } from '../../theme/colors';

/** Above every zone bound. */
const GRADIENT_MAX_BPM = 250;

interface HeartRateLineProps {
  ride: Ride;
  segments: HrSegment[];
  getX: (rideSec: number) => number;
  getY: (bpm: number) => number;
}

/** The target band includes both of its bounds. Any other shared bound belongs to the higher zone. */
function listColorStops({ zoneBands, targetZoneAtRide }: Ride): { bpm: number; color: string }[] {
  return zoneBands.flatMap(({ zone, lowBpm, highBpm }) => [
    { bpm: zone === targetZoneAtRide + 1 ? lowBpm + 1 : lowBpm, color: ZONE_COLORS[zone] },
    { bpm: zone === targetZoneAtRide ? highBpm : highBpm - 1, color: ZONE_COLORS[zone] },
  ]);
}

/** A vertical gradient gives each part of the line the color of its zone. */
export function HeartRateLine({ ride, segments, getX, getY }: HeartRateLineProps): ReactNode {
  const gradientId = useId();
  const buildPath = line<HrPoint>(
    ({ t }) => getX(t),
    ({ bpm }) => getY(bpm),
  ).digits(1);
  return (
    <>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          x2={0}
          y1={getY(0)}
          y2={getY(GRADIENT_MAX_BPM)}
        >
          {listColorStops(ride).map(({ bpm, color }, stopIndex) => (
            <Stop key={stopIndex} offset={bpm / GRADIENT_MAX_BPM} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Path
        d={segments.map((segment) => buildPath(segment)).join('')}
        fill="none"
        stroke={`url(#${gradientId})`}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}
