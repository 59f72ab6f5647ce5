import type { Wording } from '@humraah/contract';

/** By code: the HTTP status, and the message with its `{values}` in each language. */
export type RefusalTexts = Record<string, Wording & { status: number }>;
