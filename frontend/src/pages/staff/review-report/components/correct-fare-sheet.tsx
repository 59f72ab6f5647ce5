import { zodResolver } from '@hookform/resolvers/zod';
import { amountPaiseSchema, formatRupees, parseRupees, staffNoteSchema } from '@humraah/contract';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { api } from '@/api/api';
import { describeFailure } from '@/api/describe-failure';
import { useAction } from '@/api/use-action';
import { Button, FormTextField, showToast } from '@/components';
import { FormSheet } from '@/components/form-sheet';
import { toTypedRupees } from '@/features/money/amount-schema';
import { t } from '@/i18n';

const schema = z.object({
  fare: z.string().transform(parseRupees).pipe(amountPaiseSchema),
  reason: staffNoteSchema,
});

interface CorrectFareSheetProps {
  reportId: string;
  billedPaise: number;
  /** This is set when the trip's recorded figures suggest a fare. */
  suggestedPaise?: number;
  onClose: () => void;
}

export function CorrectFareSheet({
  reportId,
  billedPaise,
  suggestedPaise,
  onClose,
}: CorrectFareSheetProps): ReactElement {
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { fare: suggestedPaise ? toTypedRupees(suggestedPaise) : '', reason: '' },
  });
  const typedPaise = parseRupees(useWatch({ control, name: 'fare' })) ?? billedPaise;
  const correct = useAction(api.correctReportedFare, {
    onSuccess: (_, { farePaise }) => {
      const amount = formatRupees(farePaise);
      showToast(t('staff.report.correct.done', { amount }), { kind: 'success' });
      onClose();
    },
    onError: (error) => setError('fare', { message: describeFailure(error) }),
  });

  return (
    <FormSheet
      title={t('staff.report.correct.action')}
      subtitle={t('staff.report.correct.hint', { amount: formatRupees(billedPaise) })}
      hasUnsavedText={formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="fare"
        label={t('staff.report.correct.label')}
        hint={describeChange(typedPaise - billedPaise)}
        prefix="₹"
        keyboardType="decimal-pad"
        selectTextOnFocus
      />
      <FormTextField control={control} name="reason" label={t('staff.reason')} multiline />
      <Button
        label={t('staff.report.correct.confirm')}
        loading={correct.isPending}
        onPress={handleSubmit(({ fare, reason }) =>
          correct.mutate({ id: reportId, farePaise: fare, reason }),
        )}
      />
    </FormSheet>
  );
}

function describeChange(risePaise: number): string | undefined {
  if (risePaise === 0) return undefined;
  const amount = formatRupees(Math.abs(risePaise));
  return t(risePaise > 0 ? 'staff.report.correct.rise' : 'staff.report.correct.cut', { amount });
}
