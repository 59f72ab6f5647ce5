import { starterPlaces } from '@humraah/backend/starter-map/places';
import { starterRoads } from '@humraah/backend/starter-map/roads';
import type { Request, Response } from 'express';

/**
 * Sends the roads and places that the browser preview draws in place of a map provider's tiles.
 * Important places come first.
 */
export function sendMapSketch(_request: Request, response: Response): void {
  response.json({
    roads: starterRoads(),
    places: starterPlaces
      .toSorted((a, b) => b.importance - a.importance)
      .map(({ label, lat, lon, kind }) => ({ label, lat, lon, kind })),
  });
}
