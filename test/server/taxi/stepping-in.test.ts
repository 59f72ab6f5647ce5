import { cancelTripAsStaff } from '@humraah/backend/service/taxi/cancel-trip';
import { endTripAsStaff } from '@humraah/backend/service/taxi/end-trip';
import {
  cancelScheduledTrips,
  forgetDriver,
  hasActiveTaxiTrip,
} from '@humraah/backend/service/taxi/leave-taxis';
import { beforeEach, expect, it } from 'vitest';
import {
  anAssignedTrip,
  anOfferedTrip,
  aScheduledTrip,
  aTripInProgress,
  clock,
  db,
  resetServer,
  server,
} from '../harness';

beforeEach(resetServer);

const { ctx } = server;

it('charges no fee when staff cancel a trip', async () => {
  const { rider, trip } = await anAssignedTrip();
  await clock.advance({ minutes: 9 });

  await db.transaction((tx) => cancelTripAsStaff(ctx, tx, trip.id));

  expect(await rider.getTaxiTrip({ id: trip.id })).toMatchObject({
    cancellation: { by: 'staff' },
    payments: [],
  });
});

it('bills the road, and not the silent hours, when staff end a trip', async () => {
  const { rider, trip } = await aTripInProgress();
  await clock.advance({ hours: 3 });

  await endTripAsStaff(ctx, trip.id);

  expect(await rider.getTaxiTrip({ id: trip.id })).toMatchObject({
    finalFarePaise: trip.fareEstimatePaise,
  });
});

it('counts an assigned trip as active for both its people', async () => {
  const { rider, driver } = await anAssignedTrip();

  const answers = await Promise.all([rider, driver].map(({ id }) => hasActiveTaxiTrip(db, id)));

  expect(answers).toEqual([true, true]);
});

it('cancels a leaving rider’s scheduled trip, but not the one that they are on', async () => {
  const { rider, trip: later } = await aScheduledTrip();
  const { trip: now } = await aTripInProgress({ rider });

  await db.transaction((tx) => cancelScheduledTrips(ctx, tx, rider.id, 'staff'));

  const trips = await Promise.all([later, now].map(({ id }) => rider.getTaxiTrip({ id })));
  expect(trips.map(({ status }) => status)).toEqual(['cancelled', 'in_progress']);
});

it('keeps nothing of a forgotten driver', async () => {
  const { driver } = await anOfferedTrip();

  await db.transaction((tx) => forgetDriver(ctx, tx, driver.id));

  expect(await driver.getDriverState()).toMatchObject({
    online: false,
    vehicleId: null,
    offer: null,
    tripId: null,
  });
});
