import type { Context } from '@humraah/backend/context';
import { sendSos } from '@humraah/backend/service/safety/sos';
import { sendMessage } from '@humraah/backend/service/trips/chat';
import type { Cast } from './cast';
import { minutesAgo, takePastTaxi } from './past';
import { places } from './places';

/** This leaves time for the trip in the worst traffic. */
const STARTED_MINUTES_AGO = 60;

/** A rider is driven the long way round, and sends an SOS after the driver has ended the trip. */
export async function raiseSampleAlert(ctx: Context, cast: Cast): Promise<void> {
  // No text is sent, or each first start would open with one on the screen.
  const sms = { ...ctx.sms, canSend: () => false };
  const past = minutesAgo({ ...ctx, sms }, STARTED_MINUTES_AGO);
  const tripRef = await takePastTaxi(past, {
    riderId: cast.tanvi,
    driverId: cast.flagged,
    stops: [places.koramangala, places.indiranagar],
    detourVia: places.mgRoad,
  });
  await sendMessage(past, cast.tanvi, { tripRef, text: 'I have paid. Why are you still here?' });
  await sendMessage(past, cast.flagged, { tripRef, text: 'Pay ₹200 more and I will go.' });
  const { lat, lon } = places.indiranagar;
  await sendSos(past, cast.tanvi, { tripRef, lat: lat - 0.004, lon: lon + 0.004 });
}
