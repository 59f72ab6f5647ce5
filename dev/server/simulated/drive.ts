import { findLastPing } from '@humraah/backend/dao/ping-dao';
import { pickupOf } from '@humraah/backend/service/taxi/trip-rules';
import type { Place } from '@humraah/contract';
import { FIX_ACCURACY_M, FIX_EVERY_MS, startCar } from '../client/car';
import type { Person } from '../client/person';
import type { Turn } from './turn';
import type { World } from './world';

/**
 * Moves a taxi or a host's car forward to the present. Returns `arrived` once its directions end.
 */
export async function driveOn(
  { ctx, cars }: World,
  turn: Turn,
  driver: Person,
  trip: { id: string; stops: Place[] },
): Promise<'driving' | 'arrived'> {
  const tripId = trip.id;
  const nowMs = turn.now.getTime();
  let drive = cars.get(driver.id);
  if (drive?.tripId !== tripId) {
    const from = (await findLastPing(ctx.db, tripId, driver.id)) ?? pickupOf(trip);
    drive = { tripId, car: startCar(driver, tripId, from, nowMs), pingedAtMs: 0 };
    cars.set(driver.id, drive);
  }

  const { car } = drive;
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
  if (arrivesAtMs === null) return 'arrived';
  turn.comeBackAt(arrivesAtMs);
  return 'driving';
}
