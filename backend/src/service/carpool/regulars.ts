import type { Page, PublicUser } from '@humraah/contract';
import type { Context } from '../../context';
import {
  deleteRegular,
  hasAskedHost,
  insertRegular,
  listOpenRequests,
  listRegularsOfHost,
} from '../../dao/seat-request-dao';
import { lockUser } from '../../dao/user-dao';
import { Refusal } from '../../refusal/refusal';
import { onePage } from '../requests/paging';
import { toPublicUser } from '../user/user-view';
import { answerTogether } from './answer-requests';

export async function listRegulars(ctx: Context, hostId: string): Promise<Page<PublicUser>> {
  return onePage((await listRegularsOfHost(ctx.db, hostId)).map(toPublicUser));
}

export async function addRegular(ctx: Context, hostId: string, passengerId: string): Promise<void> {
  // Without this check, the list of regulars would show the name and photo behind any id.
  if (!(await hasAskedHost(ctx.db, hostId, passengerId))) throw new Refusal('not_found');

  await ctx.db.transaction(async (tx) => {
    const ids = (await listOpenRequests(tx, { hostId, passengerId })).map(({ id }) => id);
    await answerTogether(ctx, tx, hostId, { ids, answer: 'accept' });
    if ((await lockUser(tx, passengerId)).deletedAt) throw new Refusal('not_found');
    await insertRegular(tx, hostId, passengerId);
  });
}

export function removeRegular(ctx: Context, hostId: string, passengerId: string): Promise<void> {
  return deleteRegular(ctx.db, hostId, passengerId);
}
