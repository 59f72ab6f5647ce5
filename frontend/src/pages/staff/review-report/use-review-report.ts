import type { ReportCase } from '@humraah/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { api } from '@/api/api';
import { useReportCase } from '@/api/staff';
import type { ScreenProps } from '@/router/routes';

interface ReviewReportScreen {
  query: UseQueryResult<ReportCase>;
  isAnswering: boolean;
  draft: string;
  openAnswer: () => void;
  closeAnswer: (unsentText: string) => void;
  sendAnswer: (answer: string) => Promise<unknown>;
  backToQueue: () => void;
}

export function useReviewReport({
  navigation,
  route,
}: ScreenProps<'ReviewReport'>): ReviewReportScreen {
  const { id } = route.params;
  const query = useReportCase(id);
  const [isAnswering, setIsAnswering] = useState(false);
  // The unsent answer is kept while the sheet is closed to look at the trip or to refund it.
  const [draft, setDraft] = useState('');

  function backToQueue(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  function closeAnswer(unsentText: string): void {
    setDraft(unsentText);
    setIsAnswering(false);
  }

  return {
    query,
    isAnswering,
    draft,
    openAnswer: () => setIsAnswering(true),
    closeAnswer,
    sendAnswer: (answer) => api.answerReport({ id, answer }),
    backToQueue,
  };
}
