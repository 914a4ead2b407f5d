import { scaleLinear } from 'd3-scale';

const TICK_STEPS_MIN = [10, 15, 20, 30, 45, 60, 75, 90];
/** Keeps the outer grid lines, and a point drawn on them, inside the plot. */
const PLOT_INSET = 8;

interface MinuteAxis {
  ticks: number[];
  getY: (minutes: number) => number;
}

/** Returns a vertical axis with three round ticks, from 0 to at least the longest duration. */
export function createMinuteAxis(durationsMin: number[], height: number): MinuteAxis {
  const minStepMin = Math.max(...durationsMin) / 2;
  const stepMin =
    TICK_STEPS_MIN.find((step) => step >= minStepMin) ?? Math.ceil(minStepMin / 60) * 60;
  return {
    ticks: [0, stepMin, 2 * stepMin],
    getY: scaleLinear([0, 2 * stepMin], [height - PLOT_INSET, PLOT_INSET]),
  };
}
