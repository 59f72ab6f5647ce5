import { randomBytes } from 'node:crypto';
import type { Context } from '../../context';
import type { Db } from '../../dao/db';
import { findOrInsertShareLink } from '../../dao/share-link-dao';

export const SHARE_PATH = '/share';
const TOKEN_BYTES = 18;
const TOKEN_SHAPE = /^[\w-]{24}$/;

export function createShareToken(): string {
  return randomBytes(TOKEN_BYTES).toString('base64url');
}

export function isShareToken(text: string): boolean {
  return TOKEN_SHAPE.test(text);
}

export function toShareUrl(ctx: Context, token: string): string {
  return `${ctx.config.publicUrl}${SHARE_PATH}/${token}`;
}

/** Returns the user's one ordinary link to a trip. The caller checks that the trip is theirs. */
export async function findOrCreateTripUrl(
  ctx: Context,
  db: Db,
  owner: { userId: string; tripRef: string },
): Promise<string> {
  const link = await findOrInsertShareLink(db, { ...owner, token: createShareToken() });
  return toShareUrl(ctx, link.token);
}
