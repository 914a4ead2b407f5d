import { z } from 'zod';
import type { Profile } from '../profile';
import { createIntegerSchema, toInputText } from './numberInput';

export const MIN_DAILY_GOAL_MIN = 5;
export const MAX_DAILY_GOAL_MIN = 180;

export const goalSchema = z.object({
  dailyGoalMin: createIntegerSchema(MIN_DAILY_GOAL_MIN, MAX_DAILY_GOAL_MIN, 'minutes'),
});

export type GoalInput = z.input<typeof goalSchema>;

export function toGoalInput({ dailyGoalMin }: Pick<Profile, 'dailyGoalMin'>): GoalInput {
  return { dailyGoalMin: toInputText(dailyGoalMin) };
}
