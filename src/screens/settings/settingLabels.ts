import type { Profile, Units } from '../../domain/profile';

export const AUDIO_MODE_LABELS: Record<Profile['audioMode'], string> = {
  voice: 'Voice',
  tone: 'Tones',
};

export const UNIT_LABELS: Record<Units, string> = { km: 'Kilometers', mi: 'Miles' };
