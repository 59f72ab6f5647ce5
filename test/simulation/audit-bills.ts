import type { Db } from '@humraah/backend/dao/db';
import { findBroken } from '@humraah/backend/dao/find-broken';
import type { City } from './city';

/**
 * Lists the trips whose fare is over 5% and over ₹10 away from the fare for what was really driven.
 */
export function listWrongFares(db: Db, { truth }: City) {
  return db.rows<object>(
    `SELECT id, final_fare_paise, "farePaise" AS true_fare_paise, ending
     FROM json_to_recordset($1) AS driven (id uuid, "farePaise" integer) JOIN taxi_trips USING (id)
     WHERE abs(final_fare_paise - "farePaise") > greatest(0.05 * "farePaise", 1000)`,
    [JSON.stringify(truth.fares)],
  );
}

/** Compares the bills with what the simulated people really did. */
export async function findUnfairBills(db: Db, city: City) {
  const { fares, undrivenRideIds, drivenRideIds, unpaidUpiIds } = city.truth;
  const ofUndrivenRides = {
    'no host is paid for a passenger whom they were seen not to fetch': `
      SELECT b.id, b.verdict FROM bookings b JOIN payments p ON p.trip_ref = b.id
      WHERE b.ride_id = ANY($1) AND p.kind = 'seat' AND p.status IN ('pending', 'succeeded')`,
  };
  const ofDrivenRides = {
    'no host who drove is said never to have come': `
      SELECT id FROM bookings WHERE ride_id = ANY($1) AND reason = 'never_came'`,
  };
  const ofLies = {
    'no lie about UPI settles a fare, or puts off a due': `
      SELECT id FROM payments WHERE id = ANY($1) AND marked_by = payer_id`,
  };
  const broken = [
    ...(await findBroken(db, ofUndrivenRides, [undrivenRideIds])),
    ...(await findBroken(db, ofDrivenRides, [drivenRideIds])),
    ...(await findBroken(db, ofLies, [unpaidUpiIds])),
  ];

  const wrongFares = await listWrongFares(db, city);
  if (wrongFares.length > 0.01 * fares.length) {
    const name = '99% of fares are within 5% or ₹10 of what was driven';
    broken.push({ name, examples: wrongFares.slice(0, 5) });
  }
  return broken;
}
