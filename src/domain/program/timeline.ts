import { formatCount } from '../format';
import { isDateInRange, type DateRange, type LocalDate } from '../localDate';
import { describePlan } from './messages';
import type { ProgramProgress, ProgramWeek } from './progress';

export interface TimelineEntry extends DateRange {
  /** A past week is 'ridden' or 'rest', and if it was repeated, 'extra' or 'break'. */
  kind: 'future' | 'current' | 'ridden' | 'rest' | 'extra' | 'break';
  title: string;
  detail: string;
  completion: number;
}

function describeWeek(
  week: ProgramWeek,
  today: LocalDate,
): Pick<TimelineEntry, 'kind' | 'title' | 'detail'> {
  const { plan, rides, inTargetMin } = week;
  const title = `Week ${plan.weekNumber}`;
  const result = `${rides.length} of ${plan.rideCount} rides · ${inTargetMin} of ${plan.weeklyMin} min`;
  if (week.startDate > today) return { kind: 'future', title, detail: describePlan(plan) };
  if (isDateInRange(today, week)) {
    return { kind: 'current', title, detail: rides.length > 0 ? result : describePlan(plan) };
  }
  if (!week.isRepeated) {
    return rides.length > 0
      ? { kind: 'ridden', title, detail: result }
      : { kind: 'rest', title, detail: 'A week off the bike' };
  }
  if (rides.length === 0) {
    return { kind: 'break', title: 'Break', detail: 'The plan waited for you' };
  }
  const detail = `${formatCount(rides.length, 'ride')} · ${inTargetMin} min`;
  return { kind: 'extra', title: 'Extra week', detail };
}

/** Returns one entry for each week, with consecutive weeks of a break merged into one. */
export function listTimelineEntries({ weeks, today }: ProgramProgress): TimelineEntry[] {
  const entries: TimelineEntry[] = [];
  for (const week of weeks) {
    const { startDate, endDate, completion } = week;
    const entry = { startDate, endDate, completion, ...describeWeek(week, today) };
    const previousEntry = entries.at(-1);
    if (entry.kind === 'break' && previousEntry?.kind === 'break') previousEntry.endDate = endDate;
    else entries.push(entry);
  }
  return entries;
}
