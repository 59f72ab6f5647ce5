import { z } from 'zod';
import type { InputProblem } from '../input-problems';
import type { RefusalCode } from '../refusal-codes';
import { cleanTypedText } from '../rules/typed-text';

export const idSchema = z.uuid().toLowerCase();
export const byIdSchema = z.object({ id: idSchema });
export const emptySchema = z.object({});

const THIS_CENTURY = /^20/;
// No place is 15 hours or more from UTC, and PostgreSQL fails on such offsets.
const NO_SUCH_ZONE = /[+-](1[5-9]|2\d):\d\d$/;
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .max(40)
  .regex(THIS_CENTURY)
  .refine((time) => !NO_SUCH_ZONE.test(time));
/** A date is a calendar day in India, like `2027-03-12`. */
export const dateSchema = z.iso.date().regex(THIS_CENTURY);
/** A month is a calendar month in India, like `2027-03`. */
export const monthSchema = z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/);

export const amountPaiseSchema = z
  .int('invalid_amount')
  .positive('invalid_amount')
  .max(100_000_000, 'invalid_amount');

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

/** Accepts free text from a user, cleans it and limits its length. The text may be empty. */
export function text(maxLength: number, tooLong: InputProblem = 'text_too_long'): z.ZodString {
  return z
    .string()
    .overwrite(cleanTypedText)
    .max(maxLength, tooLong)
    .refine((value) => !UNSTORABLE.test(value), 'unreadable_text');
}

/**
 * Accepts input that people spell in many ways, and turns it into the one spelling that we store.
 */
export function normalised(
  normalise: (typed: string) => string | null,
  problem: InputProblem,
): z.ZodType<string, string> {
  return z
    .string(problem)
    .max(320, problem)
    .overwrite(cleanTypedText)
    .transform(normalise)
    .pipe(z.string(problem));
}

export const pageQuerySchema = z.object({ cursor: text(300).optional() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

// Any string parses, so that an installed app can still show a refusal that a newer server added.
const refusalCodeSchema = z.string() as z.ZodType<RefusalCode>;

export const refusalSchema = z.object({ code: refusalCodeSchema, message: z.string() });
export type RefusalReply = z.infer<typeof refusalSchema>;
