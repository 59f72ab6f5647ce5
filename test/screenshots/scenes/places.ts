import { hebbal, koramangala } from '../../places';
import { aNewPerson, type Scenes } from '../scene';

export const scenes: Scenes = {
  async 'a rider searches by address and by link'(openPhone) {
    const { t, tap, type, see, shot } = await openPhone({ signedInAs: await aNewPerson() });
    await see(t('taxi.home.change'));
    await tap(t('taxi.home.whereTo'));
    await type(t('common.dropOff'), 'man');
    await see(/^Manipal Hospital$/);
    await shot('kinds');
    await type(t('common.dropOff'), 'https://maps.app.goo.gl/AbC123');
    await see(t('places.noPositionInLink'));
    await shot('short-link');
    await type(t('common.dropOff'), '42, Rose Villa, 100 Feet Road, Indiranagar');
    await see(t('places.onlyStreet'));
    await shot('street-only');
    await tap(t('places.onlyStreet'));
    await see(t('places.pin.exactSpot'));
    await shot('street-pin');
  },

  async 'a rider chooses a far town'(openPhone) {
    const { t, tap, type, see, shot } = await openPhone({ signedInAs: await aNewPerson() });
    await see(t('taxi.home.change'));
    await tap(t('taxi.home.whereTo'));
    await type(t('common.dropOff'), 'mysore');
    await tap(/^Mysuru$/);
    await see(t('common.vehicleClass.sedan'));
    await shot('long-trip');
  },

  async 'a saved place gets a gate'(openPhone) {
    const rider = await aNewPerson();
    await rider.savePlace({
      kind: 'home',
      place: koramangala,
      pickupNote: 'Flat 302, Tower B, Gate 2',
    });
    await rider.savePlace({ kind: 'work', place: hebbal });
    const { t, tap, shot } = await openPhone({ signedInAs: rider });
    await tap(t('shell.tabs.Profile'));
    await tap(t('profile.places.title'));
    await shot('saved-places');
    await tap(t('places.note.add'));
    await shot('saved-place-note');
  },
};
