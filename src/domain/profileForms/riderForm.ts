import { z } from 'zod';
import { formatBpmRange } from '../format';
import { parseLocalDate, type LocalDate } from '../localDate';
import {
  getProfileTargetBand,
  isUpperLimitUnderTarget,
  MAX_HR_OVERRIDE_LIMITS,
  MIN_AGE,
  type Profile,
  type RiderSettings,
  type TargetSettings,
} from '../profile';
import { createOptionalBpmSchema, parseTypedNumber, toInputText } from './numberInput';

const MAX_AGE = 100;
const FOUR_DIGITS_MESSAGE = 'Enter the year as four digits, like 1962.';

export interface RiderInput {
  birthYear: string;
  restingHr: string;
  maxHrOverride: string;
  takesHrMedication: boolean;
}

export const EMPTY_RIDER_INPUT: RiderInput = {
  birthYear: '',
  restingHr: '',
  maxHrOverride: '',
  takesHrMedication: false,
};

export function toRiderInput(settings: RiderSettings): RiderInput {
  return {
    birthYear: toInputText(settings.birthYear),
    restingHr: toInputText(settings.restingHr),
    maxHrOverride: toInputText(settings.maxHrOverride),
    takesHrMedication: settings.takesHrMedication,
  };
}

function findBirthYearError(value: number, currentYear: number): string | null {
  if (!Number.isInteger(value)) return FOUR_DIGITS_MESSAGE;
  // Two digits can be an age or a short year, and a wrong guess would shift every zone.
  if (value >= MIN_AGE && value <= 99) {
    return `Enter the full year: ${1900 + value}, or ${currentYear - value} if you turn ${value} this year.`;
  }
  if (value < 1000 || value > 9999) return FOUR_DIGITS_MESSAGE;

  const [minYear, maxYear] = [currentYear - MAX_AGE, currentYear - MIN_AGE];
  if (value >= minYear && value <= maxYear) return null;
  return `This app is for ages ${MIN_AGE} to ${MAX_AGE}. Enter a year from ${minYear} to ${maxYear}.`;
}

function createBirthYearSchema(today: LocalDate): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .min(1, 'Enter the year you were born.')
    .transform((text) => parseTypedNumber(text))
    .pipe(
      z.number(FOUR_DIGITS_MESSAGE).superRefine((value, context) => {
        const message = findBirthYearError(value, parseLocalDate(today).getFullYear());
        if (message !== null) context.addIssue({ code: 'custom', message });
      }),
    );
}

/** `target` is the target and the limit that the edited settings must stay compatible with. */
export function createRiderSchema(
  target: TargetSettings & Pick<Profile, 'upperLimitBpm'>,
  today: LocalDate,
): z.ZodType<RiderSettings, RiderInput> {
  return z
    .object({
      birthYear: createBirthYearSchema(today),
      restingHr: createOptionalBpmSchema({ lowBpm: 30, highBpm: 120 }),
      maxHrOverride: createOptionalBpmSchema(MAX_HR_OVERRIDE_LIMITS),
      takesHrMedication: z.boolean(),
    })
    .transform((rider, context) => {
      const { restingHr, maxHrOverride } = rider;
      const settings = { ...target, ...rider };
      if (maxHrOverride !== null && restingHr !== null && maxHrOverride <= restingHr) {
        context.addIssue({
          code: 'custom',
          path: ['maxHrOverride'],
          message: `Your maximum must be above your resting heart rate of ${restingHr} bpm.`,
        });
      } else if (isUpperLimitUnderTarget(settings, today)) {
        const range = formatBpmRange(getProfileTargetBand(settings, today));
        context.addIssue({
          code: 'custom',
          path: [maxHrOverride === null ? 'birthYear' : 'maxHrOverride'],
          message: `Your zone would become ${range} bpm, past your upper limit of ${target.upperLimitBpm}. First change the zone or the limit under Target zone.`,
        });
      }
      return rider;
    });
}
