import { beforeEach, describe, expect, it } from 'vitest';
import { aCompletedTrip, anAssignedTrip, anOfferedRide, aUser, db, resetServer } from '../harness';

beforeEach(resetServer);

function aProblemOn(trip: { id: string }) {
  return { tripRef: trip.id, topic: 'lost_item', text: 'A blue umbrella' } as const;
}

describe('a report', () => {
  it('is shown on its trip, open', async () => {
    const { rider, trip } = await anAssignedTrip();
    await rider.reportProblem(aProblemOn(trip));

    expect((await rider.listReports({ tripRef: trip.id })).items).toMatchObject([
      { text: 'A blue umbrella', status: 'open' },
    ]);
  });

  it('is hidden from the other side', async () => {
    const { rider, driver, trip } = await anAssignedTrip();
    await rider.reportProblem(aProblemOn(trip));

    expect((await driver.listReports({ tripRef: trip.id })).items).toEqual([]);
  });

  it('is kept once when sent twice with one key', async () => {
    const { rider, trip } = await anAssignedTrip();
    await rider.reportProblem(aProblemOn(trip), { idempotencyKey: 'umbrella' });
    await rider.reportProblem(aProblemOn(trip), { idempotencyKey: 'umbrella' });

    expect((await rider.listReports({ tripRef: trip.id })).items).toHaveLength(1);
  });

  it('can be about a host’s whole ride', async () => {
    const { host, ride } = await anOfferedRide();

    expect(await host.reportProblem(aProblemOn(ride))).toMatchObject({ tripRef: ride.id });
  });

  it('is refused for someone else’s trip', async () => {
    const { trip } = await anAssignedTrip();
    const stranger = await aUser();

    await expect(stranger.reportProblem(aProblemOn(trip))).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

describe('erasing a user’s words', () => {
  async function anErasedRider() {
    const { rider, driver, trip } = await aCompletedTrip({ pickupNote: 'Under the umbrella' });
    await rider.emit('chat:send', { tripRef: trip.id, text: 'I left my umbrella' });
    await driver.emit('chat:send', { tripRef: trip.id, text: 'I have your umbrella' });
    await rider.rateTrip({ tripRef: trip.id, stars: 4, comment: 'Kept my umbrella' });
    await rider.reportProblem(aProblemOn(trip));
    const { url } = await rider.createShareLink({ tripRef: trip.id });
    await rider.deleteMe();
    return { driver, url };
  }

  it('leaves none of them in any table', async () => {
    await anErasedRider();

    const tables = ['messages', 'ratings', 'reports', 'taxi_trips'];
    const rows = await Promise.all(tables.map((table) => db.rows(`SELECT * FROM ${table}`)));

    expect(JSON.stringify(rows)).not.toContain('umbrella');
  });

  it('kills their share links', async () => {
    const { url } = await anErasedRider();

    expect((await fetch(url)).status).toBe(404);
  });

  it('keeps the stars that they gave', async () => {
    const { driver } = await anErasedRider();

    expect(await driver.getMe()).toMatchObject({ ratingAvg: 4 });
  });
});
