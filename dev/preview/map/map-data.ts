import type { LatLon, Place } from '@humraah/contract';
import { device } from '@humraah/frontend/src/device/current';
import type * as L from 'leaflet';
import { useEffect, useState } from 'react';

export type MapName = Place & { kind: string };

interface StarterMap {
  places: MapName[];
  /** This is false when the server runs on an OpenStreetMap extract. */
  isInService: boolean;
}

let starterMap: StarterMap | undefined;

async function loadStarterMap(): Promise<StarterMap | undefined> {
  starterMap ??= await load<StarterMap>('/dev/map');
  return starterMap;
}

export function useStarterMap(): StarterMap | undefined {
  const [loaded, setLoaded] = useState(starterMap);
  useEffect(() => {
    void loadStarterMap().then(setLoaded);
  }, []);
  return loaded;
}

/** Loads the names in and around the map's view, with the best known first. */
export function loadNames(map: L.Map): Promise<MapName[] | undefined> {
  const bounds = map.getBounds().pad(0.5);
  const view = new URLSearchParams({
    south: String(bounds.getSouth()),
    west: String(bounds.getWest()),
    north: String(bounds.getNorth()),
    east: String(bounds.getEast()),
    zoom: String(map.getZoom()),
  });
  return load(`/dev/map/names?${view}`);
}

/** With no signal the map stays bare, as a phone's does. */
function load<Reply>(path: string): Promise<Reply | undefined> {
  return fetch(device().apiUrl + path)
    .then((reply) => (reply.ok ? reply.json() : undefined))
    .catch(() => undefined);
}

export function toLatLng({ lat, lon }: LatLon): [number, number] {
  return [lat, lon];
}
