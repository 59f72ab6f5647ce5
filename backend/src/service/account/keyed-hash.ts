import { createHmac } from 'node:crypto';
import type { Context } from '../../context';

/** Numbers and codes are few enough to try them all, so a hash of one needs the server's secret. */
export function keyedHash(ctx: Context, text: string): Buffer {
  return createHmac('sha256', ctx.config.codeSecret).update(text).digest();
}
