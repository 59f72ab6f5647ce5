import { createHmac } from 'node:crypto';
import type { Context } from '../../context';

/**
 * Phone numbers and codes are few enough to guess one by one, so they are hashed with the server's
 * secret.
 */
export function keyedHash(ctx: Context, text: string): Buffer {
  return createHmac('sha256', ctx.config.codeSecret).update(text).digest();
}
