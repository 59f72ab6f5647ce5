// These riders exist only to fill the driver's map, so their trips are written straight to the
// database and never dispatched.
import type { Context } from '@humraah/backend/context';
import type { Demand, Place } from '@humraah/contract';
import { addHours } from 'date-fns/addHours';
import { findOrCreateUser } from './cast';
import { places } from './places';

const FIRST_PHONE = 9_000_000_201;
const NAMES = [
  'Aditi Nair',
  'Rahul Verma',
  'Meghna Das',
  'Imran Sheikh',
  'Lavanya Iyer',
  'Om Jain',
];

const DEMAND: [kind: Demand['kind'], pickup: Place, hoursFromNow: number, riders: number][] = [
  ['no_driver', places.indiranagar, 0, 6],
  ['no_driver', places.btmLayout, 0, 4],
  ['no_driver', places.majestic, -1, 5],
  ['scheduled', places.hsrLayout, 1, 3],
  ['scheduled', places.jayanagar, 2, 4],
  ['scheduled', places.marathahalli, 2, 5],
];

/** Replaces the sample demand with that of the hours around now. */
export async function renewDemand(ctx: Context): Promise<void> {
  const riderIds = await Promise.all(
    NAMES.map((name, idx) => findOrCreateUser(ctx, { name, phone: `+91${FIRST_PHONE + idx}` })),
  );
  await ctx.db.run(
    `DELETE FROM taxi_trips
     WHERE rider_id = ANY($1) AND polyline = '' AND status IN ('scheduled', 'no_driver')`,
    [riderIds],
  );

  for (const [kind, pickup, hoursFromNow, riders] of DEMAND) {
    await ctx.db.run(
      `INSERT INTO taxi_trips (rider_id, status, stops, scheduled_at, created_at, ended_at,
         dispatch_at, rates, vehicle_class, distance_m, duration_s, fare_estimate_paise, polyline,
         legs, timeline, payment_method, pin)
       SELECT unnest($1::uuid[]), $2, $3, $4, $4::timestamptz - interval '1 day',
         CASE $2 WHEN 'no_driver' THEN $4 END, CASE $2 WHEN 'scheduled' THEN date '2099-01-01' END,
         $5, 'mini', 12000, 2400, 20000, '', '[]', '[]', 'cash', '0000'`,
      [
        riderIds.slice(0, riders),
        kind,
        JSON.stringify([pickup, places.hebbal]),
        addHours(ctx.clock.now(), hoursFromNow),
        ctx.rules.fares.mini,
      ],
    );
  }
}
