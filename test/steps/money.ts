import { randomInt } from 'node:crypto';
import type { Api, Payment, InputOf } from '@humraah/contract';
import { advanceClock, send } from '@humraah/dev-server/client/http';
import type { Person } from '@humraah/dev-server/client/person';
import type { TEST_CARDS } from '../fakes/card-tokenizer';
import { acceptTrip, bookTaxi, completeTrip, goOnline, type TaxiOverrides } from './taxi';

export type CardToken = (typeof TEST_CARDS)[number]['token'];

export function aCard(person: Api, token: CardToken = 'tok_succeeds') {
  return person.addCard({ token });
}

/** Adds any amount from ₹50, in as many top-ups as it takes. Leaves no card behind. */
export async function topUp(person: Api, amountPaise: number) {
  const { items: saved } = await person.listCards();
  const card = await aCard(person);
  const halfPaise = Math.floor(amountPaise / 2);
  const parts = amountPaise > 1_000_000 ? [halfPaise, amountPaise - halfPaise] : [amountPaise];
  for (const part of parts) await person.topUp({ amountPaise: part, cardId: card.id });
  if (!saved.some(({ id }) => id === card.id)) await person.removeCard({ id: card.id });
}

/** Answers on the bank's page, and lets a minute pass so that the server learns the outcome. */
export async function answerAtBank(
  serverUrl: string,
  bankUrl: Payment['bankUrl'] | undefined,
  answer: 'approve' | 'decline',
) {
  const { pathname } = new URL(String(bankUrl));
  await send(serverUrl, { method: 'post', url: `${pathname}/${answer}` });
  await advanceClock(serverUrl, 60);
}

async function assignTaxi(rider: Person, driver: Person, overrides?: TaxiOverrides) {
  await goOnline(driver);
  const trip = await bookTaxi(rider, overrides);
  await acceptTrip(driver, trip);
  return trip;
}

async function finish(rider: Person, driver: Person, { id }: { id: string }) {
  await driver.emit('driver:online', { online: false });
  driver.socket.close();
  const [payment] = (await rider.getTaxiTrip({ id })).payments;
  if (!payment) throw new Error('The trip billed nothing');
  return payment;
}

/** Takes a taxi trip and returns its fare's payment. With `serverUrl`, the car drives the route. */
export async function runUpFare(
  rider: Person,
  driver: Person,
  overrides?: TaxiOverrides,
  serverUrl?: string,
) {
  const trip = await assignTaxi(rider, driver, overrides);
  await completeTrip(driver, trip, serverUrl);
  return finish(rider, driver, trip);
}

/** Cancels a cash trip after the free period, and returns the ₹30 fee that the rider now owes. */
export async function runUpFee(serverUrl: string, rider: Person, driver: Person) {
  const trip = await assignTaxi(rider, driver);
  await advanceClock(serverUrl, 200);
  await rider.cancelTaxiTrip({ id: trip.id });
  return finish(rider, driver, trip);
}

/** The payer reports a payment and staff refund it, or waive it if it is unpaid. */
export async function refundOnReport(verifier: Api, payer: Api, payment: Payment) {
  const report = { tripRef: String(payment.tripRef), topic: 'fare', text: 'Too much.' } as const;
  const { id } = await payer.reportProblem(report);
  await verifier.refundReportedPayment({
    id,
    paymentId: payment.id,
    reason: 'It was charged by mistake.',
  });
}

/** Says that ₹500 was sent by UPI, under a new reference unless told. */
export function claimTopUp(person: Person, overrides: Partial<InputOf<'claimUpiTopUp'>> = {}) {
  const reference = String(randomInt(1e11, 1e12));
  return person.claimUpiTopUp({ amountPaise: 50_000, reference, ...overrides });
}

/** The rider runs up a ₹30 fee, and chooses to send it by UPI. */
export async function oweFeeByUpi(rider: Person, driver: Person, serverUrl: string) {
  const { id } = await runUpFee(serverUrl, rider, driver);
  return rider.payNow({ id, paymentMethod: 'upi' });
}

/** The rider chooses UPI for a ₹30 fee, and their next trip with that driver collects it too. */
export async function payFeeTwice(rider: Person, driver: Person, serverUrl: string) {
  const fee = await oweFeeByUpi(rider, driver, serverUrl);
  await topUp(rider, 50_000);
  await runUpFare(rider, driver, { paymentMethod: 'wallet' }, serverUrl);
  return fee;
}
