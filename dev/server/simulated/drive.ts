import { findLastPing } from '@humraah/backend/dao/ping-dao';
import { pickupOf } from '@humraah/backend/service/taxi/trip-rules';
import type { Place } from '@humraah/contract';
import { FIX_ACCURACY_M, FIX_EVERY_MS, startCar } from '../client/car';
import type { Person } from '../client/person';
import { mislead, staysParked } from './astray';
import type { Turn } from './turn';
import type { World } from './world';

const LONGEST_SILENCE_MS = 480_000;

/**
 * Moves a taxi or a host's car forward to the present. Returns `arrived` once its directions end.
 */
export async function driveOn(
  { ctx, cars, taxiDrivers }: World,
  turn: Turn,
  driver: Person,
  trip: { id: string; stops: Place[] },
  { mayGoAstray }: { mayGoAstray: boolean },
): Promise<'driving' | 'arrived'> {
  const tripId = trip.id;
  const nowMs = turn.now.getTime();
  // The car must ping during a long skip, or the server would take it for silent.
  turn.comeBackAt(nowMs + LONGEST_SILENCE_MS);
  const mishap = mayGoAstray ? taxiDrivers.mishap : 'none';
  let drive = cars.get(driver.id);
  if (drive?.tripId !== tripId || drive.mishap !== mishap) {
    // A car whose driver changes their mind first catches up with any time that was skipped.
    if (drive?.tripId === tripId) await drive.car.driveUntil(nowMs);
    const from = (await findLastPing(ctx.db, tripId, driver.id)) ?? pickupOf(trip);
    const car = startCar(mislead(ctx, driver, mishap), tripId, from, nowMs);
    drive = { tripId, mishap, car, pingedAtMs: 0 };
    cars.set(driver.id, drive);
  }

  const { car } = drive;
  car.follow(trip);
  if (nowMs >= Math.min(drive.pingedAtMs + FIX_EVERY_MS, car.arrivesAtMs() ?? Infinity)) {
    const pose = await car.driveUntil(nowMs);
    await driver.emit('ping', {
      ...pose,
      tripId,
      at: turn.now.toISOString(),
      accuracyM: FIX_ACCURACY_M,
    });
    await car.lookAhead();
    drive.pingedAtMs = nowMs;
  }

  const arrivesAtMs = car.arrivesAtMs();
  if (arrivesAtMs === null) return staysParked(mishap) ? 'driving' : 'arrived';
  turn.comeBackAt(arrivesAtMs);
  return 'driving';
}
