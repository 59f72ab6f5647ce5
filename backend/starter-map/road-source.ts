export type RoadKind = 'motorway' | 'trunk' | 'primary' | 'secondary' | 'tertiary' | 'residential';

/**
 * Each road's course by its name: junctions from junctions.ts and `lat,lon` bends, in order.
 * Roads join where they share a junction and wherever they cross. All of them are two-way.
 */
export type RoadsByKind = Partial<Record<RoadKind, Record<string, string>>>;

/** A neighbourhood's grid of numbered streets: mains run north to south, crosses east to west. */
export type Layout = [centre: string, mains: number, crosses: number, tiltDeg: number];
