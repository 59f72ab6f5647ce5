import { MAX_COMMUTES, type Commute, type CommuteLeg } from '@humraah/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useCommutes } from '@/api/commutes';
import type { ScreenProps } from '@/router/routes';

/** Says which sheet or dialog lies over the week. */
export type Overlay =
  { kind: 'leg'; legId: string } | { kind: 'skipDay'; date: string } | { kind: 'pause' | 'stop' };

interface CommutePageState {
  query: UseQueryResult<Commute[]>;
  commutes: Commute[];
  commute: Commute | undefined;
  days: { date: string; legs: CommuteLeg[] }[];
  /** The day that was last tapped in the strip is scrolled into view, again at each tap. */
  shownDay: { date?: string; taps: number };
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
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const [shownDay, setShownDay] = useState<CommutePageState['shownDay']>({ taps: 0 });
  const commutes = query.data ?? [];
  const commute =
    commutes.find(({ id }) => id === route.params?.commuteId) ??
    commutes.find(needsAttention) ??
    commutes[0];
  // Paused days need no cards, because the strip and the notice show them.
  const legs = commute?.legs.filter(({ status }) => status !== 'paused') ?? [];

  return {
    query,
    commutes,
    commute,
    days: [...new Set(legs.map(({ date }) => date))].map((date) => ({
      date,
      legs: legs.filter((leg) => leg.date === date),
    })),
    shownDay,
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
