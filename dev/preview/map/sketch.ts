import type { LatLon, Place } from '@humraah/contract';
import { device } from '@humraah/frontend/src/device/current';

export interface Sketch {
  roads: { name: string; kind: string; points: LatLon[] }[];
  /** The most important first. */
  places: (Place & { kind: string })[];
}

let sketch: Sketch | undefined;

/** With no signal the map stays bare, as a phone's does. */
export async function loadSketch(): Promise<Sketch> {
  sketch ??= await fetch(`${device().apiUrl}/dev/map`)
    .then((reply) => (reply.ok ? reply.json() : undefined))
    .catch(() => undefined);
  return sketch ?? { roads: [], places: [] };
}

export function toLatLng({ lat, lon }: LatLon): [number, number] {
  return [lat, lon];
}
