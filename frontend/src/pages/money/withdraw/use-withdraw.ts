import { zodResolver } from '@hookform/resolvers/zod';
import { formatRupees, parseRupees } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch, type Control } from 'react-hook-form';

import { api } from '@/api/api';
import { useRules } from '@/api/config';
import { useAction } from '@/api/use-action';
import { showToast } from '@/components';
import { amountFormSchema, toTypedRupees } from '@/features/money/amount-schema';
import { t } from '@/i18n';

interface Withdrawal {
  control: Control<{ amount: string }, unknown, { amount: number }>;
  /** Null while what is typed is no amount. */
  amountPaise: number | null;
  isSending: boolean;
  submit(): void;
}

export function useWithdraw(withdrawablePaise: number): Withdrawal {
  const navigation = useNavigation();
  const { minPayoutPaise } = useRules().wallet;
  const limits = { min: formatRupees(minPayoutPaise), max: formatRupees(withdrawablePaise) };
  const schema = amountFormSchema((paise) => {
    if (paise < minPayoutPaise) return t('money.withdraw.tooLittle', limits);
    return paise > withdrawablePaise ? t('money.withdraw.tooMuch', limits) : undefined;
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { amount: toTypedRupees(withdrawablePaise) },
  });
  const send = useAction(api.withdraw, {
    onSuccess: ({ amountPaise, upiId }) => {
      const values = { amount: formatRupees(amountPaise), upiId: upiId ?? '' };
      showToast(t('money.withdraw.requested', values), { kind: 'success' });
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  return {
    control,
    amountPaise: parseRupees(useWatch({ control, name: 'amount' })),
    isSending: send.isPending || send.isSuccess,
    submit: handleSubmit(({ amount }) => send.mutate({ amountPaise: amount })),
  };
}
