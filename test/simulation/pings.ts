import { koramangala, northOf } from '../places';
import type { City } from './city';
import type { Phone } from './phone';

/** Pings by socket and then in a batch. Nobody else can end the trip, so each must be kept. */
export async function pingOnTheWay(city: City, driver: Phone, tripId: string) {
  const startMs = Date.now();
  function pingAt(step: number) {
    const { lat, lon } = northOf(koramangala, step);
    return { tripId, lat, lon, at: new Date(startMs + step).toISOString() };
  }

  await driver.emit('ping', pingAt(0));
  city.acknowledged.pings.push(pingAt(0));

  const pings = [1, 2, 3, 4].map(pingAt);
  await driver.sendPings({ pings });
  city.acknowledged.pings.push(...pings);
}
