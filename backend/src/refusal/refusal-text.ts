import type { RefusalCode, Wording } from '@humraah/contract';

/** A refusal's HTTP status, and its message in each language. A message may hold `{values}`. */
export type RefusalText = Wording & { status: number };

export type RefusalTexts<Code extends RefusalCode> = Record<Code, RefusalText>;
