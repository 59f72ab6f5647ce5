import { decodePolyline, roundPosition, type LatLon } from '@humraah/contract';

import { acceptTrip, bookTaxi, goOnline, startTrip } from '../../steps/taxi';
import { aRiderBooks, launchAsDriver, launchOnTheWay } from '../driver/driving';
import {
  anApprovedUser,
  aUser,
  clock,
  eventually,
  koramangala,
  launchApp,
  mgRoad,
  northOf,
  openScreen,
  phone,
  relaunchApp,
  screen,
  see,
  seeNo,
  tap,
} from '../harness';

const readRealTime = Date.now;
let phoneClockShiftMs = 0;

beforeEach(() => {
  phoneClockShiftMs = 0;
  Date.now = () => readRealTime() + phoneClockShiftMs;
});
afterEach(() => {
  Date.now = readRealTime;
});

type Trip = Awaited<ReturnType<typeof launchOnTheWay>>;

function untilRiderSees({ rider, trip }: Trip, position: LatLon) {
  return eventually(async () =>
    expect((await rider.getTracking({ tripId: trip.id })).location).toMatchObject(
      roundPosition(position),
    ),
  );
}

/** Each corner is 60 m from the last, so a ping that is lost or repeated shows on the meter. */
function zigzagCorner(idx: number) {
  const { lat, lon } = northOf(koramangala, 2000 + 36 * idx);
  return { lat, lon: lon + (idx % 2) * 0.00044295 };
}

/** Five seconds a corner, by the phone's clock. */
async function driveZigzag(fromIdx: number, toIdx: number) {
  for (let idx = fromIdx; idx <= toIdx; idx++) {
    phoneClockShiftMs += 5000;
    await phone.moveTo(zigzagCorner(idx));
  }
}

async function aTripWithNoSignal() {
  const trip = await launchOnTheWay();
  await untilTrackedOn(trip);
  await startTrip(trip.driver, trip.trip);
  await phone.sendAppToBackground();
  await phone.goOffline();
  return trip;
}

function untilTrackedOn({ trip }: Trip) {
  return eventually(() => {
    expect(phone.storage.get('tracking.duty')).toContain(trip.id);
    expect(phone.isTrackingInBackground).toBe(true);
  });
}

async function meteredCorners({ driver, trip }: Trip) {
  return ((await driver.endTaxiTrip({ id: trip.id })).trackedDistanceM ?? 0) / 60;
}

describe('no ping is lost or counted twice', () => {
  it('over ten minutes with no signal, though the first reply after them is lost', async () => {
    const trip = await aTripWithNoSignal();
    await driveZigzag(0, 119);
    await clock.advance({ minutes: 10, seconds: 20 });

    phone.loseNextReply('POST /pings');
    await phone.goOnline();
    await driveZigzag(120, 121);

    await untilRiderSees(trip, zigzagCorner(121));
    expect(await meteredCorners(trip)).toBeCloseTo(121, 1);
  });

  it('when the app is killed with pings unsent', async () => {
    const trip = await aTripWithNoSignal();
    await driveZigzag(0, 10);
    await clock.advance({ seconds: 55 });

    await relaunchApp();
    await phone.goOnline();

    await untilRiderSees(trip, zigzagCorner(10));
    expect(await meteredCorners(trip)).toBeCloseTo(10, 1);
  });

  it('when a locked phone starts the app and will not give up the token', async () => {
    const trip = await aTripWithNoSignal();
    phone.isKeychainLocked = true;
    await launchApp({ headless: true });
    await phone.goOnline();
    await driveZigzag(0, 9);
    await clock.advance({ seconds: 55 });

    phone.isKeychainLocked = false;
    await driveZigzag(10, 10);

    expect(await meteredCorners(trip)).toBeCloseTo(10, 1);
  });
});

