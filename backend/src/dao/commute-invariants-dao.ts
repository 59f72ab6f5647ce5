import type { Checks } from './find-broken';

/** Selects every booking and taxi trip that a leg has held. `is_kept` is false once it fell through. */
const LEG_TRIPS = `(
  SELECT leg_id, id, 'seat' AS kind, ended_at IS NULL OR status = 'completed' AS is_kept
  FROM bookings WHERE leg_id IS NOT NULL
  UNION ALL
  SELECT leg_id, id, 'taxi', ended_at IS NULL OR status = 'completed'
  FROM taxi_trips WHERE leg_id IS NOT NULL
) AS trip`;

export const COMMUTE_CHECKS: Checks = {
  'no leg of a commute is booked twice': `
    SELECT leg_id FROM ${LEG_TRIPS} WHERE is_kept GROUP BY leg_id, kind HAVING count(*) > 1`,

  'no leg of a commute has both a seat and a taxi': `
    SELECT leg_id FROM ${LEG_TRIPS} WHERE is_kept GROUP BY leg_id HAVING count(DISTINCT kind) > 1`,

  'no leg of a commute is charged twice': `
    SELECT leg_id FROM ${LEG_TRIPS} JOIN payments p ON p.trip_ref = trip.id
    WHERE p.kind IN ('seat', 'fare') AND p.status IN ('pending', 'succeeded')
      AND NOT EXISTS (SELECT FROM card_refunds WHERE payment_id = p.id)
    GROUP BY leg_id HAVING count(DISTINCT trip.id) > 1`,

  'every live seat or taxi that a commute booked is held by its leg': `
    SELECT b.id FROM bookings b LEFT JOIN commute_legs leg ON leg.id = b.leg_id
    WHERE b.is_automatic AND b.ended_at IS NULL AND leg.booking_id IS DISTINCT FROM b.id
    UNION ALL
    SELECT t.id FROM taxi_trips t JOIN commute_legs leg ON leg.id = t.leg_id
    WHERE t.ended_at IS NULL AND leg.taxi_trip_id IS DISTINCT FROM t.id`,
};
