import { zodResolver } from '@hookform/resolvers/zod';
import { formatRupees, parseRupees, type Wallet } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useForm, useWatch, type Control } from 'react-hook-form';

import { api } from '@/api/api';
import { useRules } from '@/api/config';
import { useIsOnline } from '@/api/connection';
import { useMe } from '@/api/me';
import { useWallet } from '@/api/money';
import { useAction } from '@/api/use-action';
import { showToast } from '@/components';
import { amountFormSchema, toTypedRupees } from '@/features/money/amount-schema';
import { t } from '@/i18n';

export interface Withdrawal {
  wallet: UseQueryResult<Wallet>;
  withdrawablePaise: number;
  minPayoutPaise: number;
  hasEnough: boolean;
  control: Control<{ amount: string }, unknown, { amount: number }>;
  /** It is null while the typed text is not an amount. */
  amountPaise: number | null;
  canSubmit: boolean;
  isSending: boolean;
  submit(): void;
}

export function useWithdraw(): Withdrawal {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const hasUpiId = Boolean(useMe().data?.upiId);
  const wallet = useWallet();
  const withdrawablePaise = wallet.data?.withdrawablePaise ?? 0;
  const { minPayoutPaise } = useRules().wallet;
  const limits = { min: formatRupees(minPayoutPaise), max: formatRupees(withdrawablePaise) };
  const schema = amountFormSchema((paise) => {
    if (paise < minPayoutPaise) return t('money.withdraw.tooLittle', limits);
    return paise > withdrawablePaise ? t('money.withdraw.tooMuch', limits) : undefined;
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    // The field shows all that can be withdrawn, until the user types another amount.
    values: { amount: toTypedRupees(withdrawablePaise) },
    resetOptions: { keepDirtyValues: true },
  });
  const send = useAction(api.withdraw, {
    onSuccess: ({ amountPaise, upiId }) => {
      const values = { amount: formatRupees(amountPaise), upiId: upiId ?? '' };
      showToast(t('money.withdraw.requested', values), { kind: 'success' });
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  return {
    wallet,
    withdrawablePaise,
    minPayoutPaise,
    hasEnough: wallet.data !== undefined && withdrawablePaise >= minPayoutPaise,
    control,
    amountPaise: parseRupees(useWatch({ control, name: 'amount' })),
    canSubmit: isOnline && hasUpiId,
    isSending: send.isPending || send.isSuccess,
    submit: handleSubmit(({ amount }) => send.mutate({ amountPaise: amount })),
  };
}
