import { Router } from 'express';
import type { Context } from '../context';
import { serveAccount } from './account-router';
import { serveCarpool } from './carpool-router';
import { serveMoney } from './money-router';
import { serveNotifications } from './notifications-router';
import { servePhotos } from './photo-router';
import { servePlaces } from './places-router';
import { serveProfile } from './profile-router';
import { createServe } from './serve';
import { serveStaff } from './staff-router';
import { serveStatus } from './status-router';
import { serveTaxi } from './taxi-router';
import { serveTracking } from './tracking-router';
import { serveSharePage, serveTrips } from './trips-router';
import { serveVerification } from './verification-router';
import { serveLegalPages } from './legal-router';

export function createRouter(ctx: Context): Router {
  const router = Router();
  const serve = createServe(ctx, router);
  serveStatus(ctx, serve);
  serveAccount(ctx, serve);
  servePlaces(ctx, serve);
  serveMoney(ctx, serve);
  serveTaxi(ctx, serve);
  serveTracking(ctx, serve);
  serveNotifications(ctx, serve);
  serveCarpool(ctx, serve);
  serveTrips(ctx, serve);
  serveProfile(ctx, serve);
  serveVerification(ctx, serve);
  serveStaff(ctx, serve);
  servePhotos(ctx, router);
  serveSharePage(ctx, router);
  serveLegalPages(ctx, router);
  return router;
}
