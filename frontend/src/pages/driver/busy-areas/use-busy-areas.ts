import { useState } from 'react';

import { useNearbyDemand, type DemandAroundCar } from '@/features/driver/use-nearby-demand';

interface BusyAreas extends DemandAroundCar {
  /** Lists the start of each hour that has a busy area, in order. */
  hours: string[];
  /** With no hour chosen, `demand` has every hour. */
  hour: string | undefined;
  chooseHour: (hour: string | undefined) => void;
}

export function useBusyAreas(): BusyAreas {
  const { query, position, demand } = useNearbyDemand();
  const [chosenHour, chooseHour] = useState<string>();
  const hours = [...new Set(demand.map(({ hourAt }) => hourAt))].sort();
  const hour = hours.find((each) => each === chosenHour);

  return {
    query,
    position,
    demand: demand.filter(({ hourAt }) => !hour || hourAt === hour),
    hours,
    hour,
    chooseHour,
  };
}
