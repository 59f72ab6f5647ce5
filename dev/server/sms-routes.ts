import type { Server } from '@humraah/backend/create-server';
import { parseInput } from '@humraah/backend/refusal/parse-input';
import { Refusal } from '@humraah/backend/refusal/refusal';
import { smsOutbox } from '@humraah/backend/service/notifications/sms-outbox';
import { createSweeper } from '@humraah/backend/sweep/sweeper';
import { phoneSchema } from '@humraah/contract';
import type { Router } from 'express';
import { z } from 'zod';
import type { FakeSms, Sms } from './fake-sms';

const RECENT_COUNT = 6;
const lockSchema = z.object({ isLocked: z.boolean() });

export function addSmsRoutes(router: Router, { ctx, io }: Server, sms: FakeSms): void {
  // A caller who reads the texts right after causing one need not wait for the next sweep.
  const outbox = createSweeper(ctx, [smsOutbox]);
  router.use('/dev/sms', async (_request, _response, next) => {
    await outbox.sweepNow();
    next();
  });

  router.get('/dev/sms', (request, response) => {
    const phone = parseInput(phoneSchema, request.query.phone);
    response.json(found(sms.sent.findLast((message) => message.phone === phone)));
  });

  router.get('/dev/sms/latest', (_request, response) => {
    response.json(found(sms.sent.at(-1)));
  });

  // An open app acknowledges every notification, so its user would never be texted.
  let isLocked = false;
  io.on('connection', (socket) => {
    socket.use(([event], next) => {
      if (!isLocked || event !== 'notification:acknowledge') next();
    });
  });

  router.get('/dev/sms/recent', (_request, response) => {
    response.json({ items: sms.sent.slice(-RECENT_COUNT).reverse(), isLocked });
  });

  router.post('/dev/locked-phones', (request, response) => {
    isLocked = parseInput(lockSchema, request.body).isLocked;
    response.json({});
  });
}

function found(sms: Sms | undefined): Sms {
  if (!sms) throw new Refusal('not_found');
  return sms;
}
