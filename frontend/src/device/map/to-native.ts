import type { LatLng, Region } from 'react-native-maps';

import type { Coordinates } from '../device';
import type { Bounds } from './bounds';

export function toLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

export function toCorners({ south, west, north, east }: Bounds): LatLng[] {
  return [toLatLng({ lat: south, lon: west }), toLatLng({ lat: north, lon: east })];
}

export function toRegion({ south, west, north, east }: Bounds): Region {
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}
