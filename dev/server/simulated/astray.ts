// This file has a simulated driver or host do the things that a ride check notices.
import type { Context } from '@humraah/backend/context';
import { tryRoute } from '@humraah/backend/service/tracking/try-route';
import {
  decodePolyline,
  encodePolyline,
  headingDeg,
  measureLine,
  pointAlong,
  sliceLine,
  type LatLon,
  type ReplyOf,
} from '@humraah/contract';
import type { Person } from '../client/person';
import type { TaxiMishap } from '../client/taxi-mishaps';

type Directions = ReplyOf<'getDirections'>;
type FindWay = (ctx: Context, car: LatLon, right: Directions) => Promise<readonly LatLon[]>;

/** This is about six kilometres. */
const ASTRAY_DEG = 0.055;
/** The starter map has few roads, so there may be none straight away from the stop. */
const TURNS_DEG = [0, 25, -25, 50, -50];
const STOPS_AFTER_M = 800;
const SPEED_M_PER_S = 14;

const WRONG_WAYS: Partial<Record<TaxiMishap, FindWay>> = {
  goes_astray: findWayAstray,
  stops_on_the_way: findWayToKerb,
  ends_early: findWayToKerb,
};

/** Tells whether a car that has come to the end of its wrong way stays there, with the trip on. */
export function staysParked(mishap: TaxiMishap): boolean {
  return mishap === 'goes_astray' || mishap === 'stops_on_the_way';
}

/** Returns the driver with directions that lead the chosen wrong way once, and then nowhere. */
export function mislead(ctx: Context, driver: Person, mishap: TaxiMishap): Person {
  const findWay = WRONG_WAYS[mishap];
  if (!findWay) return driver;

  let hasSetOff = false;
  return {
    ...driver,
    async getDirections(input) {
      const right = await driver.getDirections(input);
      const car = { lat: Number(input.lat), lon: Number(input.lon) };
      const line = measureLine(hasSetOff ? [car] : await findWay(ctx, car, right));
      hasSetOff = true;
      const { lat, lon, alongM } = pointAlong(line, Infinity);
      return {
        ...right,
        stop: { ...right.stop, lat, lon },
        polyline: encodePolyline(line),
        durationS: alongM / SPEED_M_PER_S,
      };
    },
  };
}

async function findWayAstray(ctx: Context, car: LatLon, { stop }: Directions): Promise<LatLon[]> {
  for (const turnDeg of TURNS_DEG) {
    const angle = ((headingDeg(stop, car) + turnDeg) * Math.PI) / 180;
    const target = {
      lat: car.lat + ASTRAY_DEG * Math.cos(angle),
      lon: car.lon + ASTRAY_DEG * Math.sin(angle),
    };
    const route = await tryRoute(ctx, [car, target], { departAt: ctx.clock.now() });
    if (route) return route.points;
  }
  return [car];
}

async function findWayToKerb(_ctx: Context, _car: LatLon, right: Directions): Promise<LatLon[]> {
  const line = measureLine(decodePolyline(right.polyline));
  return [...sliceLine(line, 0, Math.min(STOPS_AFTER_M, right.distanceM / 2))];
}
