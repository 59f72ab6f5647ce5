import type { Router } from 'express';
import type { Context } from '../context';
import { languageOf } from '../middleware/language';
import { networkOf } from '../middleware/network-of';
import { parseInput } from '../refusal/parse-input';
import { streetTileInputSchema } from '../service/places/street-tiles';
import { getChat, listMessages, markChatRead } from '../service/trips/chat';
import { getLiveTrips, listTrips } from '../service/trips/list-trips';
import { getRating, rateTrip } from '../service/trips/ratings';
import { listReports, reportProblem } from '../service/trips/reports';
import { createShareLink, followShareLink, getSharedStreetTile } from '../service/trips/share-trip';
import { listTripDetails } from '../service/trips/trip-details';
import { SHARE_PATH } from '../service/user/share-links';
import { CONTENT_POLICY, renderPage } from '../share-page/render-page';
import type { Serve } from './serve';

const NO_TRIP_STATUSES = { ended: 200, safe: 200, expired: 200, unknown: 404, busy: 429 };

export function serveTrips(ctx: Context, serve: Serve): void {
  serve('listTrips', ({ userId, input }) => listTrips(ctx, userId, input));
  serve('getLiveTrips', ({ userId }) => getLiveTrips(ctx, userId));
  serve('listTripDetails', ({ userId, input }) => listTripDetails(ctx, userId, input.ids));
  serve('rateTrip', ({ userId, input }) => rateTrip(ctx, userId, input));
  serve('getRating', ({ userId, input }) => getRating(ctx, userId, input.tripRef));
  serve('getChat', ({ userId, input }) => getChat(ctx, userId, input.tripRef));
  serve('listMessages', ({ userId, input }) => listMessages(ctx, userId, input));
  serve('markChatRead', ({ userId, input }) => markChatRead(ctx, userId, input.tripRef));
  serve('createShareLink', ({ userId, input }) => createShareLink(ctx, userId, input.tripRef));
  serve('reportProblem', ({ userId, input, idempotencyKey }) =>
    reportProblem(ctx, userId, input, idempotencyKey),
  );
  serve('listReports', ({ userId, input }) => listReports(ctx, userId, input.tripRef));
}

export function serveSharePage(ctx: Context, router: Router): void {
  router.get(`${SHARE_PATH}/:token`, async (request, response) => {
    const trip = await followShareLink(ctx, request.params.token, networkOf(request));
    const viewing = { language: languageOf(request), now: ctx.clock.now(), rules: ctx.rules };
    response
      .status(typeof trip === 'string' ? NO_TRIP_STATUSES[trip] : 200)
      .set({ 'Content-Security-Policy': CONTENT_POLICY, 'Cache-Control': 'no-store' })
      .send(renderPage(trip, viewing));
  });

  router.get(`${SHARE_PATH}/:token/streets/:theme/:z/:x/:y`, async (request, response) => {
    const input = parseInput(streetTileInputSchema, request.params);
    const picture = await getSharedStreetTile(ctx, request.params.token, networkOf(request), input);
    response.set('Cache-Control', 'private, max-age=3600').type('svg').send(picture);
  });
}
