import { zodResolver } from '@hookform/resolvers/zod';
import { upiReferenceSchema, type AppConfig, type UpiTopUp } from '@humraah/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { z } from 'zod';

import { api } from '@/api/api';
import { isRefusal } from '@/api/api-error';
import { useConfig } from '@/api/config';
import { useIsOnline } from '@/api/connection';
import { showFailure } from '@/api/describe-failure';
import { useAction } from '@/api/use-action';
import { amountFormSchema, toTypedRupees } from '@/features/money/amount-schema';

// The server checks the amount's limits, since it knows whether they were checked before paying.
const formSchema = amountFormSchema(() => undefined).and(
  z.object({ reference: upiReferenceSchema }),
);

export interface UpiTopUpScreen {
  topUp: UpiTopUp;
  /** It holds the operator's UPI ID. */
  config: UseQueryResult<AppConfig>;
  control: Control<z.input<typeof formSchema>, unknown, z.output<typeof formSchema>>;
  hasUnsentText: boolean;
  canSubmit: boolean;
  isSending: boolean;
  submit(): void;
}

export function useUpiTopUp(opened: UpiTopUp): UpiTopUpScreen {
  const [topUp, setTopUp] = useState(opened);
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { amount: toTypedRupees(opened.amountPaise), reference: opened.reference ?? '' },
  });

  const claim = useAction(api.claimUpiTopUp, {
    onSuccess: ({ amountPaise }, { reference }) =>
      setTopUp({ ...topUp, status: 'pending', amountPaise, reference }),
    onError: (error) => {
      if (!isRefusal(error, 'reference_used')) return showFailure(error);
      setError('reference', { type: 'server', message: error.message });
    },
  });

  return {
    topUp,
    config: useConfig(),
    control,
    hasUnsentText: formState.isDirty,
    canSubmit: useIsOnline(),
    isSending: claim.isPending,
    submit: handleSubmit(({ amount, reference }) =>
      claim.mutate({ amountPaise: amount, reference, code: topUp.code }),
    ),
  };
}
