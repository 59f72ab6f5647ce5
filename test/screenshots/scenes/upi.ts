import { randomInt } from 'node:crypto';

import { serverUrl } from '../../browser/harness/server';
import { indiranagar, koramangala } from '../../places';
import { claimTopUp, oweFeeByUpi, payFeeTwice, runUpFare } from '../../steps/money';
import { oweCommissionByUpi } from '../../steps/staff';
import { aNewPerson, type Scenes } from '../scene';

const aRider = () => aNewPerson({ name: 'Asha Rao' });
const aDriver = () => aNewPerson({ name: 'Ravi Kumar', vehicleClass: 'mini' });
const aVerifier = () => aNewPerson({ isVerifier: true });

export const scenes: Scenes = {
  async 'a top-up by UPI, from the wallet to the desk'(openPhone) {
    const reference = String(randomInt(1e11, 1e12));
    const { t, tap, type, see, shot } = await openPhone({ signedInAs: await aRider() });
    await tap(t('shell.tabs.Wallet'));
    await tap(t('money.wallet.topUp'));
    await tap('₹500');
    await tap(t('upiTopUp.caption'));
    await shot('01-choose-upi');
    await tap(t('common.continue'));
    await see(t('upiTopUp.enter'));
    await shot('02-pay');
    await tap(t('money.collect.showQr'));
    await shot('03-qr');
    await tap(t('common.close'));
    await type(t('upiTopUp.reference'), '4123');
    await tap(t('upiTopUp.submit'));
    await shot('04-wrong-reference');
    await type(t('upiTopUp.reference'), reference);
    await tap(t('upiTopUp.submit'));
    await see(t('upiTopUp.pending.title'));
    await shot('05-pending');
    await tap(t('common.done'));
    await shot('06-wallet-pending');

    const rival = await claimTopUp(await aNewPerson({ name: 'Mohit Bansal' }), { reference });
    const verifier = await aVerifier();
    const desk = await openPhone({ signedInAs: verifier });
    await desk.tap(t('shell.tabs.Profile'));
    await desk.tap(t('staff.title'));
    await desk.tap(t('staff.queues.commission.title'));
    await desk.see('Mohit Bansal');
    await desk.shot('07-rival-claims');

    await verifier.confirmUpiTopUp({ id: rival.id });
    await tap(t('upiTopUp.rejected.next'));
    await shot('08-rejected');
  },

  async 'scanning a driver’s QR code'(openPhone) {
    const rider = await aRider();
    await runUpFare(rider, await aDriver(), { paymentMethod: 'upi' }, serverUrl());
    const { t, tap, see, shot } = await openPhone({ signedInAs: rider });
    await tap(t('shell.tabs.Wallet'));
    await tap(new RegExp(`^${t('money.kind.fare')}`));
    await see(t('money.upi.scan.title'));
    await shot('09-pay-a-person');
    await tap(t('money.upi.scan.title'));
    await shot('10-scan');
  },

  async 'a fee that the rider says they paid'(openPhone) {
    const [rider, driver] = [await aRider(), await aDriver()];
    await oweFeeByUpi(rider, driver, serverUrl());
    const { t, tap, see, shot } = await openPhone({ signedInAs: rider });
    await tap(t('shell.tabs.Wallet'));
    await tap(t('money.payNow'));
    await see(t('claims.duePaid.hint'));
    await shot('11-fee-by-upi');
    await tap(t('claims.duePaid.action'));
    await shot('12-fee-paid-question');
    await tap(t('claims.duePaid.confirm'));
    await see(t('claims.duePaid.waiting'));
    await shot('13-fee-waiting');

    const payee = await openPhone({ signedInAs: driver });
    await payee.tap(t('shell.tabs.Wallet'));
    await payee.see(t('money.wallet.answer'));
    await payee.shot('14-wallet-says-paid');
    await payee.tap(t('money.wallet.answer'));
    await payee.see(t('claims.notReceived.action'));
    await payee.shot('15-fee-says-paid');
  },

  async 'a fee that was paid twice'(openPhone) {
    const [rider, driver] = [await aRider(), await aDriver()];
    await payFeeTwice(rider, driver, serverUrl());
    const { t, tap, see, shot } = await openPhone({ signedInAs: rider });
    await tap(t('shell.tabs.Wallet'));
    await tap(t('money.kind.cancellation_fee'));
    await tap(t('claims.paidTwice.action', { amount: '₹30' }));
    await shot('16-paid-twice-question');
    await tap(t('claims.paidTwice.confirm'));
    await see(t('money.collect.received.cash'));

    const payee = await openPhone({ signedInAs: driver });
    await payee.tap(t('shell.tabs.Wallet'));
    await payee.tap(t('money.wallet.answer'));
    await payee.see(t('claims.object.action'));
    await payee.shot('17-paid-twice-claim');
  },

  async 'commission that its host says they paid'(openPhone) {
    const [host, passenger] = [await aDriver(), await aRider()];
    const { expiresAt } = await passenger.createQuote({ stops: [koramangala, indiranagar] });
    const { id } = await oweCommissionByUpi(host, passenger, expiresAt);
    await host.sayDuePaid({ id });
    const { t, tap, see, shot } = await openPhone({ signedInAs: await aVerifier() });
    await tap(t('shell.tabs.Profile'));
    await tap(t('staff.title'));
    await tap(t('staff.queues.commission.title'));
    await see(t('staff.commission.saysPaid'));
    await shot('18-commission-says-paid');
    await tap(t('staff.commission.notFound'));
    await shot('19-commission-not-found');
    await tap(t('staff.commission.notFoundConfirm'));
  },
};
