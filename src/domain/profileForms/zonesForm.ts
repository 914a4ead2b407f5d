import isEqual from 'lodash/isEqual';
import { z } from 'zod';
import type { LocalDate } from '../localDate';
import {
  createBandsAroundRange,
  createPersonalTarget,
  PERSONAL_RANGE_LIMITS,
} from '../personalRange';
import {
  calculateProfileMaxHr,
  getProfileTargetBand,
  isUpperLimitUnderTarget,
  type Profile,
  type RiderSettings,
  type TargetSettings,
} from '../profile';
import {
  calculateZoneBands,
  createZoneBands,
  CUSTOM_ZONE_LIMITS,
  getZoneBand,
  listZoneBounds,
  ZONES,
  type Zone,
  type ZoneBand,
} from '../zones';
import { createBpmSchema, createOptionalBpmSchema, toInputText } from './numberInput';

export interface ZonesInput {
  /** Selects which of `doctorRange` and `zoneBounds` applies. The other is kept but not validated. */
  source: 'age' | 'doctor' | 'rider';
  targetZone: Zone;
  doctorRange: { lowBpm: string; highBpm: string };
  /** As `createZoneBands` takes them. Empty until `source` is first 'rider'. */
  zoneBounds: string[];
  upperLimitBpm: string;
}

export type ZonesOutput = TargetSettings & Pick<Profile, 'upperLimitBpm'>;

// Rules across fields are transforms, which run only when each field is valid on its own.
const doctorRangeSchema = z
  .object({
    lowBpm: createBpmSchema(PERSONAL_RANGE_LIMITS),
    highBpm: createBpmSchema(PERSONAL_RANGE_LIMITS),
  })
  .transform((range, context) => {
    if (range.highBpm <= range.lowBpm) {
      const message = `Must be above the lowest, ${range.lowBpm}.`;
      context.addIssue({ code: 'custom', path: ['highBpm'], message });
    }
    return range;
  });

const zoneBandsSchema = z
  .array(createBpmSchema(CUSTOM_ZONE_LIMITS))
  .transform((boundsBpm, context) => {
    const zoneBands = createZoneBands(boundsBpm);
    for (const { zone, lowBpm, highBpm } of zoneBands) {
      if (highBpm <= lowBpm) {
        const message = `Must be above ${lowBpm}, where zone ${zone} starts.`;
        context.addIssue({ code: 'custom', path: [zone], message });
      }
    }
    return zoneBands;
  });

const commonSchema = z.object({
  targetZone: z.literal(ZONES),
  doctorRange: z.object({ lowBpm: z.string(), highBpm: z.string() }),
  zoneBounds: z.array(z.string()),
  upperLimitBpm: createOptionalBpmSchema(CUSTOM_ZONE_LIMITS),
});

const fieldsSchema = z.discriminatedUnion('source', [
  commonSchema.extend({ source: z.literal('age') }),
  commonSchema.extend({ source: z.literal('doctor'), doctorRange: doctorRangeSchema }),
  commonSchema.extend({ source: z.literal('rider'), zoneBounds: zoneBandsSchema }),
]);

export function toZonesInput(settings: ZonesOutput): ZonesInput {
  const { customZoneBands, targetZone } = settings;
  const input: ZonesInput = {
    source: 'age',
    targetZone,
    doctorRange: { lowBpm: '', highBpm: '' },
    zoneBounds: [],
    upperLimitBpm: toInputText(settings.upperLimitBpm),
  };
  if (settings.zoneMethod === 'age' || !customZoneBands) return input;
  if (settings.customZoneSource !== 'doctor') {
    return { ...input, source: 'rider', zoneBounds: listZoneBounds(customZoneBands).map(String) };
  }
  const { lowBpm, highBpm } = getZoneBand(customZoneBands, targetZone);
  const doctorRange = { lowBpm: String(lowBpm), highBpm: String(highBpm) };
  return { ...input, source: 'doctor', doctorRange };
}

/** Null while the numbers that define the bands are invalid. */
export function previewZoneBands(input: ZonesInput, maxHr: number): ZoneBand[] | null {
  if (input.source === 'age') return calculateZoneBands(maxHr);
  if (input.source === 'rider') return zoneBandsSchema.safeParse(input.zoneBounds).data ?? null;
  const range = doctorRangeSchema.safeParse(input.doctorRange).data;
  return range ? createBandsAroundRange(range) : null;
}

function toTargetSettings(
  fields: z.output<typeof fieldsSchema>,
  current: RiderSettings & TargetSettings,
  today: LocalDate,
): TargetSettings {
  const { targetZone } = fields;
  const ageTarget: TargetSettings = {
    zoneMethod: 'age',
    customZoneBands: null,
    customZoneSource: null,
    targetZone,
  };
  if (fields.source === 'age') return ageTarget;
  if (fields.source === 'doctor') return createPersonalTarget(fields.doctorRange, 'doctor');

  const customZoneBands = fields.zoneBounds;
  // Saving the unedited age-based bands as custom would enable prompts for effort.
  const ageBands = calculateZoneBands(calculateProfileMaxHr(current, today));
  if (current.takesHrMedication && isEqual(customZoneBands, ageBands)) return ageTarget;

  const keepsTalkTestRange =
    current.customZoneSource === 'talkTest' &&
    isEqual(getZoneBand(customZoneBands, targetZone), getProfileTargetBand(current, today));
  const customZoneSource = keepsTalkTestRange ? 'talkTest' : 'rider';
  return { zoneMethod: 'custom', customZoneBands, customZoneSource, targetZone };
}

/** `current` holds the settings before the edit. */
export function createZonesSchema(
  current: RiderSettings & TargetSettings,
  today: LocalDate,
): z.ZodType<ZonesOutput, ZonesInput> {
  return fieldsSchema.transform((fields, context) => {
    const output = {
      ...toTargetSettings(fields, current, today),
      upperLimitBpm: fields.upperLimitBpm,
    };
    const settings = { ...current, ...output };
    if (isUpperLimitUnderTarget(settings, today)) {
      const { highBpm } = getProfileTargetBand(settings, today);
      const message = `Your zone goes up to ${highBpm} bpm, past this limit. Lower the zone, or enter ${highBpm} or more.`;
      context.addIssue({ code: 'custom', path: ['upperLimitBpm'], message });
    }
    return output;
  });
}
