import { zodResolver } from '@hookform/resolvers/zod';
import { addIstDays, atTimeOfDay, istDate, istParts, type RefusalCode } from '@humraah/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';

import { api } from '@/api/api';
import { isRefusal } from '@/api/api-error';
import { readHighestTaxiFare, useHighestTaxiFare, type FareQuery } from '@/api/commutes';
import { useIsOnline } from '@/api/connection';
import { describeFailure, showFailure } from '@/api/describe-failure';
import { useAction } from '@/api/use-action';
import { serverNow } from '@/clock/server-clock';
import { device } from '@/device/current';
import { usePaymentChoice, type PaymentPicker } from '@/features/money';
import { askForNotificationsOnce } from '@/features/notifications/permission';
import { commuteDraftSchema, type CheckedDraft, type CommuteDraft } from './commute-draft';

/** Each of these refusals is shown under its field instead of in a toast. */
const REFUSED_FIELDS: Partial<Record<RefusalCode, keyof CommuteDraft>> = {
  stops_too_close: 'destination',
  commutes_overlap: 'leaveAt',
  return_too_early: 'returnAt',
};

export type CommuteControl = Control<CommuteDraft, unknown, CheckedDraft>;

interface CommuteFormState {
  control: CommuteControl;
  payment: PaymentPicker;
  /** This is 0 until both places are chosen and a taxi has been quoted between them. */
  taxiFarePaise: number;
  hasUnsavedChanges: boolean;
  isSaving: boolean;
  canSubmit: boolean;
  submit: () => void;
}

export function useCommuteForm(draft: CommuteDraft, editedId?: string): CommuteFormState {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { control, handleSubmit, setError, setValue, formState } = useForm<
    CommuteDraft,
    unknown,
    CheckedDraft
  >({
    defaultValues: draft,
    mode: 'onTouched',
    resolver: (values, context, options) =>
      zodResolver(commuteDraftSchema(values.fallback, readHighestTaxiFare(toFareQuery(values))))(
        values,
        context,
        options,
      ),
  });
  const [origin, destination, weekdays, leaveAt, returnAt, chosenPayment] = useWatch({
    control,
    name: ['origin', 'destination', 'weekdays', 'leaveAt', 'returnAt', 'payment'],
  });
  const fare = useHighestTaxiFare(
    toFareQuery({ origin, destination, weekdays, leaveAt, returnAt }),
  );
  const choosePayment = useCallback(
    (choice: CommuteDraft['payment']) => setValue('payment', choice, { shouldDirty: true }),
    [setValue],
  );
  const payment = usePaymentChoice(0, chosenPayment ?? undefined, 0, choosePayment);

  const save = useAction(
    (checked: CheckedDraft) => {
      const terms = { ...checked, ...payment.choice };
      return editedId ? api.changeCommute({ ...terms, id: editedId }) : api.createCommute(terms);
    },
    {
      onSuccess: () => {
        device().haptics.play('success');
        void askForNotificationsOnce();
      },
      onError: (error) => {
        const field = isRefusal(error) ? REFUSED_FIELDS[error.code] : undefined;
        if (field) setError(field, { message: describeFailure(error) });
        else showFailure(error);
      },
    },
  );

  // Navigating from an effect lets the unsaved-changes guard switch off first.
  const commuteId = save.data?.id;
  useEffect(() => {
    if (commuteId) navigation.dispatch(StackActions.popTo('Commute', { commuteId }));
  }, [commuteId, navigation]);

  return {
    control,
    payment,
    taxiFarePaise: fare.data ?? 0,
    hasUnsavedChanges: formState.isDirty && !commuteId,
    isSaving: save.isPending || save.isSuccess,
    canSubmit: isOnline && !fare.isFetching,
    submit: () =>
      void handleSubmit((checked) => (payment.isReady ? save.mutate(checked) : payment.open()))(),
  };
}

/** Traffic differs by day and hour, so a taxi is priced at each time of the coming week. */
function toFareQuery({
  origin,
  destination,
  weekdays,
  leaveAt,
  returnAt,
}: Pick<
  CommuteDraft,
  'origin' | 'destination' | 'weekdays' | 'leaveAt' | 'returnAt'
>): FareQuery | null {
  if (!origin || !destination) return null;
  const now = serverNow();
  const dates = weekdays.map((weekday) =>
    istDate(addIstDays(now, 7 + weekday - istParts(now).weekday)),
  );
  const timesOfDay = returnAt ? [leaveAt, returnAt] : [leaveAt];
  return {
    origin,
    destination,
    times: dates.flatMap((date) => timesOfDay.map((time) => atTimeOfDay(date, time).toISOString())),
  };
}
