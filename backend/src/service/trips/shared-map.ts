import type { LatLon, Place } from '@humraah/contract';
import type { Db } from '../../dao/db';
import { findSettlementNames, type MapName } from '../../dao/map-name-dao';
import { frameAround, type Frame } from '../../map/streets/frame';
import { fromWorld } from '../../map/streets/tile-grid';

const MAX_LANDMARKS = 100;
/** From further out than this, a city's localities would crowd out the towns around it. */
const LOCALITIES_FROM_ZOOM = 9.5;

export interface SharedPosition extends LatLon {
  at: string;
  placeName: string;
}

/** The share page draws these on its map. */
export interface SharedMap {
  stops: Place[];
  route: readonly LatLon[];
  car: (SharedPosition & { heading: number | null }) | null;
  /** Only the link of an SOS shows its sender's own phone. */
  phone?: SharedPosition | null;
  frame: Frame;
  /** These are named places in the frame, with the best known first. */
  landmarks: MapName[];
}

export async function frameMapAround(
  db: Db,
  positions: LatLon[],
): Promise<Pick<SharedMap, 'frame' | 'landmarks'>> {
  const frame = frameAround(positions);
  const { zoom, northWest, southEast } = frame;
  const names = await findSettlementNames(
    db,
    [fromWorld(northWest), fromWorld(southEast)],
    MAX_LANDMARKS,
  );
  const landmarks = names.filter(({ kind }) => kind !== 'locality' || zoom >= LOCALITIES_FROM_ZOOM);
  return { frame, landmarks };
}
