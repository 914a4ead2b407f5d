import type { Ride } from '../../domain/ride';
import { useDailyTotal } from '../../hooks/useDailyTotal';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';

/** Adds the unsaved `ride` to the saved rides of its date. 1 means that the goal is met. */
export function useGoalProgress(ride: Ride): number {
  const savedTotal = useDailyTotal(ride.localDate);
  return (savedTotal.secInTarget + ride.secInTarget) / (ride.dailyGoalMin * 60);
}

/** Returns text such as `Today, 9:02–9:44`. */
export function useRideTimeSpan({ localDate, startedAtMs, endedAtMs, utcOffsetMin }: Ride): string {
  const { formatShortDate, formatTime } = useServices().dateFormatter;
  const date = localDate === useToday() ? 'Today' : formatShortDate(localDate);
  return `${date}, ${formatTime(startedAtMs, utcOffsetMin)}–${formatTime(endedAtMs, utcOffsetMin)}`;
}
