import { inMinutes, serverUrl } from '../../browser/harness/server';
import { koramangala, mandya } from '../../places';
import { bookSeats, driveRide, type SeatOverrides } from '../../steps/carpool';
import { aPassenger, aRide } from '../carpoolers';
import { aNewPerson, type OpenPhone, type Scenes } from '../scene';

/** Asha has paid from her wallet for the whole way, and Imran pays cash. The ride has started. */
async function aRideWithTwo(imransSeat: SeatOverrides) {
  const { host, ride } = await aRide();
  const asha = await aPassenger();
  const imran = await aNewPerson({ name: 'Imran Shaikh' });
  const ashas = await bookSeats(asha, ride, { paymentMethod: 'wallet' });
  const imrans = await bookSeats(imran, ride, imransSeat);
  await host.startRide({ id: ride.id });
  return { host, ride, asha, ashas, imran, imrans };
}

async function openTrip(openPhone: OpenPhone, signedInAs, kind: 'ride' | 'booking', { id }) {
  const phone = await openPhone({ signedInAs });
  await phone.openLink(`humraah://trip/${kind}/${id}`);
  return phone;
}

export const scenes: Scenes = {
  async 'a host who completes at home'(openPhone) {
    const { host, ride, asha, ashas, imran, imrans } = await aRideWithTwo({ origin: mandya });
    await host.sendPings({ pings: [{ ...koramangala, tripId: ride.id, at: await inMinutes(0) }] });
    const hosts = await openTrip(openPhone, host, 'ride', ride);
    const { t } = hosts;
    await hosts.tap(t('hosting.run.stops'));
    await hosts.tap(t('hosting.complete.open'));
    await hosts.see(t('hosting.complete.neverCame'));
    await hosts.shot('01-complete-warning');
    await hosts.tap(t('hosting.complete.confirm'));
    await hosts.see(t('hosting.earnings.toWallet'));
    await hosts.shot('02-earnings-held');
    await hosts.scrollTo(t('hosting.outcome.never_came'));
    await hosts.shot('03-outcomes');
    await hosts.tap(t('common.back'));
    await hosts.tap(t('shell.tabs.Wallet'));
    await hosts.see(t('money.wallet.heldTitle', { amount: '₹270' }));
    await hosts.shot('04-wallet-held');

    const imransPhone = await openTrip(openPhone, imran, 'booking', imrans);
    await imransPhone.see(t('carpool.ended.never_came.title'));
    await imransPhone.shot('05-never-came');

    const { tap, see, shot } = await openTrip(openPhone, asha, 'booking', ashas);
    await tap(t('rideCheck.fine'));
    await see(t('carpool.denial.open'));
    await shot('06-did-you-ride');
    await tap(t('carpool.denial.open'));
    await shot('07-did-not-ride');
    await tap(t('carpool.denial.confirm'));
    await see(t('carpool.refund.wallet', { amount: '₹300' }));
    await shot('08-refunded');
  },

  async 'a host who is late'(openPhone) {
    const { host, ride, asha, ashas } = await aRideWithTwo({});
    const { t, tap, see, shot, skipAhead } = await openTrip(openPhone, asha, 'booking', ashas);
    await skipAhead(41 * 60);
    await tap(t('rideCheck.fine'));
    await see(t('carpool.late.title', { name: 'Ravi Kumar' }));
    await shot('09-host-late');
    await host.cancelRide({ id: ride.id });
  },

  async 'a breakdown at the middle stop'(openPhone) {
    const { host, ride, asha, ashas, imran, imrans } = await aRideWithTwo({ destination: mandya });
    await host.markReceived({ id: (await host.getBooking({ id: imrans.id })).payments[0].id });
    await driveRide(serverUrl(), host, ride, { untilStopIdx: 1 });
    await host.cancelRide({ id: ride.id, reason: 'Car trouble' });

    const ashasPhone = await openTrip(openPhone, asha, 'booking', ashas);
    const { t } = ashasPhone;
    await ashasPhone.tap(t('rideCheck.fine'));
    await ashasPhone.scrollTo(t('carpool.booking.otherRides'));
    await ashasPhone.shot('10-stranded');

    const hosts = await openTrip(openPhone, host, 'ride', ride);
    await hosts.see(t('hosting.earnings.earned'));
    await hosts.shot('11-cancelled-with-earnings');

    const { tap, see, shot, scrollTo } = await openTrip(openPhone, imran, 'booking', imrans);
    await scrollTo(t('carpool.verdict.carried'));
    await shot('12-carried');
    await tap(t('carpool.denial.open'));
    await tap(t('carpool.denial.confirm'));
    await see(t('carpool.denial.withStaff'));
    await scrollTo(t('carpool.denial.withStaff'));
    await shot('13-with-staff');
  },
};
