import { inMinutes, serverUrl } from '../../browser/harness/server';
import { indiranagar, koramangala, mandya } from '../../places';
import { bookSeats, driveRide, offerRide } from '../../steps/carpool';
import { aCard, refundOnReport, runUpFare, runUpFee, topUp } from '../../steps/money';
import { aNewPerson, type Scenes } from '../scene';

const aRider = () => aNewPerson({ name: 'Asha Rao' });
const aDriver = (name = 'Ravi Kumar') => aNewPerson({ name, vehicleClass: 'mini' });

async function aHostWithEarnings() {
  const [host, passenger] = [await aDriver(), await aRider()];
  const ride = await offerRide(host, { departAt: await inMinutes(20) });
  await topUp(host, 50_000);
  await aCard(passenger);
  await bookSeats(passenger, ride, { seats: 2, paymentMethod: 'card' });
  await bookSeats(await aNewPerson({ name: 'Imran Sheikh' }), ride);
  await host.startRide({ id: ride.id });
  await driveRide(serverUrl(), host, ride);
  await host.completeRide({ id: ride.id });
  return host;
}

export const scenes: Scenes = {
  async 'a first top-up'(openPhone) {
    const { t, tap, type, see, shot } = await openPhone({ signedInAs: await aRider() });
    await tap(t('shell.tabs.Wallet'));
    await see(t('money.wallet.empty'));
    await shot('wallet-empty');

    await tap(t('money.wallet.topUp'));
    await tap('₹500');
    await shot('top-up-no-card');

    await tap(t('money.topUp.cardFirst'));
    await type(t('money.card.number'), '42424242');
    await tap(t('money.card.save'));
    await shot('add-card-wrong');

    await type(t('money.card.number'), '4242424242424242');
    await type(t('money.card.expiry'), '1230');
    await type(t('money.card.cvv'), '123');
    await type(t('money.card.name'), 'Asha Rao');
    await shot('add-card');

    await tap(t('money.card.save'));
    await see(t('money.topUp.payWith'));
    await shot('top-up');

    await tap(t('money.topUp.submit', { amount: '₹500' }));
    await see('+₹500');
    await shot('wallet-topped-up');
  },

  async 'cards that do not simply pay'(openPhone) {
    const rider = await aRider();
    await aCard(rider, 'tok_declines');
    await aCard(rider, 'tok_needs_bank');
    const { t, tap, see, shot } = await openPhone({ signedInAs: rider });
    await tap(t('shell.tabs.Wallet'));
    await tap(t('money.wallet.topUp'));
    await tap('₹1,000');
    await tap(t('money.topUp.submit', { amount: '₹1,000' }));
    await see(t('money.topUp.declined'));
    await shot('top-up-declined');

    await tap('Visa •••• 3220');
    await tap(t('money.topUp.submit', { amount: '₹1,000' }));
    await see(t('money.bank.message'));
    await shot('top-up-at-bank');
  },

  async 'payment methods'(openPhone) {
    const rider = await aRider();
    await aCard(rider);
    const { t, tap, shot } = await openPhone({ signedInAs: rider });
    await tap(t('shell.tabs.Wallet'));
    await tap(t('money.methods.title'));
    await shot('payment-methods');

    await tap(t('money.upi.add'));
    await shot('upi-id');
  },

  async 'a rider with dues'(openPhone) {
    const rider = await aRider();
    await topUp(rider, 5000);
    await aCard(rider, 'tok_declines');
    await runUpFee(serverUrl(), rider, await aDriver('Manjunath Gowda'));
    await runUpFare(rider, await aDriver(), { paymentMethod: 'card' }, serverUrl());
    const { t, tap, see, shot } = await openPhone({ signedInAs: rider, hasUpiApp: false });
    await tap(t('shell.tabs.Wallet'));
    await see(t('money.wallet.toPay'));
    await shot('wallet-dues');

    await tap(new RegExp(t('money.kind.fare')));
    await see(t('money.pay.card_declined'));
    await shot('pay-declined');

    await tap(t('money.payNow'));
    await shot('pay-sheet');

    await tap(t('common.paymentMethod.upi'));
    await tap(t('money.pay.by.upi'));
    await tap(t('money.upi.open'));
    await tap('PhonePe');
    await see(t('money.upi.noApp'));
    await shot('pay-no-upi-app');
  },

  async 'a rider who owes too much to book'(openPhone) {
    const rider = await aRider();
    await rider.savePlace({ kind: 'home', place: indiranagar });
    await aCard(rider, 'tok_declines');
    const overrides = { paymentMethod: 'card' as const, stops: [koramangala, mandya] };
    await runUpFare(rider, await aDriver(), overrides, serverUrl());
    const { t, tap, see, shot } = await openPhone({ signedInAs: rider });
    await see(t('taxi.home.change'));
    await tap(t('taxi.home.taxiTo', { place: t('places.home') }));
    await see(t('money.payDues'));
    await shot('quote-dues-over-limit');

    await tap(t('money.payDues'));
    await see(t('money.wallet.toPay'));
    await shot('wallet-dues-over-limit');
  },

  async 'a refunded fare'(openPhone) {
    const rider = await aRider();
    await aCard(rider);
    const fare = await runUpFare(rider, await aDriver(), { paymentMethod: 'card' }, serverUrl());
    await refundOnReport(await aNewPerson({ isVerifier: true }), rider, fare);
    const { t, tap, see, shot, openLink, scrollTo } = await openPhone({ signedInAs: rider });
    await tap(t('shell.tabs.Wallet'));
    await see(/^\+₹/);
    await shot('wallet-refund');

    await openLink(`humraah://trip/taxi/${fare.tripRef}`);
    await scrollTo(t('money.state.refundedTo.wallet'));
    await shot('trip-refunded');
  },

  async 'a UPI fare with a due, on both phones'(openPhone) {
    const [rider, driver] = [await aRider(), await aDriver()];
    await runUpFee(serverUrl(), rider, await aDriver('Manjunath Gowda'));
    await runUpFare(rider, driver, { paymentMethod: 'upi' }, serverUrl());

    const payer = await openPhone({ signedInAs: rider });
    const { t } = payer;
    await payer.tap(t('shell.tabs.Wallet'));
    await payer.tap(new RegExp(t('money.kind.fare')));
    await payer.see(t('money.pay.havePaid'));
    await payer.shot('pay-upi');

    const payee = await openPhone({ signedInAs: driver });
    await payee.tap(t('shell.tabs.Wallet'));
    await payee.tap(new RegExp(t('money.kind.fare')));
    await payee.see(t('money.collect.received.upi'));
    await payee.shot('collect-qr');

    await payee.tap(t('money.collect.hideQr'));
    await payee.shot('collect-cash');

    await payee.tap(t('money.collect.received.cash'));
    await payer.see(t('common.done'));
    await payer.shot('pay-done');
  },

  async 'a host withdraws'(openPhone) {
    const { t, tap, type, see, shot } = await openPhone({ signedInAs: await aHostWithEarnings() });
    await tap(t('shell.tabs.Wallet'));
    await see('+₹540');
    await shot('wallet-earnings');

    await tap(t('money.wallet.withdraw'));
    await type(t('money.topUp.amount'), '500');
    await shot('withdraw');

    await tap(t('money.withdraw.submit', { amount: '₹500' }));
    await tap(t('money.wallet.payouts'));
    await shot('wallet-payouts');

    await tap(t('money.wallet.withdraw'));
    await see(t('money.withdraw.notYet'));
    await shot('withdraw-not-yet');
  },
};
