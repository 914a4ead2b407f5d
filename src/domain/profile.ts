import { parseLocalDate, type DateRange, type LocalDate } from './localDate';
import { calculateZoneBands, getZoneBand, type BpmRange, type Zone, type ZoneBand } from './zones';

export type Units = 'km' | 'mi';

export interface Profile {
  id: string;
  birthYear: number;
  restingHr: number | null;
  maxHrOverride: number | null;
  takesHrMedication: boolean;
  zoneMethod: 'age' | 'custom';
  /** Non-null when `zoneMethod` is 'custom'. */
  customZoneBands: ZoneBand[] | null;
  /** Origin of `customZoneBands`, for the progress report. */
  customZoneSource: 'rider' | 'doctor' | 'talkTest' | null;
  targetZone: Zone;
  /** Never under the top of the target band. */
  upperLimitBpm: number | null;
  dailyGoalMin: number;
  programStart: LocalDate | null;
  /** Program weeks that the rider chose to repeat. */
  repeatedWeeks: DateRange[];
  units: Units;
  audioOn: boolean;
  audioMode: 'voice' | 'tone';
  repeatSec: number;
  cueFrequency: 'standard' | 'reduced';
  vibrationOn: boolean;
  /** Null disables spoken updates. */
  spokenUpdateMin: 5 | 10 | null;
  healthSaveOn: boolean;
  disclaimerAccepted: boolean;
}

export const PROFILE_DEFAULTS: Omit<Profile, 'id' | 'birthYear' | 'units' | 'disclaimerAccepted'> =
  {
    restingHr: null,
    maxHrOverride: null,
    takesHrMedication: false,
    zoneMethod: 'age',
    customZoneBands: null,
    customZoneSource: null,
    targetZone: 2,
    upperLimitBpm: null,
    dailyGoalMin: 20,
    programStart: null,
    repeatedWeeks: [],
    audioOn: true,
    audioMode: 'voice',
    repeatSec: 60,
    cueFrequency: 'standard',
    vibrationOn: true,
    spokenUpdateMin: null,
    healthSaveOn: false,
  };

export const MIN_AGE = 18;
export const MAX_HR_OVERRIDE_LIMITS: BpmRange = { lowBpm: 100, highBpm: 220 };

/** Regions whose road signs are in miles. */
const MILE_REGION_CODES = ['US', 'GB', 'GG', 'IM', 'JE', 'AS', 'GU', 'MP', 'PR', 'VI', 'LR', 'MM'];
const RESTING_HR_MARGIN_BPM = 10;

export type RiderSettings = Pick<
  Profile,
  'birthYear' | 'restingHr' | 'maxHrOverride' | 'takesHrMedication'
>;
export type TargetSettings = Pick<
  Profile,
  'zoneMethod' | 'customZoneBands' | 'customZoneSource' | 'targetZone'
>;
/** Everything that setup asks for. */
export type SetupSettings = RiderSettings &
  TargetSettings &
  Pick<Profile, 'upperLimitBpm' | 'dailyGoalMin' | 'programStart'>;

type MaxHrSettings = Pick<Profile, 'birthYear' | 'maxHrOverride'>;
export type ZoneSettings = MaxHrSettings &
  Pick<Profile, 'zoneMethod' | 'customZoneBands' | 'targetZone'>;

export function calculateAge(birthYear: number, today: LocalDate): number {
  return parseLocalDate(today).getFullYear() - birthYear;
}

export function calculateProfileMaxHr(settings: MaxHrSettings, today: LocalDate): number {
  return settings.maxHrOverride ?? Math.round(208 - 0.7 * calculateAge(settings.birthYear, today));
}

export function getProfileZoneBands(settings: ZoneSettings, today: LocalDate): ZoneBand[] {
  if (settings.zoneMethod === 'custom' && settings.customZoneBands) return settings.customZoneBands;
  return calculateZoneBands(calculateProfileMaxHr(settings, today));
}

export function getProfileTargetBand(settings: ZoneSettings, today: LocalDate): ZoneBand {
  return getZoneBand(getProfileZoneBands(settings, today), settings.targetZone);
}

/** Medication can put age-based zones out of reach, so nothing may prompt that rider for effort. */
export function canPromptForEffort(
  profile: Pick<Profile, 'takesHrMedication' | 'zoneMethod'>,
): boolean {
  return !(profile.takesHrMedication && profile.zoneMethod === 'age');
}

export function isUpperLimitUnderTarget(
  settings: ZoneSettings & Pick<Profile, 'upperLimitBpm'>,
  today: LocalDate,
): boolean {
  const { upperLimitBpm } = settings;
  return upperLimitBpm !== null && upperLimitBpm < getProfileTargetBand(settings, today).highBpm;
}

/** Also true when `targetBand` starts under `restingHr`. */
export function isTargetNearRestingHr(targetBand: BpmRange, restingHr: number): boolean {
  return targetBand.lowBpm - restingHr <= RESTING_HR_MARGIN_BPM;
}

export function getRegionUnits(regionCode: string | null): Units {
  return regionCode !== null && MILE_REGION_CODES.includes(regionCode) ? 'mi' : 'km';
}
