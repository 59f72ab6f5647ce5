/** The trips that the simulated riders can be set to book, each with its label in the dev menu. */
export const RIDER_PLANS = {
  one_way: 'One way',
  there_and_back: 'There and back',
  for_a_guest: 'For someone else',
  keeps_searching: 'Keep searching',
};

export type RiderPlan = keyof typeof RIDER_PLANS;
