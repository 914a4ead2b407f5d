export interface WeekPlan {
  weekNumber: number;
  rideCount: number;
  /** Minutes in the target zone, as is `weeklyMin`. */
  perRideMin: number;
  weeklyMin: number;
  advice: string;
  /** Replaces `advice` that could lead a rider to add effort. */
  effortNeutralAdvice?: string;
}

/**
 * The weekly totals follow the twelve-week walking plan of the US National Heart, Lung, and Blood
 * Institute. No clinician has reviewed this version, so screens call it a suggested plan.
 */
export const WEEK_PLANS: WeekPlan[] = [
  {
    rideCount: 3,
    perRideMin: 10,
    advice:
      'On a flat, quiet route, try each assist level until you find one that holds your zone.',
    effortNeutralAdvice:
      'On a flat, quiet route, find the assist level that lets you pedal and chat in comfort.',
  },
  {
    rideCount: 3,
    perRideMin: 13,
    advice: 'Try the talk test: if you can’t speak in full sentences, add assist or slow down.',
  },
  {
    rideCount: 3,
    perRideMin: 16,
    advice: 'Add assist before a hill starts, because your heart rate takes a while to catch up.',
  },
  {
    rideCount: 3,
    perRideMin: 20,
    advice: 'Rest days are part of the plan, so leave one between rides when you can.',
  },
  {
    rideCount: 4,
    perRideMin: 18,
    advice: 'A fourth ride is easier to fit in when it replaces a short trip by car.',
  },
  {
    rideCount: 4,
    perRideMin: 20,
    advice: 'Shift to an easier gear before you stop, so that setting off is kind to your knees.',
  },
  {
    rideCount: 4,
    perRideMin: 23,
    advice: 'Treat a headwind like a hill, and add assist as soon as you turn into it.',
  },
  {
    rideCount: 4,
    perRideMin: 26,
    advice: 'If your usual route now leaves you under your zone, try one assist level lower.',
    effortNeutralAdvice: 'Go by how you feel, and keep the assist level that lets you talk easily.',
  },
  {
    rideCount: 4,
    perRideMin: 29,
    advice: 'Rides are longer now, so bring water and save some battery for the way home.',
  },
  {
    rideCount: 5,
    perRideMin: 26,
    advice: 'Five rides still leave two rest days, so take them whenever your legs feel heavy.',
  },
  {
    rideCount: 5,
    perRideMin: 28,
    advice: 'Use extra assist for the last five minutes, to let your heart rate settle.',
  },
  {
    rideCount: 5,
    perRideMin: 30,
    advice: 'Pick the routes and days you enjoyed most, and make them your routine.',
  },
].map((plan, weekIndex) => ({
  ...plan,
  weekNumber: weekIndex + 1,
  weeklyMin: plan.rideCount * plan.perRideMin,
}));

export const PROGRAM_WEEK_COUNT = WEEK_PLANS.length;
