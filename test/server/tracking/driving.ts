import { decodePolyline, measureLine, pointAlong, type LatLon } from '@humraah/contract';
import type { Person } from '@humraah/dev-server/client/person';
import { clock, db, pingFrom } from '../harness';

interface Routed {
  id: string;
  polyline: string;
}

export function along({ polyline }: { polyline: string }, metres: number) {
  const { lat, lon } = pointAlong(measureLine(decodePolyline(polyline)), metres);
  return { label: `${metres} m along`, lat, lon };
}

export function aPing(trip: { id: string }, { lat, lon }: LatLon, secondsAgo = 0) {
  const at = new Date(clock.now().getTime() - secondsAgo * 1000).toISOString();
  return { tripId: trip.id, lat, lon, at };
}

/** Pings from a place once there has been time to get there. Gives the ping's time. */
export async function driveTo(driver: Person, trip: { id: string }, place: LatLon, minutes = 5) {
  await clock.advance({ minutes });
  await pingFrom(driver, place, trip.id);
  return clock.now().toISOString();
}

/** Moves the clock on, and gives the unsent pings of a car that drove 50 m every five seconds. */
export async function pingsAlong(trip: Routed, count: number) {
  await clock.advance({ seconds: count * 5 });
  return Array.from({ length: count }, (_, idx) =>
    aPing(trip, along(trip, idx * 50), (count - 1 - idx) * 5),
  );
}

export async function countPings(person: Person) {
  const sql = 'SELECT count(*) FROM pings WHERE user_id = $1';
  return (await db.one<{ count: number }>(sql, [person.id])).count;
}
