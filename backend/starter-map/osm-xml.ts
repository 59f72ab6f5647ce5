import type { LatLon } from '@humraah/contract';
import type { StarterRoad } from './roads';

type Segment = [from: LatLon, to: LatLon];

const SEGMENTS_PER_WAY = 4;

/** Writes roads as OpenStreetMap XML, with a shared node wherever two of them meet or cross. */
export function toOsmXml(roads: StarterRoad[]): string {
  const allSegments = roads.flatMap((road) => toSegments(road.points));
  const nodeIds = new Map<string, number>();
  const idOf = ({ lat, lon }: LatLon): number => {
    const position = `lat="${lat.toFixed(6)}" lon="${lon.toFixed(6)}"`;
    const id = nodeIds.get(position) ?? nodeIds.size + 1;
    nodeIds.set(position, id);
    return id;
  };

  const ways = roads.flatMap(cutShort).map(({ name, kind, points }, wayIdx) => {
    const refs = toSegments(points)
      .flatMap((segment) => splitAtCrossings(segment, allSegments))
      .map(idOf)
      .filter((id, idx, ids) => id !== ids[idx - 1])
      .map((id) => `<nd ref="${id}"/>`);
    const tags = `<tag k="highway" v="${kind}"/><tag k="oneway" v="no"/><tag k="name" v="${escapeXml(name)}"/>`;
    return `<way id="${wayIdx + 1}">${refs.join('')}${tags}</way>`;
  });
  const nodes = [...nodeIds].map(([position, id]) => `<node id="${id}" ${position}/>`);

  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<osm version="0.6">',
    ...nodes,
    ...ways,
    '</osm>',
  ].join('\n');
}

/**
 * Cuts a road into short ways. Valhalla measures road density by counting a way's whole length at
 * its ends, so it would mistake the end of a long way for a town.
 */
function cutShort(road: StarterRoad): StarterRoad[] {
  const pieces: StarterRoad[] = [];
  for (let idx = 0; idx < road.points.length - 1; idx += SEGMENTS_PER_WAY) {
    pieces.push({ ...road, points: road.points.slice(idx, idx + SEGMENTS_PER_WAY + 1) });
  }
  return pieces;
}

function toSegments(points: LatLon[]): Segment[] {
  return points.flatMap((from, idx): Segment[] => {
    const to = points[idx + 1];
    return to ? [[from, to]] : [];
  });
}

function splitAtCrossings(segment: Segment, others: Segment[]): LatLon[] {
  const [from, to] = segment;
  const shares: number[] = [];
  for (const other of others) {
    const share = findCrossing(segment, other);
    if (share !== null) shares.push(share);
  }
  const crossings = shares
    .sort((a, b) => a - b)
    .map((share) => ({
      lat: from.lat + (to.lat - from.lat) * share,
      lon: from.lon + (to.lon - from.lon) * share,
    }));
  return [from, ...crossings, to];
}

/**
 * Returns how far along the first segment the second one crosses it, between 0 and 1, or null if
 * they do not cross.
 */
function findCrossing([a, b]: Segment, [c, d]: Segment): number | null {
  const [sideOfA, sideOfB] = [sideOf(a, c, d), sideOf(b, c, d)];
  const isCrossed = sideOfA * sideOfB < 0 && sideOf(c, a, b) * sideOf(d, a, b) <= 0;
  return isCrossed ? sideOfA / (sideOfA - sideOfB) : null;
}

/**
 * Returns a number that is positive to the left of a line and negative to its right, and grows with
 * the distance from it.
 */
function sideOf(point: LatLon, from: LatLon, to: LatLon): number {
  return (
    (to.lon - from.lon) * (point.lat - from.lat) - (to.lat - from.lat) * (point.lon - from.lon)
  );
}

function escapeXml(text: string): string {
  return text.replace(/[&<"]/g, (char) => `&#${char.charCodeAt(0)};`);
}
