import type { DocumentCase } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { api } from '@/api/api';
import { isRefusal } from '@/api/api-error';
import { showFailure } from '@/api/describe-failure';
import { useAction } from '@/api/use-action';
import { showToast } from '@/components';
import { t } from '@/i18n';

interface DocumentReview {
  isApproving: boolean;
  isRejecting: boolean;
  /** Approving a number plate that another user holds needs a confirmation first. */
  isMovingPlate: boolean;
  isDecidingRecord: boolean;
  approve: () => void;
  confirmPlateMove: () => void;
  cancelPlateMove: () => void;
  /** Approves an ID whose owner asks to be recorded as a woman. */
  decideRecord: (isWoman: boolean) => void;
  closeRecord: () => void;
  openRejection: () => void;
  closeRejection: () => void;
  reject: (reason: string) => Promise<unknown>;
  backToQueue: () => void;
}

export function useReviewDocument({
  id,
  plateHolderName,
  asksWomanRecord,
}: DocumentCase): DocumentReview {
  const navigation = useNavigation();
  const [isRejecting, setIsRejecting] = useState(false);
  const [isMovingPlate, setIsMovingPlate] = useState(false);
  const [isDecidingRecord, setIsDecidingRecord] = useState(false);

  function backToQueue(): void {
    if (navigation.isFocused()) navigation.goBack();
  }
  const approve = useAction(api.approveDocument, {
    onSuccess: () => {
      showToast(t('staff.document.approved'), { kind: 'success' });
      backToQueue();
    },
    onError: (error) => {
      setIsMovingPlate(false);
      // If the case has been replaced or withdrawn, the screen says so.
      if (!isRefusal(error, 'not_found')) showFailure(error);
    },
  });

  function startApproving(): void {
    if (asksWomanRecord) setIsDecidingRecord(true);
    else if (plateHolderName !== null) setIsMovingPlate(true);
    else approve.mutate({ id });
  }

  function decideRecord(isWoman: boolean): void {
    setIsDecidingRecord(false);
    approve.mutate({ id, isWoman });
  }

  return {
    isApproving: approve.isPending,
    isRejecting,
    isMovingPlate,
    isDecidingRecord,
    approve: startApproving,
    decideRecord,
    closeRecord: () => setIsDecidingRecord(false),
    confirmPlateMove: () => approve.mutate({ id, movesPlate: true }),
    cancelPlateMove: () => setIsMovingPlate(false),
    openRejection: () => setIsRejecting(true),
    closeRejection: () => setIsRejecting(false),
    reject: (reason) => api.rejectDocument({ id, reason }),
    backToQueue,
  };
}
