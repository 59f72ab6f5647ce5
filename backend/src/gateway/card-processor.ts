export type CardOutcome = 'pending' | 'succeeded' | 'failed';

export interface ChargeAnswer {
  status: CardOutcome;
  processorRef: string;
  /** Where the payer must approve a pending charge. One that nobody approves fails in time. */
  bankUrl?: string;
}

/**
 * Moves money on cards. A call repeated with its `key` moves nothing more and tells how the first
 * stands. A call whose outcome is unknown must reject, at the latest when `signal` aborts:
 * "failed" means that the money has certainly not moved.
 */
export interface CardProcessor {
  /** Undefined for a token that the processor does not know. */
  describeCard(
    token: string,
    signal: AbortSignal,
  ): Promise<{ brand: string; last4: string } | undefined>;
  charge(
    charge: { key: string; token: string; amountPaise: number },
    signal: AbortSignal,
  ): Promise<ChargeAnswer>;
  refund(
    refund: { key: string; processorRef: string; amountPaise: number },
    signal: AbortSignal,
  ): Promise<CardOutcome>;
}
