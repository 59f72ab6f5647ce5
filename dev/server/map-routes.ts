import type { Context } from '@humraah/backend/context';
import { findLandmarkNames, findSettlementNames } from '@humraah/backend/dao/map-name-dao';
import { parseInput } from '@humraah/backend/refusal/parse-input';
import { getStreetTile, streetTileInputSchema } from '@humraah/backend/service/places/street-tiles';
import { starterPlaces } from '@humraah/backend/starter-map/places';
import { starterRoads } from '@humraah/backend/starter-map/roads';
import type { LatLon } from '@humraah/contract';
import type { Router } from 'express';
import { z } from 'zod';

const MAX_SETTLEMENTS = 100;
const MAX_LANDMARKS = 30;
const LANDMARKS_FROM_ZOOM = 13;

const number = z.coerce.number();
const viewSchema = z.object({
  south: number,
  west: number,
  north: number,
  east: number,
  zoom: number,
});

/** Adds the routes for what the browser preview draws in place of a map provider's tiles. */
export function addMapRoutes(router: Router, ctx: Context, isStarterMap: boolean): void {
  router.get('/dev/map', (_request, response) => {
    response.json({
      roads: starterRoads(),
      places: starterPlaces
        .toSorted((a, b) => b.importance - a.importance)
        .map(({ label, lat, lon, kind }) => ({ label, lat, lon, kind })),
      isInService: isStarterMap,
    });
  });

  router.get('/dev/map/streets/:theme/:z/:x/:y', async (request, response) => {
    const picture = await getStreetTile(ctx, parseInput(streetTileInputSchema, request.params));
    // The browser keeps a tile only briefly, because the next start may be on another map.
    response.set('Cache-Control', 'max-age=60').type('svg').send(picture);
  });

  router.get('/dev/map/names', async (request, response) => {
    const { south, west, north, east, zoom } = parseInput(viewSchema, request.query);
    const corners: [LatLon, LatLon] = [
      { lat: south, lon: west },
      { lat: north, lon: east },
    ];
    const [settlements, landmarks] = await Promise.all([
      findSettlementNames(ctx.db, corners, MAX_SETTLEMENTS),
      zoom >= LANDMARKS_FROM_ZOOM ? findLandmarkNames(ctx.db, corners, MAX_LANDMARKS) : [],
    ]);
    response.json([...settlements, ...landmarks]);
  });
}
