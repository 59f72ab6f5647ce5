import { beforeEach, describe, expect, it } from 'vitest';
import {
  aCompletedRide,
  aCompletedTrip,
  anApprovedUser,
  anAssignedTrip,
  aTripInProgress,
  aUser,
  aVerifier,
  clock,
  completeTrip,
  db,
  earnFlag,
  resetServer,
} from '../harness';

beforeEach(resetServer);

/** One driver, given these ratings at the same moment, each for a trip of its own. */
async function aDriverRated(allStars: number[]) {
  const [rider, driver] = [await aUser(), await anApprovedUser()];
  const ratings = [];
  for (const stars of allStars) {
    const { trip } = await anAssignedTrip({ rider, driver });
    await completeTrip(driver, trip);
    ratings.push({ tripRef: trip.id, stars });
  }
  await Promise.all(ratings.map((rating) => rider.rateTrip(rating)));
  const { flaggedAt } = await db.one<{ flaggedAt: Date | null }>(
    'SELECT flagged_at FROM users WHERE id = $1',
    [driver.id],
  );
  return { ...(await driver.getMe()), isFlagged: flaggedAt !== null };
}

describe('rating a trip', () => {
  it('rates the other side', async () => {
    const { rider, driver, trip } = await aCompletedTrip();

    expect(await rider.rateTrip({ tripRef: trip.id, stars: 4, comment: ' Smooth ' })).toMatchObject(
      { raterId: rider.id, rateeId: driver.id, stars: 4, comment: 'Smooth' },
    );
  });

  it('leaves the other side its own rating', async () => {
    const { host, passenger, booking } = await aCompletedRide();
    await passenger.rateTrip({ tripRef: booking.id, stars: 2 });

    expect(await host.getRating({ tripRef: booking.id })).toMatchObject({
      given: null,
      canRate: true,
      ratee: { id: passenger.id },
    });
  });

  it('is refused a second time', async () => {
    const { rider, trip } = await aCompletedTrip();
    await rider.rateTrip({ tripRef: trip.id, stars: 5 });

    await expect(rider.rateTrip({ tripRef: trip.id, stars: 1 })).rejects.toMatchObject({
      code: 'already_rated',
    });
  });

  it('counts once when sent ten times at once', async () => {
    const { rider, driver, trip } = await aCompletedTrip();

    await Promise.allSettled(
      Array.from({ length: 10 }, () => rider.rateTrip({ tripRef: trip.id, stars: 5 })),
    );

    expect(await driver.getMe()).toMatchObject({ ratingCount: 1 });
  });

  it('is refused before the trip is completed', async () => {
    const { rider, trip } = await aTripInProgress();

    await expect(rider.rateTrip({ tripRef: trip.id, stars: 5 })).rejects.toMatchObject({
      code: 'trip_not_completed',
    });
  });

  it('is refused for a cancelled trip', async () => {
    const { rider, trip } = await anAssignedTrip();
    await rider.cancelTaxiTrip({ id: trip.id });

    await expect(rider.rateTrip({ tripRef: trip.id, stars: 1 })).rejects.toMatchObject({
      code: 'trip_not_completed',
    });
  });

  it('is still open after exactly seven days', async () => {
    const { rider, trip } = await aCompletedTrip();
    await clock.advance({ days: 7 });

    expect(await rider.rateTrip({ tripRef: trip.id, stars: 3 })).toMatchObject({ stars: 3 });
  });

  it('is refused a second later', async () => {
    const { rider, trip } = await aCompletedTrip();
    await clock.advance({ days: 7, seconds: 1 });

    await expect(rider.rateTrip({ tripRef: trip.id, stars: 3 })).rejects.toMatchObject({
      code: 'rating_closed',
    });
  });

  it('is refused to someone who was not on the trip', async () => {
    const { trip } = await aCompletedTrip();
    const stranger = await aUser();

    await expect(stranger.rateTrip({ tripRef: trip.id, stars: 1 })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  it('is refused for a whole carpool ride', async () => {
    const { host, ride } = await aCompletedRide();

    await expect(host.rateTrip({ tripRef: ride.id, stars: 5 })).rejects.toMatchObject({
      code: 'rate_each_booking',
    });
  });

  it.each([0, 6, 4.5])('refuses %d stars', async (stars) => {
    const { rider, trip } = await aCompletedTrip();

    await expect(rider.rateTrip({ tripRef: trip.id, stars })).rejects.toMatchObject({
      code: 'invalid_stars',
    });
  });

  it('refuses a comment of 301 characters', async () => {
    const { rider, trip } = await aCompletedTrip();

    await expect(
      rider.rateTrip({ tripRef: trip.id, stars: 5, comment: 'a'.repeat(301) }),
    ).rejects.toMatchObject({ code: 'comment_too_long' });
  });
});

describe('a user’s average', () => {
  it('is exact when ratings arrive at once', async () => {
    expect(await aDriverRated([5, 4, 4, 5, 1, 3, 5])).toMatchObject({
      ratingCount: 7,
      ratingAvg: 27 / 7,
    });
  });

  it('flags 29 stars from 10 ratings', async () => {
    expect(await aDriverRated([...Array(9).fill(3), 2])).toMatchObject({ isFlagged: true });
  });

  it('does not flag 30 stars from 10 ratings', async () => {
    expect(await aDriverRated(Array(10).fill(3))).toMatchObject({ isFlagged: false });
  });

  it('flags nobody before the tenth rating', async () => {
    expect(await aDriverRated(Array(9).fill(1))).toMatchObject({ isFlagged: false });
  });
});

describe('a user with a low average whom staff have cleared', () => {
  async function countFlaggedAfter(stars: number) {
    const [rider, driver, verifier] = [await aUser(), await anApprovedUser(), await aVerifier()];
    await earnFlag(driver, rider);
    await verifier.clearUser({ id: driver.id, reason: 'All ten came from one rider' });
    const { trip } = await aCompletedTrip({ rider, driver });
    await rider.rateTrip({ tripRef: trip.id, stars });
    return (await verifier.getDeskCounts()).flagged;
  }

  it('stays cleared after a good rating', async () => {
    expect(await countFlaggedAfter(5)).toBe(0);
  });

  it('is flagged again by a poor one', async () => {
    expect(await countFlaggedAfter(2)).toBe(1);
  });
});
