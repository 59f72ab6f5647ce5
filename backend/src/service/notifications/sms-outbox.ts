import { addSeconds } from 'date-fns/addSeconds';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import { claimDueSms, closeSms, insertSms, postponeSms, type NewSms } from '../../dao/sms-dao';
import { SMS_TEMPLATES } from '../../gateway/sms-templates';
import type { Deadline } from '../../sweep/deadline';

const ACKNOWLEDGE_WITHIN_S = 20;
/** This is longer than the gateway may take to answer, so no two servers send one text. */
const RETRY_AFTER_S = 15;

/**
 * Stores a text with the change that caused it, for the sweeper to send. Returns false, and stores
 * nothing, if the operator has not registered its template. No rate limit applies here.
 */
export async function queueSms(ctx: Context, tx: Tx, sms: NewSms): Promise<boolean> {
  if (!ctx.sms.canSend(sms.kind)) return false;
  const { validityS, isEmergency = false } = SMS_TEMPLATES[sms.kind];
  const sendAt = addSeconds(ctx.clock.now(), sms.notificationId ? ACKNOWLEDGE_WITHIN_S : 0);
  await insertSms(tx, sms, { isEmergency, sendAt, expiresAt: addSeconds(sendAt, validityS) });
  return true;
}

/**
 * Sends the texts that are due. A text is first postponed, and is closed only once the gateway has
 * taken it, so it is tried again if the gateway fails or this server dies.
 */
export const smsOutbox: Deadline = {
  name: 'sms',
  rowsAtOnce: 4,
  claim: claimDueSms,
  async fire(ctx: Context, tx: Tx, id: string): Promise<void> {
    const now = ctx.clock.now();
    const sms = await postponeSms(tx, id, addSeconds(now, RETRY_AFTER_S));
    const { phone, kind, language, details: values } = sms;
    const validityS = differenceInSeconds(sms.expiresAt, now);
    if (!phone || validityS <= 0) {
      ctx.log.warn({ kind }, 'a text was dropped unsent');
      await closeSms(tx, id);
      return;
    }
    tx.followUp(async () => {
      await ctx.sms.send(phone, { kind, language, values, validityS });
      await closeSms(ctx.db, id);
    });
  },
};
