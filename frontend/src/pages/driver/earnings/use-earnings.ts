import { addIstDays, istDate, startOfIstWeek, type EarningsWeek } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { daysInWeek } from 'date-fns/constants';
import { useState } from 'react';

import { useEarningsWeek } from '@/api/driver';
import { serverNow } from '@/clock/server-clock';

export interface EarningsState {
  query: UseQueryResult<EarningsWeek>;
  monday: Date;
  isThisWeek: boolean;
  /** While no day is chosen, the screen shows the whole week. */
  chosenDate: string | undefined;
  toggleDay: (date: string) => void;
  showWeekOf: (moment: Date) => void;
  stepWeeks: (count: number) => void;
  openTrip: (id: string) => void;
}

export function useEarningsPage(): EarningsState {
  const navigation = useNavigation();
  const thisMonday = startOfIstWeek(serverNow());
  const [monday, setMonday] = useState(thisMonday);
  const [chosenDate, setChosenDate] = useState<string>();

  function showWeekOf(moment: Date): void {
    setMonday(startOfIstWeek(moment));
    setChosenDate(undefined);
  }

  return {
    query: useEarningsWeek(istDate(monday)),
    monday,
    isThisWeek: monday >= thisMonday,
    chosenDate,
    toggleDay: (date) => setChosenDate(date === chosenDate ? undefined : date),
    showWeekOf,
    stepWeeks: (count) => showWeekOf(addIstDays(monday, count * daysInWeek)),
    openTrip: (id) => navigation.navigate('TripDetail', { kind: 'taxi', id }),
  };
}
