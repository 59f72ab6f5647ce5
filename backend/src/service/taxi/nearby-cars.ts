import { createHash } from 'node:crypto';
import type { LatLon, NearbyCar, Page } from '@humraah/contract';
import type { Context } from '../../context';
import {
  listSquaresWithFreeDrivers,
  pointIn,
  squareAt,
  type Square,
} from '../../dao/nearby-car-dao';
import { onePage } from '../requests/paging';
import { heardSince } from './nearest-drivers';

const MAX_CARS = 8;

/**
 * Shows one car for each nearby square of a fixed grid that holds a free driver. The reply depends
 * only on which squares those are, so asking again or from elsewhere reveals nothing finer. Random
 * noise would not do, because it averages out.
 */
export async function listNearbyCars(
  ctx: Context,
  riderId: string,
  position: LatLon,
): Promise<Page<NearbyCar>> {
  const squares = await listSquaresWithFreeDrivers(ctx.db, {
    centre: squareAt(position),
    heardSince: heardSince(ctx),
    exceptId: riderId,
    limit: MAX_CARS,
  });
  return onePage(squares.map(toNearbyCar));
}

/** Each square has a spot and a heading of its own, so that the cars do not line up in rows. */
function toNearbyCar(square: Square): NearbyCar {
  const hash = createHash('sha256').update(`${square.north} ${square.east}`).digest();
  const shareAt = (idx: number): number => hash.readUInt8(idx) / 256;
  return { ...pointIn(square, shareAt(0), shareAt(1)), heading: Math.floor(shareAt(2) * 360) };
}
