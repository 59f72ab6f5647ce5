import { endpoints, formatRupees } from '@humraah/contract';
import { apiAt } from '@humraah/dev-server/client/http';

import { parseAndUpgradeCache } from '../../../frontend/src/api/upgrade-cache';
import { bookings, people, rides, trips } from '../../released/contents.json';
import { releasedPerson } from '../../released/people';
import { driving, phoneNowMs, signedOut } from '../../released/phones.json';
import { eventually, launchApp, openScreen, phone, see, serverUrl, tap } from '../harness';
import { switchToUpgradedServer } from '../harness/server';

const tripId = trips.inProgress.id;
const readRealTime = Date.now;

function install(stored: Record<'storage' | 'keychain', Record<string, string>>) {
  phone.storage = new Map(Object.entries(stored.storage));
  phone.keychain = new Map(Object.entries(stored.keychain));
}

beforeEach(() => {
  // The update is installed a moment after the old app was killed, where there is no GPS signal.
  const shiftMs = phoneNowMs - readRealTime();
  Date.now = () => readRealTime() + shiftMs;
  phone.position = null;
  install(driving);
});

afterEach(() => {
  Date.now = readRealTime;
});

describe('with a signal, the updated app', () => {
  beforeEach(switchToUpgradedServer);

  it('sends the queued pings under the stored session', async () => {
    const rider = await releasedPerson(serverUrl(), 'riderOnBoard');
    const { lat, lon } = JSON.parse(driving.storage['tracking.pings']).at(-1);

    await launchApp();

    await eventually(async () =>
      expect((await rider.getTracking({ tripId })).location).toMatchObject({ lat, lon }),
    );
  });

  it('sends the unsent chat message', async () => {
    const rider = await releasedPerson(serverUrl(), 'riderOnBoard');

    await launchApp();

    await eventually(async () =>
      expect((await rider.listMessages({ tripRef: tripId })).items).toContainEqual(
        expect.objectContaining({ text: 'The main road is closed.' }),
      ),
    );
  });

  it('reports the top-up whose reply was lost', async () => {
    await launchApp();

    expect(await see('आपका ₹200 का टॉप-अप हो गया है।')).toBeOnTheScreen();
  });

  it('ends the session that had signed out with no signal', async () => {
    install(signedOut);

    await launchApp();

    const { getMe } = apiAt(serverUrl(), people.signedOutOffline.token);
    await eventually(() => expect(getMe()).rejects.toMatchObject({ code: 'signed_out' }));
  });
});

describe('with no signal, the updated app', () => {
  beforeEach(() => phone.goOffline());

  it('is signed in, in the chosen language', async () => {
    await launchApp();

    await openScreen('Tabs', { screen: 'Profile' });

    expect(await see('सेव की हुई जगहें')).toBeOnTheScreen();
  });

  it('goes on tracking the driver who was on duty', async () => {
    await launchApp();

    await eventually(() => expect(phone.isTrackingInBackground).toBe(true));
  });

  it('does not show a notification again', async () => {
    const [id] = driving.storage['notifications.seen'].split(',');
    const createdAt = new Date().toISOString();
    await launchApp({ headless: true });

    await phone.receivePush({
      id,
      kind: 'topup_succeeded',
      values: {},
      trip: null,
      createdAt,
      readAt: null,
    });

    expect(phone.shownNotifications).toEqual([]);
  });

  it('takes up the photo that was being taken', async () => {
    phone.hasPendingPhoto = true;

    await launchApp();

    await eventually(() => expect(phone.hasPendingPhoto).toBe(false));
  });

  it('lists past trips', async () => {
    await launchApp();
    await openScreen('Tabs', { screen: 'Trips' });

    await tap('पिछली');

    expect(await see(formatRupees(trips.paidByWallet.finalFarePaise))).toBeOnTheScreen();
  });

  it.each([
    ['recent places', 'PlaceSearch', undefined, 'Hebbal'],
    ['recent carpool searches', 'Tabs', { screen: 'Carpool' }, /Koramangala.*Mysuru/],
    ['wallet', 'Tabs', { screen: 'Wallet' }, formatRupees(people.phoneOwner.balancePaise)],
    [
      'receipt',
      'Receipt',
      { tripId: trips.paidByWallet.id },
      formatRupees(trips.paidByWallet.finalFarePaise),
    ],
    ['booking', 'Booking', { bookingId: bookings.completedByCard.id }, '₹300'],
    ['hosted ride', 'HostedRide', { rideId: rides.hostedByPhoneOwner.id }, /Pooja/],
  ] as const)('shows the stored %s', async (_, name, params, words) => {
    await launchApp();

    await openScreen(name, params);

    expect(await see(words)).toBeOnTheScreen();
  });
});

it.each([
  ['config', 'getConfig'],
  ['me', 'getMe'],
  ['stats', 'getStats'],
  ['wallet', 'getWallet'],
  ['wallet transactions', 'listTransactions'],
  ['trips .*', 'listTrips'],
  ['live-trips', 'getLiveTrips'],
  ['taxi-trip .*', 'getTaxiTrip'],
  ['directions .*', 'getDirections'],
  ['driver', 'getDriverState'],
  ['driver-earnings', 'getDriverEarnings'],
  ['ride .*', 'getRide'],
  ['offered-rides .*', 'listOfferedRides'],
  ['ride-bookings .*', 'listRideBookings'],
  ['booking .*', 'getBooking'],
  ['rating .*', 'getRating'],
  ['chat [^ ]*', 'getChat'],
  ['chat .* messages', 'listMessages'],
  ['inbox', 'listNotifications'],
] as const)('reads the cache under "%s" as today’s reply to %s', (key, name) => {
  const { queries } = parseAndUpgradeCache(driving.storage['query-cache']).clientState;

  const replies = queries
    .filter(({ queryKey }) => new RegExp(`^${key}$`).test(queryKey.join(' ')))
    .flatMap(({ state }) => (state.data as { pages?: object[] }).pages ?? state.data);

  expect(endpoints[name].reply.array().min(1).safeParse(replies).error).toBeUndefined();
});