describe('tracking', () => {
  it('dates pings by the server after the phone’s clock is set ten minutes back', async () => {
    const trip = await launchOnTheWay();
    await untilTrackedOn(trip);

    phoneClockShiftMs -= 600_000;
    await phone.moveTo(zigzagCorner(1));

    await eventually(async () => {
      await phone.moveTo(zigzagCorner(2));
      const { location } = await trip.rider.getTracking({ tripId: trip.trip.id });
      expect(location).toMatchObject(roundPosition(zigzagCorner(2)));
    });
  });

  it('carries on while the app is open though the background task gives nothing', async () => {
    const trip = await launchOnTheWay();
    await untilTrackedOn(trip);
    phone.isTrackingInBackground = false;

    await phone.moveTo(zigzagCorner(1));

    await untilRiderSees(trip, zigzagCorner(1));
  });

  it('restarts and warns the driver after a silent minute', async () => {
    await untilTrackedOn(await launchOnTheWay());
    await phone.sendAppToBackground();
    phone.isTrackingInBackground = false;

    phoneClockShiftMs += 61_000;
    await phone.bringAppToFront();

    await see('Tracking stopped, so we restarted it');
    expect(phone.isTrackingInBackground).toBe(true);
  });

  it('takes one more fix at End when the phone has been silent', async () => {
    const trip = await launchOnTheWay();
    await untilTrackedOn(trip);
    await startTrip(trip.driver, trip.trip);
    await tap('End trip');
    await driveZigzag(0, 0);
    await untilRiderSees(trip, zigzagCorner(0));
    await clock.advance({ seconds: 30 });
    phone.position = zigzagCorner(1);
    phoneClockShiftMs += 11_000;

    await tap('End and show fare');

    await see('Trip complete');
    expect(await meteredCorners(trip)).toBeCloseTo(1, 1);
  });

  it('turns an offer into a notification when the app has no screen', async () => {
    await launchAsDriver();
    await eventually(() => expect(phone.isTrackingInBackground).toBe(true));
    await launchApp({ headless: true });
    await aRiderBooks();

    await phone.moveTo(zigzagCorner(1));

    expect(phone.shownNotifications).toMatchObject([{ channel: 'offers' }]);
  });

  it('stops with no screen open once the driver is no longer on duty', async () => {
    const driver = await launchAsDriver();
    await eventually(() => expect(phone.isTrackingInBackground).toBe(true));
    await launchApp({ headless: true });
    await driver.emit('driver:online', { online: false });

    await phone.moveTo(zigzagCorner(1));

    expect(phone.isTrackingInBackground).toBe(false);
  });
});

describe('going online', () => {
  async function tapGoOnline() {
    await launchAsDriver({ online: false });
    await openScreen('DriverConsole');
    await tap('Go online');
  }

  it('explains background location before the phone asks for it', async () => {
    phone.permissions.backgroundLocation = 'undetermined';

    await tapGoOnline();

    await see('Share your location while you drive');
    expect(phone.permissions.backgroundLocation).toBe('undetermined');
  });

  it('keeps a reminder up until background location is allowed', async () => {
    phone.permissions.backgroundLocation = 'undetermined';
    await tapGoOnline();
    await tap('Not now');
    await see('Background location is off');

    await tap('Allow all the time');

    await seeNo('Background location is off');
  });

  it('works straight after a visit to Settings, during which the socket dropped', async () => {
    phone.permissions.backgroundLocation = 'undetermined';
    await tapGoOnline();
    await see('Share your location while you drive');
    await phone.goOffline();

    await tap('Continue');
    await phone.goOnline();

    expect(await see('You’re online')).toBeOnTheScreen();
  });

  it('leads to Settings when location is only approximate', async () => {
    phone.isLocationPrecise = false;
    await tapGoOnline();

    await tap('Open Settings');

    expect(phone.openedLinks).toEqual(['app-settings:']);
  });
});

describe('guidance', () => {
  it('moves on to the next step once a turn is taken', async () => {
    const { driver, trip } = await launchOnTheWay();
    const { steps, polyline } = await driver.getDirections({ tripId: trip.id, ...mgRoad });
    const [, first, second] = steps;
    await phone.moveTo(mgRoad);
    await see(first.instruction.slice(0, -1));

    await phone.moveTo(decodePolyline(polyline)[first.startIdx + 1]);

    await see(second.instruction.slice(0, -1));
  });
});

describe('a rider’s map', () => {
  async function launchAsRider() {
    const [rider, driver] = await Promise.all([aUser(), anApprovedUser()]);
    await goOnline(driver);
    const trip = await bookTaxi(rider);
    await acceptTrip(driver, trip);
    await launchApp({ signedInAs: rider });
    await see(/^Arriving in \d+ min$/);
    const pingFrom = ({ lat, lon }: LatLon) =>
      driver.emit('ping', { tripId: trip.id, lat, lon, at: clock.now().toISOString() });
    return { pingFrom };
  }

  it('moves the car without drawing the map again', async () => {
    const { pingFrom } = await launchAsRider();
    const readMap = () => screen.getByTestId('map').props;
    async function moveCar(metres: number) {
      const { lat, lon } = northOf(koramangala, metres);
      await pingFrom({ lat, lon });
      await eventually(() => expect(readMap().car.current()).toMatchObject({ lat, lon }));
    }
    await moveCar(1990);
    await eventually(() => expect(readMap().fitTo).not.toBe(readMap().route));
    const { car, fitTo } = readMap();

    await moveCar(1980);

    expect(readMap().car).toBe(car);
    expect(readMap().fitTo).toBe(fitTo);
  });

  it('says when the car was last seen, from a minute of silence until its next ping', async () => {
    const { pingFrom } = await launchAsRider();
    await clock.advance({ seconds: 70 });
    await see(/^Last seen [78]\ds ago$/);

    await pingFrom(northOf(koramangala, 1500));

    await seeNo(/^Last seen/);
  });
});
