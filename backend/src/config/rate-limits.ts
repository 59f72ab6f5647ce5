import { z } from 'zod';

const callsPerHour = z.int().positive();

/** How many calls of each kind are allowed in an hour, counted across all servers. */
export const rateLimitsSchema = z.strictObject({
  codesPerPhone: callsPerHour.default(10),
  // This is high because a mobile carrier puts thousands of phones behind one address.
  signInsPerAddress: callsPerHour.default(2000),
  // This is high because each open page reloads itself 720 times an hour.
  sharePagesPerAddress: callsPerHour.default(20_000),
  booking: callsPerHour.default(300),
  money: callsPerHour.default(200),
  upload: callsPerHour.default(60),
  writing: callsPerHour.default(600),
});

export type RateLimits = z.infer<typeof rateLimitsSchema>;
