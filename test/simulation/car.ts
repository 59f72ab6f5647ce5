import {
  decodePolyline,
  measureLine,
  METRES_PER_DEGREE,
  pointAlong,
  type LatLon,
} from '@humraah/contract';
import type { City } from './city';
import type { Phone } from './phone';

/** Cars ping a third as often as a real phone does, which keeps a run cheap. */
const PING_EVERY_S = 15;
const GPS_ERROR_M = 5;

export type Car = ReturnType<typeof startCar>;

interface Started {
  id: string;
  polyline: string;
  startedAt: string | null;
}

/**
 * Puts a car at the start of a route. Its moves are worked out ahead, so a slow server never
 * changes what it really drove. Its pings wait in a queue, as they do on a phone.
 */
export function startCar(city: City, driver: Phone, { id: tripId, polyline, startedAt }: Started) {
  const { dice } = driver;
  const line = measureLine(decodePolyline(polyline));
  const metresPerS = 7 + dice.below(6);
  const queue: (LatLon & { tripId: string; at: string })[] = [];
  const car = { atMs: Date.parse(String(startedAt)), alongM: 0 };
  const gpsError = () => (dice.below(2 * GPS_ERROR_M + 1) - GPS_ERROR_M) / METRES_PER_DEGREE;

  function ping({ lat, lon }: LatLon, afterS = PING_EVERY_S) {
    car.atMs += afterS * 1000;
    const at = new Date(car.atMs).toISOString();
    queue.push({ tripId, at, lat: lat + gpsError(), lon: lon + gpsError() });
  }
  const here = () => pointAlong(line, car.alongM);
  ping(here(), 0);

  return Object.assign(car, {
    line,
    driveTo(toM: number, speedMPerS = metresPerS) {
      while (car.alongM < toM) {
        car.alongM = Math.min(toM, car.alongM + speedMPerS * PING_EVERY_S);
        ping(here());
      }
    },
    stand(seconds: number) {
      for (let stoodS = 0; stoodS < seconds; stoodS += PING_EVERY_S) ping(here());
    },
    /** Leaves the route northwards. */
    driveAway(seconds: number) {
      const { lat, lon } = here();
      for (let afterS = PING_EVERY_S; afterS <= seconds; afterS += PING_EVERY_S) {
        ping({ lat: lat + (afterS * metresPerS) / METRES_PER_DEGREE, lon });
      }
    },
    /** Waits until the clock has caught up with the car's moves. */
    arrive: () => city.clock.waitUntil(car.atMs),
    /** Waits for the clock, then sends the queued pings in a batch and the newest by socket. */
    async report() {
      await city.clock.waitUntil(car.atMs);
      const pings = queue.splice(0);
      if (pings.length > 1) await driver.sendPings({ pings: pings.slice(0, -1) });
      for (const newest of pings.slice(-1)) await driver.emit('ping', newest);
      city.acknowledged.pings.push(...pings);
    },
  });
}
