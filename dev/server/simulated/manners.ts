// This file holds what every simulated person does, whichever side of a trip they are on.
import { subSeconds } from 'date-fns/subSeconds';
import type { Turn } from './turn';
import type { World } from './world';

const REPLY_AFTER_S = 2;
const COUNT_CASH_S = 8;

interface Unread {
  tripRef: string;
  recipientId: string;
  sentAt: Date;
  /** These two are null for a carpool seat. */
  taxiStatus: string | null;
  pin: string | null;
}

export async function answerChat({ ctx, ids, phoneOf }: World, turn: Turn): Promise<void> {
  const threads = await ctx.db.rows<Unread>(
    `SELECT trip_ref, recipient_id, max(sent_at) AS sent_at, status AS taxi_status, pin
     FROM messages LEFT JOIN taxi_trips ON taxi_trips.id = trip_ref
     WHERE NOT is_read AND recipient_id = ANY($1)
       AND (status IS NULL OR driver_id IN (sender_id, recipient_id))
     GROUP BY trip_ref, recipient_id, status, pin`,
    [ids.everyone],
  );
  await turn.forEach(threads, async (thread) => {
    const { tripRef, recipientId, sentAt } = thread;
    if (!turn.isTime(sentAt, REPLY_AFTER_S)) return;
    const person = await phoneOf(recipientId);
    await person.markChatRead({ tripRef });
    const text = chooseReply(thread, ids.travellers.includes(recipientId));
    await person.emit('chat:send', { tripRef, text });
  });
}

/** Marks cash as received. UPI is left for the payer to mark, so that its screens can be tried. */
export async function takeCash({ ctx, ids, phoneOf }: World, turn: Turn): Promise<void> {
  const payments = await ctx.db.rows<{ id: string; payeeId: string; createdAt: Date }>(
    `SELECT id, payee_id, created_at FROM payments
     WHERE status = 'pending' AND method = 'cash' AND kind IN ('fare', 'seat') AND payee_id = ANY($1)
       AND NOT EXISTS (SELECT FROM bookings WHERE id = trip_ref AND ended_at IS NULL)`,
    [ids.everyone],
  );
  await turn.forEach(payments, async ({ id, payeeId, createdAt }) => {
    if (turn.isTime(createdAt, COUNT_CASH_S)) await (await phoneOf(payeeId)).markReceived({ id });
  });
}

export async function rateTrips({ ctx, ids, phoneOf }: World, turn: Turn): Promise<void> {
  const unrated = await ctx.db.rows<{ tripRef: string; userId: string }>(
    `SELECT id AS trip_ref, user_id FROM (
       SELECT id, status, ended_at, ARRAY[rider_id, driver_id] AS sides FROM taxi_trips
       UNION ALL
       SELECT seat.id, seat.status, seat.ended_at, ARRAY[passenger_id, host_id]
       FROM bookings AS seat JOIN carpool_rides ON carpool_rides.id = ride_id
     ) AS trip, unnest(sides) AS user_id
     WHERE status = 'completed' AND ended_at > $2 AND user_id = ANY($1)
       AND NOT EXISTS (SELECT FROM ratings WHERE trip_ref = trip.id AND rater_id = user_id)`,
    [ids.everyone, subSeconds(turn.now, ctx.rules.ratings.windowS)],
  );
  await turn.forEach(unrated, async ({ tripRef, userId }) => {
    await (await phoneOf(userId)).rateTrip({ tripRef, stars: 5 });
  });
}

function chooseReply({ taxiStatus, pin }: Unread, isTraveller: boolean): string {
  switch (taxiStatus) {
    case 'assigned':
      return isTraveller
        ? `I am at the pickup. My PIN is ${pin}.`
        : 'On my way, just a few minutes.';
    case 'arriving':
      return isTraveller
        ? `Coming! My PIN is ${pin}.`
        : 'I am at the pickup. Please keep your PIN ready.';
    default:
      return isTraveller ? 'Okay, thank you!' : 'Sure, no problem.';
  }
}
