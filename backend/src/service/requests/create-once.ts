import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import {
  claimKey,
  findCreatedId,
  recordCreatedId,
  type IdempotencyKey,
} from '../../dao/idempotency-dao';
import { Refusal } from '../../refusal/refusal';

export type { IdempotencyKey };

/**
 * Runs `create` in a transaction and returns the id that it made. A repeat of the key gets the same
 * id and runs nothing, so every check that a repeat could fail belongs inside `create`.
 */
export function createOnce(
  ctx: Context,
  key: IdempotencyKey | undefined,
  create: (tx: Tx) => Promise<string>,
): Promise<string> {
  if (!key) return ctx.db.transaction(create);

  return ctx.db.transaction(async (tx) => {
    const claimed = await claimKey(tx, key, ctx.clock.now());
    if (!claimed.requestHash.equals(key.requestHash)) throw new Refusal('key_reused');
    if (claimed.createdId) return claimed.createdId;

    const id = await create(tx);
    await recordCreatedId(tx, key, id);
    return id;
  });
}

/** Lets a phone that got no reply learn the outcome without risking the call again. */
export async function getAttempt(
  ctx: Context,
  userId: string,
  key: string,
): Promise<{ createdId: string | null }> {
  return { createdId: await findCreatedId(ctx.db, userId, key) };
}
