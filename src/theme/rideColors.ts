export interface RideColors {
  background: string;
  /** At least 7:1 against `background` and `surface`. */
  text: string;
  surface: string;
}

/** The same in light and dark. Only 'in' is dark on bright, so it reads without color vision. */
export const RIDE_COLORS = {
  in: { background: '#45DE88', text: '#06200F', surface: '#88EAB3' },
  high: { background: '#B0160F', text: '#FFFFFF', surface: '#86110B' },
  low: { background: '#1247C2', text: '#FFFFFF', surface: '#0E3693' },
  none: { background: '#454B50', text: '#FFFFFF', surface: '#32373A' },
} satisfies Record<string, RideColors>;
