// These give the sample driver earnings to look back on, and the sample rider receipts for the office.
import type { Context } from '@humraah/backend/context';
import { saveCompany, tagTrip } from '@humraah/backend/service/receipts/business';
import type { Cast } from './cast';
import { daysAgo, takePastTaxi, type PastTaxiTrip } from './past';
import { places } from './places';

const {
  electronicCity,
  hebbal,
  hsrLayout,
  indiranagar,
  jayanagar,
  mandya,
  manyata,
  mgRoad,
  whitefield,
} = places;

interface DrivenTrip extends Pick<PastTaxiTrip, 'stops' | 'paymentMethod' | 'tollsPaise'> {
  days: number;
  hour: number;
  /** A trip with a note is the sample rider's, and is tagged as business. */
  note?: string;
}

const TRIPS: DrivenTrip[] = [
  { days: 33, hour: 9, stops: [hsrLayout, whitefield], note: 'Workshop in Whitefield' },
  { days: 16, hour: 18, stops: [mgRoad, hebbal], paymentMethod: 'upi' },
  { days: 11, hour: 8, stops: [hsrLayout, mandya], tollsPaise: 16_500, note: 'Factory visit' },
  { days: 10, hour: 17, stops: [manyata, jayanagar] },
  { days: 8, hour: 15, stops: [indiranagar, electronicCity], paymentMethod: 'upi' },
  { days: 7, hour: 16, stops: [jayanagar, whitefield] },
  { days: 6, hour: 15, stops: [hebbal, indiranagar] },
  { days: 4, hour: 15, stops: [whitefield, mgRoad], paymentMethod: 'upi' },
  { days: 2, hour: 13, stops: [manyata, mgRoad], paymentMethod: 'card', note: 'Client meeting' },
  { days: 2, hour: 15, stops: [mgRoad, electronicCity] },
];

export async function driveEarlierWeeks(ctx: Context, cast: Cast): Promise<void> {
  await saveCompany(ctx, cast.rider, {
    name: 'Example Software Pvt Ltd',
    gstin: '29AAACE0000A1ZQ',
  });
  for (const { days, hour, note, ...trip } of TRIPS) {
    const riderId = note ? cast.rider : cast.tanvi;
    const tripRef = await takePastTaxi(daysAgo(ctx, days, hour, 10), {
      ...trip,
      riderId,
      driverId: cast.driver,
      stars: 5,
    });
    if (note) await tagTrip(ctx, riderId, { tripRef, business: { note } });
  }
  // A sample trip is accepted the moment that its driver is online, so the waiting is added here.
  await ctx.db.run(
    `INSERT INTO shifts (driver_id, started_at, ended_at)
     SELECT driver_id, assigned_at - interval '25 minutes', ended_at + interval '10 minutes'
     FROM taxi_trips WHERE driver_id = $1 AND status = 'completed'`,
    [cast.driver],
  );
}
