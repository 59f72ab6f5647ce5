import type { Context } from '@humraah/backend/context';
import { getUser } from '@humraah/backend/dao/user-dao';
import { Refusal } from '@humraah/backend/refusal/refusal';
import { openSession } from '@humraah/backend/service/user/sessions';
import { toUser } from '@humraah/backend/service/user/user-view';
import type { Router } from 'express';
import { findOrCreateSample, type CastKey } from './cast';
import { offerRideSoon } from './rides';

const ROLES: { key: CastKey; description: string }[] = [
  { key: 'rider', description: 'Rider, with a card, a balance and past trips' },
  { key: 'driver', description: 'Driver. Go online, and a rider books' },
  { key: 'host', description: 'Carpool host, with a ride about to leave' },
  { key: 'verifier', description: 'Verifier. The staff desk is in Profile' },
];

/**
 * Adds the routes that let the dev menu sign in as a sample person. The list is empty when samples
 * are off.
 */
export function addPeopleRoutes(router: Router, ctx: Context, hasSamples: boolean): void {
  const roles = hasSamples ? ROLES : [];

  router.get('/dev/people', async (_request, response) => {
    const people = roles.map(async (role) => {
      const { name } = await getUser(ctx.db, await findOrCreateSample(ctx, role.key));
      return { ...role, name };
    });
    response.json({ items: await Promise.all(people), nextCursor: null });
  });

  router.post('/dev/people/:key/session', async (request, response) => {
    const role = roles.find(({ key }) => key === request.params.key);
    if (!role) throw new Refusal('not_found');

    const userId = await findOrCreateSample(ctx, role.key);
    // The sample host's ride is published only now, so that nobody books a ride whose host is not
    // being played.
    if (role.key === 'host') await offerRideSoon(ctx, userId);
    response.json({
      token: await openSession(ctx.db, userId, ctx.clock.now()),
      user: toUser(await getUser(ctx.db, userId)),
    });
  });
}
