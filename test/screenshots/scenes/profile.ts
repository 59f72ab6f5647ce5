import { indiranagar, koramangala } from '../../places';
import { runUpFare, topUp } from '../../steps/money';
import { bookTaxi } from '../../steps/taxi';
import { aNewPerson, type Scenes } from '../scene';

const DAY_MS = 86_400_000;

export const scenes: Scenes = {
  async 'a rider looks through their profile'(openPhone) {
    const rider = await aNewPerson({ idVerified: true });
    const driver = await aNewPerson({ vehicleClass: 'mini' });
    const fare = await runUpFare(rider, driver);
    await driver.rateTrip({ tripRef: String(fare.tripRef), stars: 5 });
    await rider.savePlace({ kind: 'home', place: { ...koramangala, area: 'Bengaluru' } });
    await rider.savePlace({
      kind: 'other',
      name: 'Gym',
      place: { ...indiranagar, area: 'Bengaluru' },
    });
    const { t, tap, type, see, shot, scrollTo } = await openPhone({ signedInAs: rider });

    await tap(t('shell.tabs.Profile'));
    await shot('01-profile');
    await tap(t('profile.language.title'));
    await shot('02-language');
    await tap(t('common.close'));
    await tap(t('profile.signOut.label'));
    await shot('03-sign-out');
    await tap(t('common.notNow'));

    await tap(t('profile.edit.title'));
    await shot('04-edit');
    await tap(t('common.back'));
    await tap(t('profile.places.title'));
    await shot('05-saved-places');
    await tap(t('common.back'));

    await tap(t('profile.contacts.title'));
    await shot('06-no-contacts');
    await tap(t('profile.contacts.add'));
    await shot('07-add-contact');
    await type(t('profile.contacts.name'), 'Lakshmi Rao');
    await type(t('profile.contacts.phone'), '98450 12345');
    await tap(t('common.close'));
    await shot('07-unsaved-contact');
    await tap(t('profile.unsaved.keep'));
    await tap(t('common.save'));
    await see('+91 98450 12345');
    await shot('08-contacts');
    await tap(t('common.back'));

    await tap(t('profile.help.title'));
    await shot('09-help');
    await scrollTo(t('profile.help.osm'));
    await shot('10-help-rules');
  },

  async 'a rider deletes their account'(openPhone) {
    const rider = await aNewPerson();
    await topUp(rider, 45_000);
    const { expiresAt } = await rider.createQuote({ stops: [koramangala, indiranagar] });
    await bookTaxi(rider, { scheduledAt: new Date(Date.parse(expiresAt) + DAY_MS).toISOString() });
    const { t, tap, see, shot } = await openPhone({ signedInAs: rider });

    await tap(t('shell.tabs.Profile'));
    await tap(t('profile.deletion.title'));
    await shot('11-delete');
    await tap(t('profile.deletion.start'));
    await shot('12-delete-question');
    await tap(t('profile.deletion.confirm'));
    await see(t('profile.deletion.done'));
    await shot('13-deleted');
  },

  async 'a suspended user with a long name'(openPhone) {
    const user = await aNewPerson({ name: 'Venkatanarasimha Rajuvaripeta Subrahmanyam' });
    const verifier = await aNewPerson({ isVerifier: true });
    await verifier.suspendUser({ id: user.id, reason: 'Three drivers reported abusive language.' });
    const { t, tap, shot } = await openPhone({ signedInAs: user });
    await tap(t('shell.tabs.Profile'));
    await shot('14-suspended');
  },
};
