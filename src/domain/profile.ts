import { parseLocalDate, type DateRange, type LocalDate } from './localDate';
import { calculateZoneBands, getZoneBand, type Zone, type ZoneBand } from './zones';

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
