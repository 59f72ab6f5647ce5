import { topUp } from '../../steps/money';
import { acceptTrip, goOnline } from '../../steps/taxi';
import {
  anApprovedUser,
  aUser,
  clock,
  eventually,
  indiranagar,
  inMinutes,
  koramangala,
  launchApp,
  northOf,
  phone,
  screen,
  see,
  tap,
  type,
} from '../harness';

async function choosePlace(field: string, name: string) {
  await type(field, name);
  await tap(name);
}

async function openQuoteForHome(place = indiranagar) {
  const rider = await aUser();
  await rider.savePlace({ kind: 'home', place });
  await topUp(rider, 5000);
  await launchApp({ signedInAs: rider });
  await screen.findByLabelText(/^Pickup: /);
  await tap('Taxi to Home');
  await see(/^Book Mini/);
  return rider;
}

it('quotes a trip with two stops: its route, its distance and the formula’s fare', async () => {
  const rider = await aUser();
  await launchApp({ signedInAs: rider });

  await tap(/^Pickup: /);
  await choosePlace('Pickup', 'Jayanagar');
  await tap('Add stop');
  await choosePlace('Stop 1', 'Indiranagar');
  await tap('Add stop');
  await choosePlace('Stop 2', 'Hebbal');
  await choosePlace('Drop-off', 'Kempegowda International Airport');
  await tap('See fares');
  await see(/^Book Mini/);

  const map = screen.getByTestId('map').props;
  const stops = map.stops.map((stop: object) => ({ ...stop, label: 'A stop' }));
  const { distanceM, durationS } = await rider.createQuote({ stops });
  const rupees = Math.ceil(40 + (10 * distanceM) / 1000 + durationS / 60);
  expect(stops).toHaveLength(4);
  expect(map.route.length).toBeGreaterThan(4);
  expect(await see(new RegExp(`^${Math.round(distanceM / 100) / 10} km`))).toBeOnTheScreen();
  expect(await see(`Book Mini · ₹${rupees}`)).toBeOnTheScreen();
});

it('rejects a pickup ten minutes ahead', async () => {
  await openQuoteForHome();
  phone.pickedTime = new Date(inMinutes(10));

  await tap('Pickup time: Now');
  await tap('Later');

  expect(await see('Choose a time at least 15 minutes ahead, or ride now.')).toBeOnTheScreen();
  expect(phone.callsTo('POST /taxi/quotes')).toHaveLength(1);
});

it('shows the driver and a live ETA once a driver 2 km away accepts', async () => {
  const driver = await anApprovedUser({ name: 'Ravi Kumar' });
  await goOnline(driver, northOf(koramangala, 2000));
  await openQuoteForHome();

  await tap(/^Book Mini/);
  await see('Finding your Mini');
  const tripId = String((await driver.getDriverState()).offer?.tripId);
  await acceptTrip(driver, { id: tripId });
  await see('Ravi Kumar');
  const firstEta = (await see(/^Arriving in \d+ min/)).children.join('');

  const { lat, lon } = northOf(koramangala, 400);
  await clock.advance({ seconds: 50 });
  await driver.emit('ping', { tripId, lat, lon, at: clock.now().toISOString() });

  await eventually(() => expect(screen.getByText(/^Arriving in/)).not.toHaveTextContent(firstEta));
});

it('asks for a top-up or another method with ₹50 in the wallet and a ₹120 estimate', async () => {
  await openQuoteForHome(northOf(indiranagar, 1060));
  await see('Book Mini · ₹120');

  await tap('Payment method: Cash');
  await tap('Wallet');

  expect(await see('Your wallet is ₹70 short')).toBeOnTheScreen();
  expect(await see('Top up ₹70')).toBeOnTheScreen();
  expect(await see('Change method')).toBeOnTheScreen();
  await tap(/^Book Mini/);
  expect(phone.callsTo('POST /taxi/trips')).toEqual([]);
});
