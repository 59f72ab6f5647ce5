import type { TaxiTrip, Vehicle } from '@humraah/contract';
import { addSeconds } from 'date-fns/addSeconds';
import type { Context } from '../../context';
import type { Db } from '../../dao/db';
import { listLostDrivers, listOffers } from '../../dao/taxi-offer-dao';
import { findTaxiTrip, type TaxiTripRow } from '../../dao/taxi-trip-dao';
import { getUser } from '../../dao/user-dao';
import { findVehicle } from '../../dao/vehicle-dao';
import { sumOpenDues } from '../money/dues';
import { listTripPayments } from '../money/payment-view';
import { listRoadsidePoints } from '../tracking/stop-point';
import { toPublicUser } from '../user/user-view';
import { toBill } from './bill';
import { toDriversPayment, toTraveller, toTripGuest } from './guests';
import { toStopChange, toStopRequest } from './stop-change-view';
import { isOpenForTolls, tollsLimitPaise } from './tolls';
import { requireOwnTrip } from './trip-access';
import { freeCancelUntil, noShowFrom } from './trip-rules';

export async function getTaxiTrip(ctx: Context, userId: string, id: string): Promise<TaxiTrip> {
  return toTaxiTrip(ctx, requireOwnTrip(await findTaxiTrip(ctx.db, id), userId), userId);
}

export async function toTaxiTrip(
  ctx: Context,
  trip: TaxiTripRow,
  viewerId: string,
): Promise<TaxiTrip> {
  const isRider = viewerId === trip.riderId;
  const [rider, driver, vehicle, search, lostDrivers, payments] = await Promise.all([
    getUser(ctx.db, trip.riderId),
    trip.driverId ? getUser(ctx.db, trip.driverId) : null,
    findTripsVehicle(ctx.db, trip),
    describeSearch(ctx.db, trip),
    isRider && trip.endedAt ? listLostDrivers(ctx.db, trip.id) : [],
    listTripPayments(ctx, ctx.db, trip.id, viewerId),
  ]);
  const bill = toBill(ctx.rules, trip, payments);
  // Until it ends, a trip shows the dues that it would collect if it ended now.
  const willCollectDues = trip.collectsDues && !trip.endedAt;
  const duesPaise = willCollectDues
    ? await sumOpenDues(ctx.db, trip.riderId)
    : (bill?.duesPaise ?? 0);
  const isBeforeRide = trip.status === 'assigned' || trip.status === 'arriving';

  return {
    id: trip.id,
    status: trip.status,
    riderId: trip.riderId,
    rider: isRider ? toPublicUser(rider) : toTraveller(trip, rider),
    guest: toTripGuest(trip, rider, viewerId),
    driverId: trip.driverId,
    driver: driver && toPublicUser(driver),
    vehicle,
    vehicleClass: trip.vehicleClass,
    stops: trip.stops,
    roadsidePoints: listRoadsidePoints(trip),
    stopTimes: listStopTimes(trip),
    pickupNote: trip.pickupNote,
    womanDriver: isRider && trip.womanDriver,
    nextStopIdx: trip.nextStopIdx,
    distanceM: trip.distanceM,
    durationS: trip.durationS,
    polyline: trip.polyline,
    wait: trip.wait,
    stopChanges: trip.stopChanges.map(toStopChange),
    stopRequest: toStopRequest(trip),
    pin: isRider ? trip.pin : undefined,
    pinLockedUntil: toTimestamp(trip.pinLockedUntil),

    createdAt: trip.createdAt.toISOString(),
    scheduledAt: toTimestamp(trip.scheduledAt),
    dispatchAt: trip.status === 'scheduled' ? toTimestamp(trip.dispatchAt) : null,
    search,
    keepSearching: trip.keepSearching,
    rebookedAsId: trip.rebookedAsId,
    assignedAt: toTimestamp(trip.assignedAt),
    arrivedAt: toTimestamp(trip.arrivedAt),
    isDriverAtPickup: isBeforeRide && trip.waitingSince !== null,
    startedAt: toTimestamp(trip.startedAt),
    endedAt: toTimestamp(trip.endedAt),
    meterStop: trip.endedAt ? null : trip.meterStop,
    ending: trip.ending,

    freeCancelUntil: isBeforeRide ? toTimestamp(freeCancelUntil(ctx.rules, trip)) : null,
    noShowFrom: isBeforeRide ? toTimestamp(noShowFrom(ctx.rules, trip)) : null,
    cancellation: trip.cancellation,
    lostDrivers,

    paymentMethod: trip.paymentMethod,
    cardId: isRider ? trip.cardId : null,
    fareEstimatePaise: trip.fareEstimatePaise,
    duesPaise,
    maxTollsPaise: isOpenForTolls(ctx, trip, payments) ? tollsLimitPaise(ctx.rules, trip) : 0,
    finalFarePaise: trip.finalFarePaise,
    trackedDistanceM: trip.trackedDistanceM,
    trackedDurationS: trip.trackedDurationS,
    drivenPolyline: trip.drivenPolyline,
    bill,
    business: isRider ? trip.business : null,
    payments: isRider ? payments : payments.map((payment) => toDriversPayment(trip, payment)),
  };
}

export function findTripsVehicle(db: Db, trip: TaxiTripRow): Promise<Vehicle | null> {
  return findVehicle(db, trip.vehicleId);
}

async function describeSearch(db: Db, trip: TaxiTripRow): Promise<TaxiTrip['search']> {
  if (trip.status !== 'requested' || !trip.searchEndsAt) return null;
  const offers = await listOffers(db, trip.id);
  return {
    endsAt: trip.searchEndsAt.toISOString(),
    driversAsked: new Set(offers.map(({ driverId }) => driverId)).size,
    isAskingDriver: offers.some(({ status }) => status === 'open'),
    hasLostDriver: offers.some(({ status, givenUpAt }) => status === 'given_up' || givenUpAt),
  };
}

function listStopTimes(trip: TaxiTripRow): TaxiTrip['stopTimes'] {
  const { status, stops, legs, wait, startsAt, startedAt, endedAt, stopsReachedAt } = trip;
  const hasReachedDropOff = status === 'completed' && !trip.ending?.place;
  return stops.map((_, idx) => {
    if (status === 'scheduled') {
      const drivingS = legs.slice(0, idx).reduce((sum, leg) => sum + leg.durationS, 0);
      const waitS = wait && wait.stopIdx < idx ? wait.durationS : 0;
      return addSeconds(startsAt, drivingS + waitS).toISOString();
    }
    if (idx === 0) return toTimestamp(startedAt);
    if (idx === stops.length - 1) return hasReachedDropOff ? toTimestamp(endedAt) : null;
    return stopsReachedAt[idx] ?? null;
  });
}

function toTimestamp(moment: Date | null): string | null {
  return moment?.toISOString() ?? null;
}
