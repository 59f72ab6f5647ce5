import { METRES_PER_DEGREE, type Place } from '@humraah/contract';

export const koramangala = { label: 'Koramangala', lat: 12.9352, lon: 77.6245 };
export const indiranagar = { label: 'Indiranagar', lat: 12.9719, lon: 77.6412 };
export const mgRoad = { label: 'MG Road', lat: 12.9755, lon: 77.6068 };
export const hebbal = { label: 'Hebbal', lat: 13.0382, lon: 77.5919 };
export const whitefield = { label: 'Whitefield', lat: 12.9698, lon: 77.75 };
export const airport = { label: 'Kempegowda International Airport', lat: 13.1989, lon: 77.7068 };
export const cubbonPark = { label: 'Cubbon Park', lat: 12.975, lon: 77.593 };
export const mandya = { label: 'Mandya', lat: 12.5239, lon: 76.8962 };
export const mysuru = { label: 'Mysuru', lat: 12.3052, lon: 76.6552 };
export const arabianSea = { label: 'Arabian Sea', lat: 14, lon: 70 };

export function northOf(place: Place, metres: number) {
  return { ...place, lat: place.lat + metres / METRES_PER_DEGREE };
}
