import { readyReasons } from '@humraah/contract';

import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import { lockTripsOf } from '../../dao/lock-order';
import { getUser } from '../../dao/user-dao';
import {
  findDocument,
  findDueExpiryCheck,
  lockDocument,
  saveDecision,
  type DocumentRow,
} from '../../dao/verification-dao';
import type { Deadline } from '../../sweep/deadline';
import { notify } from '../notifications/notify';
import {
  deleteOtherCopies,
  expiryTimeOf,
  listCopies,
  listReminderTimes,
} from '../verification/renewals';
import { refreshVerification } from '../verification/status';
import { stopDrivingAndHosting } from './stop-driving';

/** Reminds the owner of a licence or RC that is about to expire, and stops them once it has. */
export const documentExpiry: Deadline = {
  name: 'document expiry',
  claim: findDueExpiryCheck,
  async fire(ctx: Context, tx: Tx, id: string): Promise<void> {
    const now = ctx.clock.now();
    const document = await lockWithOwnersTrips(tx, id);
    // Another server, or the owner, may have acted while we waited for the locks.
    if (document?.status !== 'approved') return;
    const { expiresOn, expiryCheckAt } = document;
    if (!expiresOn || !expiryCheckAt || expiryCheckAt > now) return;

    if (now >= expiryTimeOf(expiresOn)) await expire(ctx, tx, document);
    else await remind(ctx, tx, document, expiresOn);
  },
};

async function lockWithOwnersTrips(tx: Tx, id: string): Promise<DocumentRow | undefined> {
  const document = await findDocument(tx, id);
  if (document) await lockTripsOf(tx, document.userId);
  return lockDocument(tx, id);
}

async function remind(ctx: Context, tx: Tx, document: DocumentRow, date: string): Promise<void> {
  const { id, userId, docType } = document;
  const nextReminderAt = listReminderTimes(date).find((at) => at > ctx.clock.now());
  await saveDecision(tx, id, { ...document, expiryCheckAt: nextReminderAt ?? expiryTimeOf(date) });

  const renewal = await findRenewal(tx, document);
  if (renewal?.status === 'pending') return;
  await notify(ctx, tx, { userId, kind: 'document_expiring', values: { docType, date } });
}

async function expire(ctx: Context, tx: Tx, document: DocumentRow): Promise<void> {
  const { id, userId, docType } = document;

  const renewal = await findRenewal(tx, document);
  if (renewal) {
    await deleteOtherCopies(tx, renewal);
  } else {
    const { language } = await getUser(tx, userId);
    const reason = readyReasons.expired[language];
    await saveDecision(tx, id, { ...document, status: 'rejected', reason, expiryCheckAt: null });
  }
  await refreshVerification(tx, userId);
  await stopDrivingAndHosting(ctx, tx, document);
  await notify(ctx, tx, { userId, kind: 'document_expired', values: { docType } });
}

async function findRenewal(tx: Tx, document: DocumentRow): Promise<DocumentRow | undefined> {
  return (await listCopies(tx, document)).find(({ id }) => id !== document.id);
}
