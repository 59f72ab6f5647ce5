import { decodePolyline, firstNameOf } from '@humraah/contract';
import type { Context } from '../../context';
import type { Db } from '../../dao/db';
import { findLastShownPing } from '../../dao/ping-dao';
import { getAlert, type AlertRow } from '../../dao/safety-alert-dao';
import type { SosRow } from '../../dao/sos-dao';
import { findTripFacts } from '../../dao/trip-facts-dao';
import { describeLastSeen, withPlaceName } from '../places/reverse-place';
import { findAlertsCar } from '../safety/safety-trip';
import { isSosOn } from '../safety/sos-view';
import { getSharedCar, type SharedCar } from './shared-car';
import { frameMapAround, type SharedMap } from './shared-map';

/** This is all that someone with the link of an SOS may know. */
export interface SharedSos extends SharedCar {
  senderFirstName: string;
  startedAt: Date;
  /** This is null if nothing at all is known of where the sender is. */
  map: SharedMap | null;
}

export async function followSos(
  ctx: Context,
  sos: SosRow,
): Promise<SharedSos | 'safe' | 'expired'> {
  const { db } = ctx;
  if (sos.safeAt) return 'safe';
  const [alert, trip] = await Promise.all([
    getAlert(db, sos.alertId),
    findTripFacts(db, sos.tripRef),
  ]);
  if (!trip || !isSosOn(sos, ctx.clock.now())) return 'expired';

  const alertsCar = await findAlertsCar(db, alert);
  const [sharedCar, car, phone] = await Promise.all([
    getSharedCar(db, { ...alertsCar, isTaxi: trip.kind === 'taxi' }),
    locateCar(db, { ...alert, ...alertsCar }, trip.endedAt ?? ctx.clock.now()),
    sos.position && withPlaceName(db, sos.position),
  ]);
  // A driver who gave the trip up must not see where it has gone since.
  const isStillOwn = [trip.travellerId, trip.driverId].includes(sos.userId);
  const stops = isStillOwn ? trip.stops : [];
  const route = isStillOwn ? decodePolyline(trip.polyline) : [];
  const followed = phone ?? car;
  const framed = followed ? [followed] : stops;
  return {
    ...sharedCar,
    senderFirstName: firstNameOf(alert.userName),
    startedAt: sos.startedAt,
    map:
      framed.length > 0
        ? { stops, route, car, phone, ...(await frameMapAround(db, framed)) }
        : null,
  };
}

async function locateCar(
  db: Db,
  { drivenId, driverId }: AlertRow,
  until: Date,
): Promise<SharedMap['car']> {
  const ping = driverId && (await findLastShownPing(db, { tripId: drivenId, driverId, until }));
  return ping ? describeLastSeen(db, ping) : null;
}
