import type { Context } from '@humraah/backend/context';
import { deleteMe } from '@humraah/backend/service/account/delete-account';
import { addCard } from '@humraah/backend/service/money/cards';
import { payNow } from '@humraah/backend/service/money/pay-now';
import { withdraw } from '@humraah/backend/service/money/payouts';
import { claimUpiTopUp } from '@humraah/backend/service/money/upi-top-up';
import { getWallet } from '@humraah/backend/service/money/wallet';
import { suspendUser } from '@humraah/backend/service/staff/review-users';
import { reportProblem } from '@humraah/backend/service/trips/reports';
import { sendDocument } from '@humraah/backend/service/verification/documents';
import { addVehicle } from '@humraah/backend/service/verification/vehicles';
import { createUser } from '../create-user';
import { drawDocument } from '../draw-document';
import type { Cast } from './cast';
import { daysAgo, takePastTaxi } from './past';
import { places } from './places';

const COMPLAINTS = [
  'Drove while on the phone.',
  'Would not turn on the AC.',
  'Asked for extra cash.',
];

export async function applyToDrive(ctx: Context, { applicant }: Cast): Promise<void> {
  const past = daysAgo(ctx, 1, 16, 10);
  const { id: vehicleId } = await addVehicle(past, applicant, {
    make: 'Maruti',
    model: 'Swift',
    colour: 'Red',
    plate: 'KA05MN3142',
    seats: 5,
    class: 'mini',
  });
  const documents = [
    { docType: 'id', title: 'Identity card', detail: 'Born 14 June 1991' },
    { docType: 'licence', title: 'Driving licence', detail: 'Light motor vehicle' },
    {
      docType: 'vehicle_rc',
      title: 'Registration certificate',
      detail: 'Maruti Swift, KA 05 MN 3142',
      vehicleId,
    },
  ] as const;
  for (const { title, detail, ...document } of documents) {
    await sendDocument(
      past,
      applicant,
      document,
      await drawDocument(title, ['Deepak Yadav', detail]),
    );
  }
}

export async function addFlaggedUser(ctx: Context, cast: Cast): Promise<void> {
  for (let days = ctx.rules.ratings.flagFromCount; days > 0; days--) {
    await takePastTaxi(daysAgo(ctx, days), {
      riderId: cast.tanvi,
      driverId: cast.flagged,
      stops: [places.malleshwaram, places.majestic],
      stars: 2 + (days % 2),
      comment: COMPLAINTS[days - 1],
    });
  }
}

export async function suspendRider(ctx: Context, cast: Cast): Promise<void> {
  const reason = 'Abused a driver in chat.';
  await suspendUser(daysAgo(ctx, 2), cast.verifier, { id: cast.suspended, reason });
}

/** A rider's card is declined, and they delete their account and sign up again. */
export async function returnWithDebt(ctx: Context, cast: Cast): Promise<void> {
  const person = { name: 'Mohit Bansal', phone: '+919000000099' };
  const { user } = await createUser(daysAgo(ctx, 6), person);
  await addCard(ctx, user.id, 'tok_declines');
  await takePastTaxi(daysAgo(ctx, 5), {
    riderId: user.id,
    driverId: cast.irfan,
    stops: [places.malleshwaram, places.majestic],
    paymentMethod: 'card',
  });
  await deleteMe(daysAgo(ctx, 4), user.id);
  await createUser(daysAgo(ctx, 1), person);
}

export async function reportLostItem(ctx: Context, cast: Cast): Promise<void> {
  const past = daysAgo(ctx, 2, 18, 25);
  const tripRef = await takePastTaxi(past, {
    riderId: cast.rider,
    driverId: cast.prakash,
    stops: [places.manyata, places.hsrLayout],
    paymentMethod: 'upi',
    stars: 4,
  });
  const text = 'I left a blue umbrella on the back seat.';
  await reportProblem(past, cast.rider, { tripRef, topic: 'lost_item', text });
}

/**
 * Gives staff a withdrawal to send and a commission to confirm. The money for both comes from
 * earlier sample trips.
 */
export async function askForTransfers(ctx: Context, cast: Cast): Promise<void> {
  const past = daysAgo(ctx, 1, 22, 30);
  await withdraw(past, cast.driver, 50_000);
  const [commission] = (await getWallet(past, cast.raghav)).toPay;
  if (commission) await payNow(past, cast.raghav, commission.id, { paymentMethod: 'upi' });
}

/** Two riders claim one UPI transfer, so that staff see rival top-ups. */
export async function claimOneTransferTwice(ctx: Context, cast: Cast): Promise<void> {
  const claim = { amountPaise: 50_000, reference: '400812345678' };
  await claimUpiTopUp(daysAgo(ctx, 1, 20, 5), cast.tanvi, claim);
  await claimUpiTopUp(daysAgo(ctx, 1, 20, 40), cast.flagged, claim);
}
