import { Router } from 'express';
import type { Context } from '../context';
import { serveAccount } from './account-router';
import { serveNotifications } from './notifications-router';
import { servePlaces } from './places-router';
import { createServe } from './serve';
import { serveStatus } from './status-router';

export function createRouter(ctx: Context): Router {
  const router = Router();
  const serve = createServe(ctx, router);
  serveStatus(ctx, serve);
  serveAccount(ctx, serve);
  servePlaces(ctx, serve);
  serveNotifications(ctx, serve);
  return router;
}
