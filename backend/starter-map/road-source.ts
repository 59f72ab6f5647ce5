export type RoadKind = 'motorway' | 'trunk' | 'primary' | 'secondary' | 'tertiary' | 'residential';

/**
 * Maps each road's name to its points in order, which are junctions from junctions.ts and `lat,lon`
 * bends. Roads join where they share a junction and wherever they cross. All of them are two-way.
 */
export type RoadsByKind = Partial<Record<RoadKind, Record<string, string>>>;

/**
 * A neighbourhood's grid of numbered streets. Main roads run north to south, and cross roads run
 * east to west.
 */
export type Layout = [centre: string, mains: number, crosses: number, tiltDeg: number];
