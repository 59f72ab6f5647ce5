import { parseRupees } from '@humraah/contract';
import { z } from 'zod';

/** Reads one amount typed in rupees. `findProblem` returns the error for an amount out of range. */
export function amountFormSchema(
  findProblem: (amountPaise: number) => string | undefined,
): z.ZodType<{ amount: number }, { amount: string }> {
  const paiseSchema = z.number('invalid_amount').superRefine((amountPaise, context) => {
    const problem = findProblem(amountPaise);
    if (problem) context.addIssue(problem);
  });
  return z.object({ amount: z.string().transform(parseRupees).pipe(paiseSchema) });
}

/** Formats an amount for a text field, which draws the ₹ sign itself. */
export function toTypedRupees(amountPaise: number): string {
  return (amountPaise / 100).toFixed(amountPaise % 100 === 0 ? 0 : 2);
}
