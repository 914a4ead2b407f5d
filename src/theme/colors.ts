import { useColorScheme } from 'react-native';

const LIGHT_COLORS = {
  background: '#F6F5F0',
  surface: '#FFFFFF',
  text: '#12211A',
  textSecondary: '#4A5750',
  /** Dividers, empty tracks and secondary buttons. */
  border: '#E4E4DC',
  /** The edge of an input, at 3:1 against `surface`. */
  outline: '#7C8780',
  accent: '#0B5D3B',
  onAccent: '#FFFFFF',
  accentSurface: '#DFF3E6',
  /** Rings, bars and lines. Not for text. */
  progress: '#1FA866',
  danger: '#B0160F',
  onDanger: '#FFFFFF',
  dangerSurface: '#FBE7E4',
  warning: '#7A4E00',
  warningSurface: '#FCF0D2',
  scrim: 'rgba(6, 14, 10, 0.55)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  background: '#0D1310',
  surface: '#18211C',
  text: '#F1F5F1',
  textSecondary: '#A9B7AE',
  border: '#2A3630',
  outline: '#6B7A71',
  accent: '#4FE08F',
  onAccent: '#06200F',
  accentSurface: '#173726',
  progress: '#2FC078',
  danger: '#FF9A8F',
  onDanger: '#2E0704',
  dangerSurface: '#3B1A17',
  warning: '#F5C451',
  warningSurface: '#352A0E',
  scrim: 'rgba(0, 0, 0, 0.72)',
};

/** Always shown with a label, never as the only signal. */
export const ZONE_COLORS = { 1: '#5B9BE8', 2: '#1FA866', 3: '#E9B020', 4: '#EE7B2B', 5: '#D63B34' };
export const BELOW_ZONES_COLOR = '#98A39C';

export type Tone = 'accent' | 'warning' | 'danger';

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}
