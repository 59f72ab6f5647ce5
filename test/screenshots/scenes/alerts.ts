import {
  advanceServerClock,
  readServerTime,
  serverUrl,
  tomorrowAt,
} from '../../browser/harness/server';
import { indiranagar, koramangala, mgRoad } from '../../places';
import {
  acceptTrip,
  bookTaxi,
  driveTrip,
  goOnline,
  startTrip,
  type TaxiOverrides,
} from '../../steps/taxi';
import { aNewPerson, type OpenPhone, type Scenes } from '../scene';

async function aTripOnItsWay({ untilM, ...overrides }: TaxiOverrides & { untilM?: number } = {}) {
  const rider = await aNewPerson({ name: 'Asha Rao' });
  const driver = await aNewPerson({ name: 'Ravi Kumar', vehicleClass: 'mini' });
  await goOnline(driver, koramangala);
  const trip = await bookTaxi(rider, overrides);
  await acceptTrip(driver, trip);
  await driver.emit('driver:online', { online: false });
  await startTrip(driver, trip);
  await driveTrip(serverUrl(), driver, trip, { untilM });
  return { rider, driver, trip };
}

/** Opens a trip's alert on a verifier's phone. An alert left open would cover later scenes. */
async function openAlert(openPhone: OpenPhone, trip: { id: string }) {
  const verifier = await aNewPerson({ name: 'Meera Nair', isVerifier: true });
  const { items } = await verifier.listOpenAlerts();
  const id = String(items.find(({ tripRef }) => tripRef === trip.id)?.id);
  const phone = await openPhone({ signedInAs: verifier });
  await phone.tap(/· Asha Rao/);
  await phone.see(phone.t('alerts.map.planned'));

  async function closeAlert() {
    await verifier.takeAlert({ id });
    await verifier.closeAlert({ id, note: 'Rang her, and she is safe.' });
  }
  return { ...phone, closeAlert };
}

export const scenes: Scenes = {
  async 'an SOS about a guest’s trip'(openPhone) {
    const guest = { name: 'Savitri Rao', phone: '9845012345' };
    const { rider, trip } = await aTripOnItsWay({ guest, untilM: 2000 });
    await rider.sendSos({ tripRef: trip.id, lat: mgRoad.lat, lon: mgRoad.lon });
    const { shot, scrollTo, closeAlert } = await openAlert(openPhone, trip);
    await shot('1-guest');
    await scrollTo('Ravi Kumar');
    await shot('2-guest-people');
    await closeAlert();
    await rider.endTaxiTrip({ id: trip.id });
  },

  async 'the driver deletes their account during an alert'(openPhone) {
    const { rider, driver, trip } = await aTripOnItsWay();
    await rider.sendSos({ tripRef: trip.id });
    await driver.endTaxiTrip({ id: trip.id });
    await driver.deleteMe();
    const { t, shot, scrollTo, closeAlert } = await openAlert(openPhone, trip);
    await scrollTo(t('alerts.person.kept'));
    await shot('3-driver-kept');
    await closeAlert();
  },

  async 'the driver deleted their account before the alert'(openPhone) {
    const { rider, driver, trip } = await aTripOnItsWay();
    await driver.endTaxiTrip({ id: trip.id });
    await driver.deleteMe();
    await rider.sendSos({ tripRef: trip.id, lat: indiranagar.lat, lon: indiranagar.lon });
    const { t, shot, scrollTo, page, closeAlert } = await openAlert(openPhone, trip);
    await shot('4-driver-erased');
    await scrollTo(t('alerts.person.onlyPlate'));
    await shot('5-only-the-plate');
    await page.goto((await rider.sendSos({ tripRef: trip.id })).url);
    await shot('6-sos-page');
    await closeAlert();
  },

  async 'a ride check is answered after it has alerted staff'(openPhone) {
    const untilNightMs = Date.parse(await tomorrowAt(1)) - (await readServerTime()).getTime();
    await advanceServerClock(untilNightMs / 1000);
    const { rider, trip } = await aTripOnItsWay({ untilM: 2000 });
    await advanceServerClock(15 * 60);
    const id = String((await rider.getOpenRideCheck()).check?.id);
    const { t, see, shot, closeAlert } = await openAlert(openPhone, trip);
    await shot('7-no-answer');
    await rider.answerRideCheck({ id, answer: 'help' });
    await see(t('alerts.checkAnswer.help'));
    await shot('8-get-help');
    await rider.answerRideCheck({ id, answer: 'fine' });
    await see(t('alerts.checkAnswer.fine'));
    await shot('9-late-fine');
    await closeAlert();
    await rider.endTaxiTrip({ id: trip.id });
  },
};
