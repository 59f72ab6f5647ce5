import type { LatLon } from '@humraah/contract';
import type { SourcePlace } from './map-place';
import { middleOf } from './middle';
import { forEachElement } from './osm-file';
import { describePlace, type PlaceDescription } from './osm-tags';

/** A street or an outline, whose position is that of the nodes it is drawn through. */
interface Shape {
  description: PlaceDescription;
  nodeIds: number[];
}

/** An outline that is pieced together from several ways. */
interface Multipolygon {
  description: PlaceDescription;
  wayIds: number[];
}

/**
 * Reads the named places of an extract in several passes. An extract lists nodes before the ways
 * that use them, and ways before relations. Reading it again for only the ids that are needed keeps
 * millions of road nodes out of memory.
 */
export async function readOsmPlaces(
  file: string,
  onProgress: (message: string) => void,
): Promise<SourcePlace[]> {
  onProgress('Reading names');
  const { points, shapes, multipolygons } = await readNamedElements(file);

  onProgress('Locating streets and outlines');
  const outlines = await joinMultipolygons(file, multipolygons);
  return points.concat(await locateShapes(file, shapes.concat(outlines)));
}

async function readNamedElements(
  file: string,
): Promise<{ points: SourcePlace[]; shapes: Shape[]; multipolygons: Multipolygon[] }> {
  const points: SourcePlace[] = [];
  const shapes: Shape[] = [];
  const multipolygons: Multipolygon[] = [];

  await forEachElement(file, (element) => {
    const description = element.tags && describePlace(element.tags);
    if (!description) return;

    if (element.type === 'node') {
      points.push({ ...description, lat: element.lat, lon: element.lon });
    } else if (element.type === 'way') {
      const nodeIds = description.kind === 'street' ? sampleNodes(element.refs) : element.refs;
      shapes.push({ description, nodeIds });
    } else if (element.tags?.type === 'multipolygon') {
      const ways = element.members.filter(({ type, role }) => type === 'way' && role !== 'inner');
      multipolygons.push({ description, wayIds: ways.map(({ ref }) => ref) });
    }
  });
  return { points, shapes, multipolygons };
}

/** A few nodes show where a street runs, and those of a whole country still fit in memory. */
function sampleNodes(nodeIds: number[]): number[] {
  return [0, 0.25, 0.5, 0.75, 1].flatMap(
    (share) => nodeIds[Math.round(share * (nodeIds.length - 1))] ?? [],
  );
}

async function joinMultipolygons(file: string, multipolygons: Multipolygon[]): Promise<Shape[]> {
  if (multipolygons.length === 0) return [];

  const wanted = new Set(multipolygons.flatMap(({ wayIds }) => wayIds));
  const nodeIdsByWay = new Map<number, number[]>();
  await forEachElement(file, (element) => {
    if (element.type === 'way' && wanted.has(element.id))
      nodeIdsByWay.set(element.id, element.refs);
  });

  return multipolygons.map(({ description, wayIds }) => ({
    description,
    nodeIds: wayIds.flatMap((id) => nodeIdsByWay.get(id) ?? []),
  }));
}

async function locateShapes(file: string, shapes: Shape[]): Promise<SourcePlace[]> {
  const wanted = new Set(shapes.flatMap(({ nodeIds }) => nodeIds));
  const positions = new Map<number, LatLon>();
  await forEachElement(file, (element) => {
    if (element.type === 'node' && wanted.has(element.id)) {
      positions.set(element.id, { lat: element.lat, lon: element.lon });
    }
  });

  return shapes.flatMap(({ description, nodeIds }) => {
    // Some nodes may be missing, because clipping an extract drops those beyond its edge.
    const points = [...new Set(nodeIds)].flatMap((id) => positions.get(id) ?? []);
    const middleNode = points[Math.floor(points.length / 2)];
    if (!middleNode) return [];
    // The average of a bent street's nodes lies off the street.
    return description.kind === 'street'
      ? { ...description, ...middleNode, points }
      : { ...description, ...middleOf(points) };
  });
}
