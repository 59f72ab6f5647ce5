import { paymentMethodSchema, type Payment } from '@humraah/contract';
import { noteMishap, type City } from './city';
import { unlessRefused, type Phone } from './phone';

export function choosePayment(phone: Phone) {
  const paymentMethod = phone.dice.pick(paymentMethodSchema.options);
  return {
    paymentMethod,
    cardId: paymentMethod === 'card' ? phone.dice.pick(phone.cards).id : null,
  };
}

export async function topUp(phone: Phone) {
  const input = {
    amountPaise: 5000 + phone.dice.below(40_000),
    cardId: phone.dice.pick(phone.cards).id,
  };
  await phone.create((options) => phone.topUp(input, options));
}

/** Pays the first of these that the user owes, and confirms the first that they are owed. */
export async function settle(phone: Phone, payments: Payment[]) {
  const pending = payments.filter(({ status }) => status === 'pending');
  const toPay = pending.find(({ payerId }) => payerId === phone.id);
  const toReceive = pending.find(({ payerId }) => payerId !== phone.id);
  if (toPay) await unlessRefused(phone.payNow({ id: toPay.id, ...choosePayment(phone) }));
  if (toReceive) await unlessRefused(phone.markReceived({ id: toReceive.id }));
}

export async function visitWallet(phone: Phone) {
  const { toPay, toReceive, withdrawablePaise } = await phone.getWallet();
  await settle(phone, [...toPay, ...toReceive]);
  if (withdrawablePaise > 0 && phone.dice.chance(0.3)) {
    await phone.create((options) => phone.withdraw({ amountPaise: withdrawablePaise }, options));
  }
}

/**
 * A rider says, truly or not, that they sent a due by UPI. The driver denies a lie, and may forget
 * to confirm the truth. Any step is refused if something else has collected the due first.
 */
export async function sayDuePaid(city: City, rider: Phone, driver: Phone, { id }: Payment) {
  await unlessRefused(rider.payNow({ id, paymentMethod: 'upi' }));
  const said = await unlessRefused(rider.sayDuePaid({ id }));
  if (said?.status !== 'pending') return;

  if (rider.dice.chance(0.5)) {
    noteMishap(city, 'lie about a due');
    await unlessRefused(driver.markNotReceived({ id }));
    city.truth.unpaidUpiIds.push(id);
  } else {
    noteMishap(city, 'due sent by UPI');
    if (driver.dice.chance(0.5)) await unlessRefused(driver.markReceived({ id }));
  }
}
