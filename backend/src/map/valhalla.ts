import { DEFAULT_LANGUAGE, type Language, type LatLon } from '@humraah/contract';
import { Actor } from '@valhallajs/valhallajs';
import type { RouteOptions } from './route';
import { onRouterThread } from './router-threads';
import settings from './valhalla.json';

const MAX_DISTANCE_TO_ROAD_M = 2000;
/**
 * Distance counts in the choice of route. Riders pay by the kilometre, so a long detour must save
 * more than a few minutes.
 */
export const DISTANCE_WEIGHT = 0.15;
const LOCALES: Record<Language, string> = { en: 'en-GB', hi: 'hi-IN' };
/**
 * These Valhalla errors mean, in order, that the stops are too far apart, that their regions are
 * not connected, that a stop has no road near it, and that there is no path.
 */
export const NO_ROUTE_CODES = [154, 170, 171, 442];

const actors = new Map<string, Actor>();

export interface Maneuver {
  type: number;
  instruction: string;
  /** The time in seconds on an empty road. */
  time: number;
  /** The length in kilometres. */
  length: number;
  /** Whether any of it is on a motorway. */
  highway?: boolean;
  begin_shape_index: number;
  end_shape_index: number;
}

export interface ValhallaLeg {
  /** A polyline of precision 6. */
  shape: string;
  summary: { length: number };
  maneuvers: Maneuver[];
}

/** Resolves to null when no road joins the stops. */
export async function findLegs(
  tileDir: string,
  stops: LatLon[],
  options: Omit<RouteOptions, 'departAt'> = {},
): Promise<ValhallaLeg[] | null> {
  if (!stops.every(isInRange)) return null;
  const query = {
    costing: 'auto',
    costing_options: { auto: { use_distance: DISTANCE_WEIGHT } },
    locations: stops.map((stop, idx) => toLocation(stop, idx === 0 ? options.heading : null)),
    directions_type: options.stepsIn ? 'instructions' : 'maneuvers',
    language: LOCALES[options.stepsIn ?? DEFAULT_LANGUAGE],
  };
  try {
    const reply = await onRouterThread(() => actorFor(tileDir).route(query));
    return reply.trip.legs;
  } catch (error) {
    if (NO_ROUTE_CODES.includes((error as { code: number }).code)) return null;
    throw error;
  }
}

/** Finds the nearest point on a road that a car can use. */
export async function findRoadNear(
  tileDir: string,
  point: LatLon,
  withinM: number = MAX_DISTANCE_TO_ROAD_M,
): Promise<LatLon | null> {
  if (!isInRange(point)) return null;
  const query = { costing: 'auto', locations: [{ ...toLocation(point), search_cutoff: withinM }] };
  const reply = await onRouterThread(() => actorFor(tileDir).locate(query));
  const edge = reply[0].edges?.[0];
  return edge ? { lat: edge.correlated_lat, lon: edge.correlated_lon } : null;
}

export function actorFor(tileDir: string): Actor {
  const actor =
    actors.get(tileDir) ??
    new Actor({ ...settings, mjolnir: { ...settings.mjolnir, tile_dir: tileDir } });
  actors.set(tileDir, actor);
  return actor;
}

function toLocation({ lat, lon }: LatLon, heading?: number | null): object {
  return {
    lat,
    lon,
    // Without a cutoff Valhalla silently moves a point as far as 35 km.
    search_cutoff: MAX_DISTANCE_TO_ROAD_M,
    heading: typeof heading === 'number' ? Math.round(heading) : undefined,
  };
}

/** Valhalla throws at the poles, and would wrap a longitude of 437 round to Bengaluru's 77. */
function isInRange({ lat, lon }: LatLon): boolean {
  return Math.abs(lat) < 89 && Math.abs(lon) < 180;
}
