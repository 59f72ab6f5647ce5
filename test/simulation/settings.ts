import { SPEED } from './clock';

const UNLIMITED = 1_000_000;

/** A waiting driver pings only every four real seconds, and must not pass for silent meanwhile. */
export const SILENT_AFTER_S = 5 * SPEED;

/** A server is frozen, or its connections are silent, for longer than each of the limits below. */
export const STALL_MS = 3000;
export const STALL_SETTINGS = {
  TIME_LIMITS: JSON.stringify({
    queryMs: 2000,
    lockMs: 1500,
    idleTransactionMs: 2000,
    checkEveryMs: 250,
  }),
};

/**
 * Limits on how long a phone may take to answer are scaled to real seconds, and limits on driving
 * stay standard. The low cap makes wallets overflow, and the short windows let holds and claims
 * expire.
 */
export const SETTINGS = {
  RULES: JSON.stringify({
    taxi: {
      quoteHoldS: 60 * SPEED,
      scheduleMinAheadS: SPEED,
      dispatchLeadS: SPEED,
      searchWindowS: 15 * SPEED,
      offerWindowS: 5 * SPEED,
      freeCancelS: 0,
    },
    tracking: { silentAfterS: SILENT_AFTER_S },
    carpool: { seatHoldS: 2 * SPEED, denialWindowS: 5 * SPEED, maxPricePerKmPaise: 10_000 },
    commute: { fallbackLeadS: 3 * SPEED, seatWithinS: 2 * SPEED },
    claims: { answerWithinS: 5 * SPEED },
    wallet: { capPaise: 100_000 },
  }),
  RATE_LIMITS: JSON.stringify({ booking: UNLIMITED, money: UNLIMITED }),
  LOST_CARD_ANSWERS: '0.2',
  LOG_LEVEL: 'error',
};
