export type PlaceRow = [label: string, lat: number, lon: number, ...otherNames: string[]];

export type TownRow = [
  label: string,
  lat: number,
  lon: number,
  populationThousands: number,
  ...otherNames: string[],
];
