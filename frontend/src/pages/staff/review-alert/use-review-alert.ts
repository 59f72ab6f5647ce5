import type { AlertCase } from '@humraah/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { api } from '@/api/api';
import { useAlertCase } from '@/api/staff-safety';
import { useAction } from '@/api/use-action';
import { useIsInFront } from '@/hooks/use-is-in-front';
import { useSession } from '@/store/session-store';

/** Names what this member of staff can do about an open alert. */
type AlertStep = 'take' | 'takeOver' | 'close';

interface ReviewAlertScreen {
  query: UseQueryResult<AlertCase>;
  step: AlertStep | null;
  isTaking: boolean;
  /** This is the step whose question or sheet is on screen. */
  openStep: AlertStep | null;
  draft: string;
  begin: () => void;
  dismiss: (unsentNote?: string) => void;
  takeOver: () => Promise<unknown>;
  close: (note: string) => Promise<unknown>;
}

export function useReviewAlert(id: string): ReviewAlertScreen {
  const myId = useSession((session) => session.userId);
  const query = useAlertCase(id, useIsInFront());
  const take = useAction(() => api.takeAlert({ id }));
  const [openStep, setOpenStep] = useState<AlertStep | null>(null);
  // The unsent note is kept while its sheet is closed to make a call or to look at the map.
  const [draft, setDraft] = useState('');
  const step = query.data ? findStep(query.data, myId) : null;

  function dismiss(unsentNote = draft): void {
    setDraft(unsentNote);
    setOpenStep(null);
  }

  return {
    query,
    step,
    isTaking: take.isPending,
    openStep,
    draft,
    begin: () => (step === 'take' ? take.mutate() : setOpenStep(step)),
    dismiss,
    takeOver: () => api.takeAlert({ id, takeOverFrom: query.data?.takenBy?.id }),
    close: (note) => api.closeAlert({ id, note }),
  };
}

function findStep({ closedAt, takenBy }: AlertCase, myId: string | null): AlertStep | null {
  if (closedAt) return null;
  if (!takenBy) return 'take';
  return takenBy.id === myId ? 'close' : 'takeOver';
}
