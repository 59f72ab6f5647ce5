// Days and weeks follow India's calendar.
import {
  addIstDays,
  istDate,
  istMoment,
  startOfIstWeek,
  type DriverEarnings,
  type EarningsTotals,
  type EarningsWeek,
} from '@humraah/contract';
import { daysInWeek } from 'date-fns/constants';
import type { Context } from '../../context';
import { listEarningsTrips, sumOnlineSeconds, type EarningsTripRow } from '../../dao/earnings-dao';
import { sumTakings } from '../money/taxi-bills';

export async function getDriverEarnings(ctx: Context, driverId: string): Promise<DriverEarnings> {
  const now = ctx.clock.now();
  const [today, week] = await Promise.all([
    sumTakings(ctx.db, driverId, istMoment(istDate(now))),
    sumTakings(ctx.db, driverId, startOfIstWeek(now)),
  ]);
  return { today, week };
}

export async function getEarningsWeek(
  ctx: Context,
  driverId: string,
  dateInWeek: string,
): Promise<EarningsWeek> {
  const monday = startOfIstWeek(istMoment(dateInWeek));
  const nextMonday = addIstDays(monday, daysInWeek);
  const [trips, onlineSByDay] = await Promise.all([
    listEarningsTrips(ctx.db, driverId, monday, nextMonday),
    sumOnlineSeconds(ctx.db, driverId, monday, nextMonday),
  ]);

  const days = onlineSByDay.map((onlineS, idx) => {
    const date = istDate(addIstDays(monday, idx));
    const ofDay = trips.filter(({ billedAt }) => istDate(billedAt) === date);
    return {
      ...addUp(ofDay),
      date,
      onlineS,
      trips: ofDay.map((trip) => ({ ...trip, billedAt: trip.billedAt.toISOString() })),
    };
  });
  return { ...addUp(trips), onlineS: sum(onlineSByDay), days };
}

function addUp(trips: EarningsTripRow[]): Omit<EarningsTotals, 'onlineS'> {
  const driven = trips.filter(({ isCancelled }) => !isCancelled);
  return {
    tripCount: new Set(driven.map(({ id }) => id)).size,
    earnedPaise: sum(trips.map((trip) => trip.earnedPaise)),
    tollsPaise: sum(trips.map((trip) => trip.tollsPaise)),
    cashPaise: sum(trips.map((trip) => trip.cashPaise)),
    toCollectPaise: sum(trips.map((trip) => trip.toCollectPaise)),
    distanceM: sum(trips.map((trip) => trip.distanceM)),
  };
}

function sum(numbers: number[]): number {
  return numbers.reduce((total, number) => total + number, 0);
}
