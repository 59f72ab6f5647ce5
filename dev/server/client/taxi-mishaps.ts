/** What the simulated taxi drivers can be told to get wrong, with the dev menu's words for each. */
export const TAXI_MISHAPS = {
  none: 'Drive well',
  never_comes: 'Never come',
  loses_signal: 'Lose signal',
  forgets_end: 'Forget End',
};

export type TaxiMishap = keyof typeof TAXI_MISHAPS;
