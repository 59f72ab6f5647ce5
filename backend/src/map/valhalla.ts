import { DEFAULT_LANGUAGE, type Language, type LatLon } from '@humraah/contract';
import polyline from '@mapbox/polyline';
import { Actor } from '@valhallajs/valhallajs';
import { MOTORWAY_KMH } from './open-road-speeds';
import { onRouterThread } from './router-threads';
import settings from './valhalla.json';

export const MAX_DISTANCE_TO_ROAD_M = 2000;
const LONGEST_STRAIGHT_M = 500_000;
/**
 * Valhalla searches until no road could win even at the car's top speed, which is 140 km/h by
 * default. Our fastest road is a motorway, whose cost Valhalla cuts by 15%. Giving it this lower
 * top speed finds the same routes about a tenth sooner.
 */
const TOP_SPEED_KMH = Math.ceil(MOTORWAY_KMH / 0.85);
/** This leaves out motorways, ramps, tunnels, and the bridges that flyovers are mapped as. */
const WHERE_A_CAR_MAY_STOP = {
  max_road_class: 'trunk',
  exclude_ramp: true,
  exclude_tunnel: true,
  exclude_bridge: true,
};
const CONNECTED_JUNCTIONS = settings.loki.service_defaults.minimum_reachability;
const LOCALES: Record<Language, string> = { en: 'en-GB', hi: 'hi-IN' };
/**
 * These Valhalla errors mean, in order, that the stops are too far apart, that their regions are
 * not connected, that a stop has no road near it, and that there is no path.
 */
export const NO_ROUTE_CODES = [154, 170, 171, 442];

const actors = new Map<string, Actor>();

/** A point, with the rules by which Valhalla joins it to a road. */
export interface Location extends LatLon {
  heading?: number | null;
  /** Whether the road must be one on which a car may stop. */
  isStop?: boolean;
  /** Any road within this distance will do. If there is none, the nearest is taken. */
  radiusM?: number;
  /** No road is looked for beyond this distance, which is 2 km by default. */
  cutoffM?: number;
}

export interface RoadPoint extends LatLon {
  /** This is the road's id in OpenStreetMap. */
  wayId: number;
  /** Traffic passes the point in this direction. A two-way road is listed once for each. */
  heading: number;
  awayM: number;
  isMotorway: boolean;
  /** A car can both reach this point from the other roads and leave it again. */
  isConnected: boolean;
}

interface LocatedEdge {
  correlated_lat: number;
  correlated_lon: number;
  heading: number;
  distance: number;
  inbound_reach: number;
  outbound_reach: number;
  edge: { classification: { classification: string } };
  edge_info: { way_id: number };
}

/** An edge is a piece of road between two junctions. */
export interface Edge {
  way_id: number;
  /** The length in kilometres. */
  length: number;
  road_class: string;
  use: string;
  bridge?: boolean;
  tunnel?: boolean;
}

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
  summary: { length: number; has_toll: boolean };
  maneuvers: Maneuver[];
}

/** Resolves to null when no road joins the stops. */
export async function findLegs(
  tileDir: string,
  stops: Location[],
  options: { stepsIn?: Language; distanceWeight?: number } = {},
): Promise<ValhallaLeg[] | null> {
  if (!stops.every(isInRange)) return null;
  const query = {
    costing: 'auto',
    costing_options: { auto: { use_distance: options.distanceWeight, top_speed: TOP_SPEED_KMH } },
    locations: stops.map(toLocation),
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

/** Finds the nearest point of each road that a location could be joined to, nearest first. */
export async function findRoadsNear(tileDir: string, point: Location): Promise<RoadPoint[]> {
  if (!isInRange(point)) return [];
  const query = { costing: 'auto', verbose: true, locations: [toLocation(point)] };
  const reply = await onRouterThread(() => actorFor(tileDir).locate(query));
  const edges: LocatedEdge[] = reply[0].edges ?? [];
  return edges
    .sort((a, b) => a.distance - b.distance)
    .map((edge) => ({
      lat: edge.correlated_lat,
      lon: edge.correlated_lon,
      wayId: edge.edge_info.way_id,
      heading: edge.heading,
      awayM: edge.distance,
      isMotorway: edge.edge.classification.classification === 'motorway',
      isConnected: Math.min(edge.inbound_reach, edge.outbound_reach) >= CONNECTED_JUNCTIONS,
    }));
}

/** Lists the edges that a leg runs along, in order. */
export async function findEdges(tileDir: string, { shape }: ValhallaLeg): Promise<Edge[]> {
  const fields: (keyof Edge)[] = ['way_id', 'length', 'road_class', 'use', 'bridge', 'tunnel'];
  const query = {
    costing: 'auto',
    encoded_polyline: shape,
    shape_match: 'walk_or_snap',
    // By default Valhalla refuses a straight road whose points are all over 2 km apart.
    trace_options: { breakage_distance: LONGEST_STRAIGHT_M },
    filters: { action: 'include', attributes: fields.map((field) => `edge.${field}`) },
  };
  const reply = await onRouterThread(() => actorFor(tileDir).traceAttributes(query));
  return reply.edges;
}

export function decodeShape(shape: string): LatLon[] {
  return polyline.decode(shape, 6).map(([lat, lon]) => ({ lat, lon }));
}

export function actorFor(tileDir: string): Actor {
  const actor =
    actors.get(tileDir) ??
    new Actor({ ...settings, mjolnir: { ...settings.mjolnir, tile_dir: tileDir } });
  actors.set(tileDir, actor);
  return actor;
}

export function toLocation({ lat, lon, heading, isStop, radiusM, cutoffM }: Location): object {
  return {
    lat,
    lon,
    // Without a cutoff Valhalla silently moves a point as far as 35 km.
    search_cutoff: cutoffM ?? MAX_DISTANCE_TO_ROAD_M,
    heading: typeof heading === 'number' ? Math.round(heading) : undefined,
    radius: radiusM,
    // Ranking would have the car drive kilometres to start a few metres nearer to the point.
    rank_candidates: !radiusM,
    search_filter: isStop ? WHERE_A_CAR_MAY_STOP : undefined,
  };
}

/** Valhalla throws at the poles, and would wrap a longitude of 437 round to Bengaluru's 77. */
function isInRange({ lat, lon }: LatLon): boolean {
  return Math.abs(lat) < 89 && Math.abs(lon) < 180;
}
