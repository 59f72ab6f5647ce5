import { addIstDays, istDate, istMoment, istParts, type DriverEarnings } from '@humraah/contract';
import type { Context } from '../../context';
import { sumTakings } from '../money/taxi-bills';

/** Days and weeks follow India's calendar, and a week begins on Monday. */
export async function getDriverEarnings(ctx: Context, driverId: string): Promise<DriverEarnings> {
  const now = ctx.clock.now();
  const midnight = istMoment(istDate(now));
  const daysSinceMonday = (istParts(now).weekday + 6) % 7;

  const [today, week] = await Promise.all([
    sumTakings(ctx.db, driverId, midnight),
    sumTakings(ctx.db, driverId, addIstDays(midnight, -daysSinceMonday)),
  ]);
  return { today, week };
}
