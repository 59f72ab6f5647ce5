import type { Context } from '@humraah/backend/context';

/**
 * Returns when a skip must next pause, or Infinity. Each of these deadlines acts differently when it
 * is late, or sets another one, so it is given its own moment.
 */
export async function findNextPauseMs({ db, rules }: Context): Promise<number> {
  const next = await db.one<{ at: Date | null }>(
    `SELECT least(
       (SELECT min(look_at) FROM trip_watches),
       (SELECT min(alerts_staff_at) FROM ride_checks WHERE NOT has_alerted_staff),
       (SELECT min(send_at) FROM sms_outbox),
       (SELECT min(coalesce(search_ends_at, dispatch_at + make_interval(secs => $1)))
        FROM taxi_trips WHERE status IN ('scheduled', 'requested')),
       (SELECT min(review_at) FROM commute_legs WHERE question IS NULL),
       (SELECT min(summary_at) FROM commutes),
       (SELECT min(plan_at) FROM commutes),
       (SELECT min(expires_at) FROM bookings WHERE leg_id IS NOT NULL),
       (SELECT min(ask_at) FROM card_charges charge
          JOIN payments ON charge_id = charge.id JOIN bookings ON bookings.id = trip_ref
        WHERE is_charging),
       (SELECT min(ending_from) FROM ride_series WHERE NOT is_host_told)
     ) AS at`,
    [rules.taxi.searchWindowS],
  );
  return next.at?.getTime() ?? Infinity;
}
