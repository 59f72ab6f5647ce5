import { runUpFare } from '../../steps/money';
import { acceptTrip, bookTaxi, driveTrip, goOnline, startTrip } from '../../steps/taxi';
import {
  anApprovedUser,
  aUser,
  clock,
  launchApp,
  see,
  seeNo,
  serverUrl,
  tap,
  type,
} from '../harness';

/** The car has driven this share of its route, and then this many minutes have passed in silence. */
async function launchRiding({ share = 1, silentMinutes = 0 }) {
  const [rider, driver] = [await aUser(), await anApprovedUser()];
  await goOnline(driver);
  const trip = await bookTaxi(rider);
  await acceptTrip(driver, trip);
  await startTrip(driver, trip);
  await driveTrip(serverUrl(), driver, trip, { untilM: trip.distanceM * share });
  await clock.advance({ minutes: silentMinutes });
  await launchApp({ signedInAs: rider });
  return () => rider.getTaxiTrip({ id: trip.id });
}

it('says on the receipt that a trip ended early did not reach its drop-off', async () => {
  await launchRiding({ share: 0.4 });

  await tap('End trip');
  await tap('End and see the fare');

  expect(await see(/^The trip did not end at Indiranagar/)).toBeOnTheScreen();
});

it('does not say that the distance of a trip that ended at once comes from the quote', async () => {
  const rider = await aUser();
  const { tripRef } = await runUpFare(rider, await anApprovedUser());

  await launchApp({ signedInAs: rider, link: `humraah://trip/taxi/${tripRef}` });

  expect(await see(/estimated from how long the trip lasted/)).toBeOnTheScreen();
});

it('lets the rider say where they got out when the driver’s phone is silent', async () => {
  const readTrip = await launchRiding({ share: 0.1, silentMinutes: 30 });
  await tap('I’m fine');
  await tap('End trip');

  await tap('Somewhere else');
  await type(/^Search/, 'MG Road');
  await tap(/^MG Road/);
  await tap('End and see the fare');

  await see('Base fare');
  expect((await readTrip()).ending?.place?.label).toMatch(/^MG Road/);
});

describe('once the meter has stopped by itself', () => {
  it('“Still riding” starts it again', async () => {
    const readTrip = await launchRiding({ silentMinutes: 6 });

    await tap('Still riding');

    await seeNo('Still riding');
    expect(await readTrip()).toMatchObject({ status: 'in_progress', meterStop: null });
  });

  it('one tap ends the trip, and the receipt says when the meter stopped', async () => {
    await launchRiding({ silentMinutes: 6 });

    await tap('Yes, it’s over');

    expect(await see(/after the car had waited at the drop-off/)).toBeOnTheScreen();
  });
});
