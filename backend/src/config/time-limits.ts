import { z } from 'zod';

const milliseconds = z.int().positive().max(86_400_000);

/** How long the server waits for each thing before it gives up. */
export const timeLimitsSchema = z.strictObject({
  /** The longest that one statement may run. */
  queryMs: milliseconds.default(8000),
  /** The longest that a statement may wait for a lock. */
  lockMs: milliseconds.default(5000),
  /** PostgreSQL frees the locks of a server that has been quiet for this long in a transaction. */
  idleTransactionMs: milliseconds.default(15_000),
  /** The longest that a batch of pings waits for the batch before it. */
  pingBatchMs: milliseconds.default(2000),
  /** How often the listener's connection is tried, and how long a health report is reused. */
  checkEveryMs: milliseconds.default(1000),
  /** A part of the server that takes longer than this to answer is reported as failing. */
  healthMs: milliseconds.default(3000),
  /**
   * How long an idle HTTP connection stays open. It outlasts a proxy's usual 60 to 600 seconds,
   * because a proxy answers 502 when it reuses a connection just as we close it.
   */
  keepAliveMs: milliseconds.default(620_000),
});

export type TimeLimits = z.infer<typeof timeLimitsSchema>;
