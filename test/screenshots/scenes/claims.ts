import { formatRupees } from '@humraah/contract';
import { inMinutes, serverUrl } from '../../browser/harness/server';
import { indiranagar } from '../../places';
import { bookSeats, offerRide } from '../../steps/carpool';
import { aCard, refundOnReport, runUpFare, runUpFee, topUp } from '../../steps/money';
import { aNewPerson, type Scenes } from '../scene';

const aRider = () => aNewPerson({ name: 'Asha Rao' });
const aDriver = (name = 'Ravi Kumar') => aNewPerson({ name, vehicleClass: 'mini' });
const aVerifier = () => aNewPerson({ name: 'Meera Nair', isVerifier: true });

export const scenes: Scenes = {
  async 'UPI that did not come, from both phones to the desk'(openPhone) {
    const [rider, driver] = [await aRider(), await aDriver()];
    const fare = await runUpFare(rider, driver, { paymentMethod: 'upi' }, serverUrl());
    await rider.markReceived({ id: fare.id });

    const payee = await openPhone({ signedInAs: driver });
    const { t } = payee;
    await payee.openLink(`humraah://trip/taxi/${fare.tripRef}`);
    await payee.see(t('claims.saysPaidHint'));
    await payee.shot('01-says-paid');
    await payee.tap(t('claims.notReceived.action'));
    await payee.shot('02-did-not-come');
    await payee.tap(t('claims.notReceived.confirm'));
    await payee.see(t('claims.asked', { name: 'Asha Rao' }));
    await payee.shot('03-asked');

    const payer = await openPhone({ signedInAs: rider });
    await payer.tap(t('shell.tabs.Wallet'));
    await payer.see(t('money.wallet.answer'));
    await payer.shot('04-wallet-claim');
    await payer.tap(t('money.wallet.answer'));
    await payer.see(t('claims.object.action'));
    await payer.shot('05-claim');
    await payer.tap(t('claims.object.action'));
    await payer.type(t('claims.object.label'), 'I sent it from my brother’s phone.');
    await payer.shot('06-object');
    await payer.tap(t('claims.object.confirm'));
    await payer.see(t('claims.youObjected'));
    await payer.shot('07-objected');

    const staff = await openPhone({ signedInAs: await aVerifier() });
    await staff.tap(t('shell.tabs.Profile'));
    await staff.tap(t('staff.title'));
    await staff.tap(t('staff.queues.reports.title'));
    await staff.tap(t('claims.case.claim_objection.title'));
    await staff.see(t('staff.report.uphold.action'));
    await staff.shot('08-case');
    await staff.tap(t('staff.report.uphold.action'));
    await staff.type(t('staff.reason'), 'The driver’s bank shows nothing.');
    await staff.shot('09-uphold');
    await staff.tap(t('staff.report.uphold.confirm', { amount: formatRupees(fare.amountPaise) }));
    await staff.scrollTo(t('staff.report.step.booked'));
    await staff.shot('10-lines-and-times');
    await staff.tap(t('staff.report.correct.action'));
    await staff.type(t('staff.report.correct.label'), '80');
    await staff.shot('11-correct-fare');
  },

  async 'debts on a quote and on receipts'(openPhone) {
    const [rider, driver] = [await aRider(), await aDriver()];
    await rider.savePlace({ kind: 'home', place: indiranagar });
    await topUp(rider, 15_000);
    await rider.setDefaultPayment({ paymentMethod: 'wallet' });
    await aCard(rider, 'tok_declines');
    await runUpFee(serverUrl(), rider, driver);
    const declined = await runUpFare(rider, driver, { paymentMethod: 'card' }, serverUrl());

    const quoting = await openPhone({ signedInAs: rider });
    const { t } = quoting;
    await quoting.see(t('taxi.home.change'));
    await quoting.tap(t('taxi.home.taxiTo', { place: t('places.home') }));
    await quoting.see(t('money.bill.withDues'));
    await quoting.shot('12-quote-with-dues');

    const short = await runUpFare(rider, driver);
    await driver.markReceived({ id: short.id });
    const { tap, see, shot, openLink, scrollTo } = await openPhone({ signedInAs: rider });
    await see(t('taxi.home.change'));
    await openLink(`humraah://trip/taxi/${declined.tripRef}`);
    await scrollTo(t('money.bill.carriedOver'));
    await shot('13-carried-over');
    await openLink(`humraah://trip/taxi/${short.tripRef}`);
    await scrollTo(t('money.bill.report'));
    await shot('14-receipt-with-dues');
    await tap(t('money.bill.report'));
    await see(t('trips.report.send'));
    await shot('15-report-fare');
  },

  async 'a refund and a waiver, as the driver learns of them'(openPhone) {
    const [rider, driver, verifier] = [await aRider(), await aDriver(), await aVerifier()];
    await refundOnReport(verifier, rider, await runUpFee(serverUrl(), rider, driver));
    const fare = await runUpFare(rider, driver, {}, serverUrl());
    await driver.markReceived({ id: fare.id });
    await refundOnReport(verifier, rider, fare);

    const { t, tap, see, shot, openLink } = await openPhone({ signedInAs: driver });
    await tap(t('shell.tabs.Trips'));
    await tap(t('trips.when.past'));
    await see(t('money.bill.waived', { amount: '₹30' }));
    await shot('16-trips-taken-back');
    await openLink('humraah://notifications');
    await see(t('notifications.kinds.payment_waived.title', { amount: '₹30' }));
    await shot('17-told-why');
  },

  async 'a host is asked to repay UPI that never came'(openPhone) {
    const [host, passenger] = [await aDriver(), await aRider()];
    const ride = await offerRide(host, { departAt: await inMinutes(20) });
    const { id } = await bookSeats(passenger, ride, { paymentMethod: 'upi' });
    await host.startRide({ id: ride.id });
    const [seat] = (await passenger.getWallet()).toPay;
    await passenger.markReceived({ id: String(seat?.id) });
    await host.markNotPickedUp({ id });
    await host.cancelRide({ id: ride.id, reason: 'The car broke down.' });

    const { t, tap, see, shot } = await openPhone({ signedInAs: host });
    await tap(t('shell.tabs.Wallet'));
    await tap(new RegExp(t('money.kind.repayment')));
    await see(t('claims.neverCame.hint'));
    await shot('18-never-came');
  },
};
