import { isInputProblem } from '@humraah/contract';
import type { z } from 'zod';
import { Refusal } from './refusal';

/** Checks what a client sent, and refuses by naming the first thing wrong with it. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  if (issue && isInputProblem(issue.message)) throw new Refusal(issue.message);
  if (issue?.path.length) throw new Refusal('invalid_input', { field: issue.path.join('.') });
  throw new Refusal('unreadable_request');
}
