import { z } from 'zod';

const allowance = z.int().positive();

/** How much of each thing is allowed. A limit is for an hour, unless its name says otherwise. */
export const rateLimitsSchema = z.strictObject({
  codesPerPhone: allowance.default(10),
  // The next three are high because a mobile carrier puts thousands of phones behind one address.
  codesPerAddress: allowance.default(600),
  codesPerAddressPerMinute: allowance.default(100),
  signInsPerAddress: allowance.default(2000),
  // This caps the bill for sign-in codes. Other texts do not count against it.
  codesOverall: allowance.default(20_000),
  // This is high because each open page reloads itself 720 times an hour.
  sharePagesPerAddress: allowance.default(20_000),
  booking: allowance.default(300),
  money: allowance.default(200),
  upload: allowance.default(60),
  writing: allowance.default(600),
  receipts: allowance.default(120),
  quotes: allowance.default(2000),
  searches: allowance.default(10_000),
  // A phone queues at most 4,000 pings, and can deliver them all at once.
  pingsPerMinute: allowance.default(10_000),
  // On a weak signal, a phone leaves dead sockets behind that take 45 seconds to be noticed.
  socketsAtOnce: allowance.default(20),
});

export type RateLimits = z.infer<typeof rateLimitsSchema>;
