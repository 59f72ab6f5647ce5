import type { Server } from '@humraah/backend/create-server';
import { parseInput } from '@humraah/backend/refusal/parse-input';
import { Refusal } from '@humraah/backend/refusal/refusal';
import { phoneSchema } from '@humraah/contract';
import type { Router } from 'express';
import { z } from 'zod';
import { devUserWishSchema } from './client/dev-user';
import { createUser } from './create-user';
import type { DevClock } from './dev-clock';
import { sendMapSketch } from './map-sketch';
import type { Sms, SmsOutbox } from './sms-outbox';

const advanceSchema = z.object({
  advanceS: z
    .number()
    .min(0)
    .max(400 * 86_400),
});

export function addDevRoutes(
  router: Router,
  { ctx, sweeper }: Server,
  { clock, sms }: { clock: DevClock; sms: SmsOutbox },
): void {
  router.get('/dev/sms', (request, response) => {
    const phone = parseInput(phoneSchema, request.query.phone);
    response.json(found(sms.sent.findLast((message) => message.phone === phone)));
  });

  router.get('/dev/sms/latest', (_request, response) => {
    response.json(found(sms.sent.at(-1)));
  });

  router.get('/dev/map', sendMapSketch);

  router.post('/dev/clock', async (request, response) => {
    clock.skip(parseInput(advanceSchema, request.body).advanceS);
    await sweeper.sweepNow();
    response.json({ now: clock.now() });
  });

  router.post('/dev/users', async (request, response) => {
    response.json(await createUser(ctx, parseInput(devUserWishSchema, request.body ?? {})));
  });
}

function found(sms: Sms | undefined): Sms {
  if (!sms) throw new Refusal('not_found');
  return sms;
}
