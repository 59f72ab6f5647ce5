export type CardOutcome = 'pending' | 'succeeded' | 'failed';

export interface ChargeAnswer {
  status: CardOutcome;
  processorRef: string;
  /**
   * The bank's page where the payer must approve a pending charge. If nobody approves it, the
   * charge eventually fails.
   */
  bankUrl?: string;
}

/**
 * Charges and refunds cards. A call that is repeated with the same `key` moves no more money, and
 * returns the current outcome of the first call. If the outcome is unknown, the call must reject,
 * at the latest when `signal` aborts. It may answer "failed" only if the money has certainly not
 * moved.
 */
export interface CardProcessor {
  /** Resolves to undefined if the processor does not know the token. */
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
