import type { User } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { api } from '@/api/api';
import { useMe } from '@/api/me';
import { useAction } from '@/api/use-action';
import { usePapers } from '@/api/verification';
import { findDocument } from '@/features/verification/checklist';

export interface TravelWithWomen {
  query: UseQueryResult<User>;
  /** The verifier has no ID to decide a request from. */
  needsId: boolean;
  isSaving: boolean;
  isRemoving: boolean;
  request: () => void;
  sendId: () => void;
  askToRemove: () => void;
  keep: () => void;
  remove: () => void;
}

export function useTravelWithWomen(): TravelWithWomen {
  const navigation = useNavigation();
  const query = useMe();
  const papers = usePapers().data;
  const id = papers && findDocument(papers, { docType: 'id' });
  const [isRemoving, setIsRemoving] = useState(false);
  const keep = (): void => setIsRemoving(false);
  const request = useAction(() => api.requestWomanRecord());
  const remove = useAction(() => api.removeWomanRecord());

  return {
    query,
    needsId: papers !== undefined && (!id || id.status === 'rejected'),
    isSaving: request.isPending || remove.isPending,
    isRemoving,
    request: () => request.mutate(),
    sendId: () => navigation.navigate('SendDocument', { docType: 'id' }),
    askToRemove: () => setIsRemoving(true),
    keep,
    remove: () => remove.mutate(undefined, { onSettled: keep }),
  };
}
