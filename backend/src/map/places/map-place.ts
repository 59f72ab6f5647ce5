import type { LatLon, PlaceCategory } from '@humraah/contract';

export type PlaceKind =
  | 'city'
  | 'town'
  /** A part of a city that people give as their address, such as Koramangala. */
  | 'locality'
  | 'village'
  /** A part of a locality, such as Koramangala 5th Block. */
  | 'neighbourhood'
  | 'airport'
  | 'station'
  | 'bus-stop'
  | 'street'
  /** Anything else with a name: a mall, a hospital, a block of flats, a shop. */
  | 'spot';

/** A place as it is read from an extract or the starter map, before duplicates are merged. */
export interface SourcePlace extends LatLon {
  label: string;
  /**
   * The place's former, short and local-script names. Search matches them, but they are never
   * shown.
   */
  otherNames: string[];
  kind: PlaceKind;
  /** This says more than the kind does, where the map allows: a spot may be a hospital. */
  category?: PlaceCategory;
  /** How widely the place is known: near 0 for a kiosk, 1 for the largest cities. */
  importance: number;
  pinCode?: string;
  /** A street has points along it, so that an address can be placed on the right stretch. */
  points?: LatLon[];
  population?: number;
  state?: string;
}

/** A place as it is stored and searched. */
export interface MapPlace extends Omit<SourcePlace, 'population' | 'state'> {
  /**
   * The second line of a search result, such as "Koramangala, Bengaluru". It is empty if no
   * settlement is near.
   */
  area: string;
  /** Other names of that locality and city, so that "MG Road Bangalore" is found too. */
  otherAreaNames: string[];
}
