import { formatRupees, type DeletionPlan } from '@humraah/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { api } from '@/api/api';
import { showFailure } from '@/api/describe-failure';
import { useDeletionPlan } from '@/api/profile';
import { useAction } from '@/api/use-action';
import { showToast } from '@/components';
import { t } from '@/i18n';
import { signOut } from '@/store/session-store';

interface DeleteAccountScreen {
  query: UseQueryResult<DeletionPlan>;
  /** This is set when the user is owed a payout and has no UPI ID to receive it. */
  unsendable: { amount: string } | null;
  isAsking: boolean;
  isDeleting: boolean;
  ask: () => void;
  cancel: () => void;
  confirm: () => void;
}

export function useDeleteAccount(): DeleteAccountScreen {
  const query = useDeletionPlan();
  const plan = query.data;
  const [isAsking, setIsAsking] = useState(false);
  const deletion = useAction(() => api.deleteMe(), {
    onSuccess: async () => {
      await signOut();
      showToast(t('profile.deletion.done'), { kind: 'success' });
    },
    onError: (error) => {
      setIsAsking(false);
      showFailure(error);
    },
  });
  const unsendable =
    plan && plan.payoutPaise > 0 && !plan.upiId ? { amount: formatRupees(plan.payoutPaise) } : null;

  return {
    query,
    unsendable,
    isAsking,
    isDeleting: deletion.isPending,
    ask: () => setIsAsking(true),
    cancel: () => setIsAsking(false),
    confirm: () => deletion.mutate(),
  };
}
