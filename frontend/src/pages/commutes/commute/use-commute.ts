import {
  addIstDays,
  istDate,
  MAX_COMMUTES,
  type Commute,
  type CommuteLeg,
} from '@humraah/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useCommutes } from '@/api/commutes';
import { useNow } from '@/hooks/use-now';
import type { ScreenProps } from '@/router/routes';

const DAYS_FROM_TODAY = [0, 1, 2, 3, 4, 5, 6];

export interface Day {
  date: string;
  legs: CommuteLeg[];
}

/** Says which sheet or dialog lies over the week. */
export type Overlay =
  { kind: 'leg'; legId: string } | { kind: 'skipDay'; date: string } | { kind: 'pause' | 'stop' };

interface CommutePageState {
  query: UseQueryResult<Commute[]>;
  commutes: Commute[];
  commute: Commute | undefined;
  /** These are the seven days of the strip, from today. */
  stripDays: Date[];
  thisWeek: Day[];
  /**
   * Legs are added exactly seven days ahead, so an eighth day appears once today's leg has left.
   */
  nextWeek: Day[];
  /** The day that was last tapped in the strip is scrolled into view, again at each tap. */
  shownDay: { date?: string; taps: number };
  /** The savings give way to a question or a notice, which they would push off a small screen. */
  showsSavings: boolean;
  overlay: Overlay | null;
  showDay: (date: string) => void;
  setOverlay: (overlay: Overlay | null) => void;
  choose: (commuteId: string) => void;
  edit: () => void;
  /** This is undefined once the user has as many commutes as they may. */
  add: (() => void) | undefined;
}

export function useCommute({ route, navigation }: ScreenProps<'Commute'>): CommutePageState {
  const query = useCommutes();
  const now = useNow(60_000);
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const [shownDay, setShownDay] = useState<CommutePageState['shownDay']>({ taps: 0 });
  const commutes = query.data ?? [];
  const commute =
    commutes.find(({ id }) => id === route.params?.commuteId) ??
    commutes.find(needsAttention) ??
    commutes[0];
  // Paused days need no cards, because the strip and the notice show them.
  const legs = commute?.legs.filter(({ status }) => status !== 'paused') ?? [];
  const hasPausedDays = commute?.legs.some(({ status }) => status === 'paused');
  const days = [...new Set(legs.map(({ date }) => date))].map((date) => ({
    date,
    legs: legs.filter((leg) => leg.date === date),
  }));
  const nextWeekFrom = istDate(addIstDays(now, DAYS_FROM_TODAY.length));

  return {
    query,
    commutes,
    commute,
    stripDays: DAYS_FROM_TODAY.map((count) => addIstDays(now, count)),
    thisWeek: days.filter(({ date }) => date < nextWeekFrom),
    nextWeek: days.filter(({ date }) => date >= nextWeekFrom),
    shownDay,
    showsSavings: commute !== undefined && !needsAttention(commute) && !hasPausedDays,
    overlay,
    showDay: (date) => setShownDay({ date, taps: shownDay.taps + 1 }),
    setOverlay,
    choose: (commuteId) => navigation.setParams({ commuteId }),
    edit: () => navigation.navigate('CommuteForm', { commuteId: commute?.id }),
    add: commutes.length < MAX_COMMUTES ? () => navigation.navigate('CommuteForm') : undefined,
  };
}

function needsAttention({ legs, walletShortPaise, pause }: Commute): boolean {
  return (
    legs.some(({ question }) => question) || walletShortPaise > 0 || pause?.reason === 'missed'
  );
}
