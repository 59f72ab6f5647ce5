import { drawDocument } from '@humraah/dev-server/draw-document';
import { drawPortrait } from '@humraah/dev-server/draw-portrait';

import { choosePlace } from '../../browser/harness/hosting';
import { inMinutes, tomorrowAt } from '../../browser/harness/server';
import { bookSeats, offerRide } from '../../steps/carpool';
import { bookTaxi } from '../../steps/taxi';
import { approvePending, asUpload } from '../../steps/verification';
import { aNewPerson, type Scenes } from '../scene';

const aWoman = () => aNewPerson({ name: 'Asha Rao', isWoman: true });
const aPortrait = async () => asUpload(await drawPortrait({ hasLongHair: true }));

async function aRatedHost() {
  const host = await aNewPerson({ name: 'Meghna Iyer', vehicleClass: 'sedan', isWoman: true });
  await host.setPhoto({}, await aPortrait());
  await approvePending(await aNewPerson({ isVerifier: true }), host);
  const [ride, passenger] = [
    await offerRide(host, { departAt: await inMinutes(20) }),
    await aWoman(),
  ];
  const booking = await bookSeats(passenger, ride);
  await host.startRide({ id: ride.id });
  await host.completeRide({ id: ride.id });
  await passenger.rateTrip({ tripRef: booking.id, stars: 5, comment: 'A calm, careful driver.' });
  return host;
}

export const scenes: Scenes = {
  async 'a woman has it recorded'(openPhone) {
    const applicant = await aNewPerson({ name: 'Nisha Verma' });
    await applicant.setPhoto({}, await aPortrait());
    const { t, tap, see, shot } = await openPhone({ signedInAs: applicant });
    await tap(t('shell.tabs.Profile'));
    await tap(t('companions.women.title'));
    await shot('record-intro');
    await tap(t('companions.women.ask'));
    await see(t('companions.women.needsId'));
    await shot('record-needs-id');
    const card = await drawDocument('Identity card', ['Nisha Verma', 'Female']);
    await applicant.sendDocument({ docType: 'id' }, asUpload(card));

    const desk = await openPhone({ signedInAs: await aNewPerson({ isVerifier: true }) });
    await desk.tap(t('shell.tabs.Profile'));
    await desk.tap(t('staff.title'));
    await desk.tap(t('staff.queues.documents.title'));
    await desk.tap(/Nisha Verma/);
    await desk.shot('record-review');
    await desk.tap(t('staff.document.approve'));
    await desk.shot('record-question');
    await desk.tap(t('companions.women.confirm'));
    await see(t('companions.women.status.approved'));
    await shot('record-approved');
  },

  async 'a women-only ride and its host'(openPhone) {
    const host = await aRatedHost();
    const ride = await offerRide(host, { departAt: await tomorrowAt(7), womenOnly: true });
    await bookSeats(await aWoman(), ride);
    const phone = await openPhone({ signedInAs: await aWoman() });
    const { t, tap, see, shot, scrollTo } = phone;
    await tap(t('shell.tabs.Carpool'));
    await choosePlace(phone, t('carpool.search.to'), 'Mysuru');
    await tap(t('format.tomorrow'));
    await phone.page.getByRole('button', { name: t('companions.women.only'), exact: true }).click();
    await see('Meghna Iyer');
    await shot('ride-search');
    await tap(/Meghna Iyer/);
    await scrollTo(t('companions.others.namesLater'));
    await shot('ride');
    await tap(t('companions.host.open'));
    await see('A calm, careful driver.');
    await shot('ride-host');

    const stranger = await openPhone({ signedInAs: await aNewPerson({ name: 'Ravi Kumar' }) });
    await stranger.openLink(`humraah://ride/${ride.id}`);
    await stranger.see(t('companions.women.refused'));
    await stranger.shot('ride-refused');

    const hosting = await openPhone({ signedInAs: host });
    await hosting.openLink(`humraah://trip/ride/${ride.id}`);
    await hosting.tap(t('hosting.edit.title'));
    await hosting.scrollTo(t('companions.women.onlyHint'));
    await hosting.shot('ride-form');
    await host.cancelRide({ id: ride.id });
  },

  async 'asking for a woman driver'(openPhone) {
    const rider = await aWoman();
    const { t, tap, see, shot, skipAhead } = await openPhone({ signedInAs: rider });
    await bookTaxi(rider, { womanDriver: true });
    await see(t('companions.women.searching'));
    await shot('taxi-searching');
    await skipAhead(301);
    await see(t('companions.women.noDriver'));
    await shot('taxi-none');
    await tap(t('common.tryAgain'));
    await shot('taxi-quote');
    await tap(t('taxiOptions.title'));
    await shot('taxi-options');
  },

  async 'a women-only commute'(openPhone) {
    const { t, tap, shot } = await openPhone({ signedInAs: await aWoman() });
    await tap(t('shell.tabs.Carpool'));
    await tap(t('commutes.setUp'));
    await tap(t('companions.women.only'));
    await shot('commute-form');
  },
};
