import { zodResolver } from '@hookform/resolvers/zod';
import { formatRupees } from '@humraah/contract';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormTextField } from '@/components';
import { amountFormSchema } from '@/features/money/amount-schema';
import { t } from '@/i18n';

const emptyAsZero = z.object({ amount: z.string().transform((typed) => typed.trim() || '0') });

interface TollsForm {
  /** This is null on a trip that can have no tolls. */
  field: ReactElement | null;
  submit: () => void;
}

export function useTollsForm(
  maxTollsPaise: number,
  onSubmit: (tollsPaise: number) => void,
): TollsForm {
  const amount = formatRupees(Math.floor(maxTollsPaise / 100) * 100);
  const schema = amountFormSchema((tollsPaise) =>
    tollsPaise > maxTollsPaise ? t('tolls.tooHigh', { amount }) : undefined,
  );
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emptyAsZero.pipe(schema)),
    defaultValues: { amount: '' },
  });
  if (maxTollsPaise === 0) return { field: null, submit: () => onSubmit(0) };

  return {
    field: (
      <FormTextField
        control={control}
        name="amount"
        label={t('tolls.label')}
        hint={t('tolls.hint', { amount })}
        prefix="₹"
        placeholder="0"
        keyboardType="decimal-pad"
      />
    ),
    submit: () => void handleSubmit((typed) => onSubmit(typed.amount))(),
  };
}
