import { zodResolver } from '@hookform/resolvers/zod';
import {
  formatRupees,
  parseRupees,
  type AppConfig,
  type Card,
  type Payment,
} from '@humraah/contract';
import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';

import { api } from '@/api/api';
import { isRefusal } from '@/api/api-error';
import { useConfig, useRules } from '@/api/config';
import { useIsOnline } from '@/api/connection';
import { showFailure } from '@/api/describe-failure';
import { useCanUseCards, useCards, usePayment } from '@/api/money';
import { useAction } from '@/api/use-action';
import { showToast } from '@/components';
import { device } from '@/device/current';
import { usePaymentChoice, type PaymentPicker } from '@/features/money';
import { amountFormSchema, toTypedRupees } from '@/features/money/amount-schema';
import { openBankPage } from '@/features/money/charging-notice';
import { t } from '@/i18n';

export interface TopUp {
  /** It says whether the server takes cards at all. */
  config: UseQueryResult<AppConfig>;
  cards: UseQueryResult<Card[]>;
  isByUpi: boolean;
  needsCard: boolean;
  control: Control<{ amount: string }, unknown, { amount: number }>;
  /** It is null while the typed text is not an amount. */
  amountPaise: number | null;
  setAmount(amountPaise: number): void;
  range: { min: string; max: string };
  picker: PaymentPicker;
  /** The last top-up sent from this screen, as it now stands. */
  payment: Payment | undefined;
  canSubmit: boolean;
  isSending: boolean;
  submit(): void;
}

export function useTopUp(startPaise: number | undefined): TopUp {
  const navigation = useNavigation();
  const config = useConfig();
  const cards = useCards();
  const isOnline = useIsOnline();
  const { minTopUpPaise, maxTopUpPaise } = useRules().wallet;
  const range = { min: formatRupees(minTopUpPaise), max: formatRupees(maxTopUpPaise) };
  const picker = usePaymentChoice(0, { paymentMethod: useCanUseCards() ? 'card' : 'upi' });
  const isByUpi = picker.choice.paymentMethod === 'upi';
  // The cap is left to the server: the balance here may already hold a top-up whose reply was lost.
  const schema = amountFormSchema((paise) =>
    paise < minTopUpPaise || paise > maxTopUpPaise ? t('money.topUp.outOfRange', range) : undefined,
  );
  const { control, handleSubmit, setError, setValue } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { amount: startPaise ? toTypedRupees(startPaise) : '' },
  });

  const [sent, setSent] = useState<Payment>();
  const payment = usePayment(sent?.isCharging ? sent.id : undefined).data ?? sent;
  useLeaveOnceAdded(payment?.status === 'succeeded' ? payment.amountPaise : undefined);

  function showRefusal(error: Error): void {
    if (!isRefusal(error, 'wallet_cap_reached')) return showFailure(error);
    setError('amount', { type: 'server', message: error.message });
  }
  const startUpi = useAction(api.startUpiTopUp, {
    onSuccess: (topUp) => {
      if (navigation.isFocused()) navigation.dispatch(StackActions.replace('UpiTopUp', { topUp }));
    },
    onError: showRefusal,
  });
  const send = useAction(api.topUp, {
    onSuccess: (reply) => {
      setSent(reply);
      if (reply.bankUrl) void openBankPage(reply.bankUrl);
    },
    onError: showRefusal,
  });

  return {
    config,
    cards,
    isByUpi,
    needsCard: !isByUpi && cards.data?.length === 0,
    control,
    amountPaise: parseRupees(useWatch({ control, name: 'amount' })),
    setAmount: (paise) => setValue('amount', toTypedRupees(paise), { shouldValidate: true }),
    range,
    picker,
    payment,
    canSubmit: isOnline && (isByUpi || cards.data !== undefined),
    isSending: send.isPending || startUpi.isPending || payment?.status === 'succeeded',
    submit: handleSubmit(({ amount }) => {
      if (isByUpi) return startUpi.mutate({ amountPaise: amount });
      if (!picker.card) return picker.addCard();
      setSent(undefined);
      send.mutate({ amountPaise: amount, cardId: picker.card.id });
    }),
  };
}

function useLeaveOnceAdded(addedPaise: number | undefined): void {
  const navigation = useNavigation();
  const isInFront = useIsFocused();
  useEffect(() => {
    if (addedPaise === undefined || !isInFront) return;
    device().haptics.play('success');
    showToast(t('money.topUp.added', { amount: formatRupees(addedPaise) }), { kind: 'success' });
    navigation.goBack();
  }, [addedPaise, isInFront, navigation]);
}
