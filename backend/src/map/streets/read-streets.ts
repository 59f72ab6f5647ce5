import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { onRouterThread } from '../router-threads';
import { actorFor } from '../valhalla';
import { cornersOf, listTilesBetween, type Point, type StreetTile } from './tile-grid';

export type StreetClass = 'highway' | 'primary' | 'secondary' | 'tertiary' | 'local' | 'service';

export interface Street {
  streetClass: StreetClass;
  /** These points are on the world's square. */
  points: Point[];
}

/**
 * These are our classes for Valhalla's eight, from motorway to service road. The zoom at which each
 * appears is `mvt_min_zoom_road_class` in valhalla.json.
 */
const STREET_CLASSES: StreetClass[] = [
  'highway',
  'highway',
  'primary',
  'secondary',
  'tertiary',
  'local',
  'local',
  'service',
];
/** From this number up, Valhalla's uses are paths, ferries and roads that are still being built. */
const FIRST_USE_WITHOUT_CARS = 20;
/** Valhalla visits every road under a tile, drawn or not, so one call covers at most 300 km. */
const WIDEST_READ_ZOOM = 7;

/** Splits a wide tile into parts that can each be read without holding the router for long. */
export function splitForReading(tile: StreetTile): StreetTile[] {
  return listTilesBetween(...cornersOf(tile), Math.max(tile.z, WIDEST_READ_ZOOM));
}

/** Reads a tile's streets from the routing graph, in pieces that run from junction to junction. */
export async function readStreets(tileDir: string, tile: StreetTile): Promise<Street[]> {
  const query = {
    tile,
    tile_options: {
      exclude_layers: ['nodes', 'shortcuts', 'access_restrictions', 'turn_restrictions'],
    },
    filters: { action: 'include', attributes: ['edge.use'] },
  };
  const reply = await onRouterThread(() => actorFor(tileDir).tile(query));
  const { edges } = new VectorTile(new PbfReader(reply)).layers;
  if (!edges) return [];

  const toWorldPoint = ({ x, y }: Point): Point => ({
    x: (tile.x + x / edges.extent) / 2 ** tile.z,
    y: (tile.y + y / edges.extent) / 2 ** tile.z,
  });
  return Array.from({ length: edges.length }, (_, idx) => edges.feature(idx))
    .filter((edge) => Number(edge.properties.use) < FIRST_USE_WITHOUT_CARS)
    .flatMap((edge) =>
      edge.loadGeometry().map((line) => ({
        streetClass: STREET_CLASSES[Number(edge.properties.road_class)] ?? 'service',
        points: line.map(toWorldPoint),
      })),
    );
}
