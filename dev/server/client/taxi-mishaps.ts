/**
 * The mistakes that the simulated taxi drivers can be set to make, each with its label in the dev
 * menu.
 */
export const TAXI_MISHAPS = {
  none: 'Drive well',
  ignores_offers: 'Ignore requests',
  declines_changes: 'Decline longer routes',
  never_comes: 'Never come',
  arrives_early: 'Tap Arrived from afar',
  loses_signal: 'Lose signal',
  forgets_end: 'Forget End',
  // The simulated hosts make these three as well.
  goes_astray: 'Go astray',
  stops_on_the_way: 'Stop on the way',
  ends_early: 'End early',
};

export type TaxiMishap = keyof typeof TAXI_MISHAPS;
