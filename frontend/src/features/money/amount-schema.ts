import { parseRupees } from '@humraah/contract';
import { z } from 'zod';

/** A form with one amount, typed in rupees. `findProblem` words why an amount will not do. */
export function amountFormSchema(
  findProblem: (amountPaise: number) => string | undefined,
): z.ZodType<{ amount: number }, { amount: string }> {
  const paiseSchema = z.number('invalid_amount').superRefine((amountPaise, context) => {
    const problem = findProblem(amountPaise);
    if (problem) context.addIssue(problem);
  });
  return z.object({ amount: z.string().transform(parseRupees).pipe(paiseSchema) });
}

/** An amount as its field shows it, without the sign that the field has already. */
export function toTypedRupees(amountPaise: number): string {
  return (amountPaise / 100).toFixed(amountPaise % 100 === 0 ? 0 : 2);
}
