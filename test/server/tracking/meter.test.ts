import { beforeEach, describe, expect, it } from 'vitest';
import { aTripInProgress, hebbal, koramangala, mysuru, resetServer } from '../harness';
import { pingsAlong } from './driving';

beforeEach(resetServer);

/** Five kilometres of a longer trip, which the phone has yet to report. */
async function aDrivenTrip() {
  const { driver, trip } = await aTripInProgress({ stops: [koramangala, hebbal] });
  const pings = await pingsAlong(trip, 101);

  async function meteredM(...batches: (typeof pings)[]) {
    for (const batch of batches) await driver.sendPings({ pings: batch });
    const ended = await driver.endTaxiTrip({ id: trip.id });
    await driver.emit('driver:online', { online: false });
    return ended.trackedDistanceM ?? NaN;
  }
  return { pings, meteredM };
}

describe('the tracked distance', () => {
  it('is the same when some pings come late and twice', async () => {
    const inOrder = await aDrivenTrip();
    const inOrderM = await inOrder.meteredM(inOrder.pings);
    const { pings, meteredM } = await aDrivenTrip();
    const late = pings.slice(10, 20);

    expect(await meteredM(pings.slice(0, 10), pings.slice(20), late, late)).toBe(inOrderM);
  });

  it('leaves out a first ping at (0, 0) and a second in another city', async () => {
    const { pings, meteredM } = await aDrivenTrip();
    const strays = [{ lat: 0, lon: 0 }, mysuru];

    const trackedM = await meteredM(pings.map((ping, idx) => ({ ...ping, ...strays[idx] })));

    expect(trackedM / 4900).toBeCloseTo(1, 1);
  });

  it('follows the road where the signal was lost round the bends', async () => {
    const { pings, meteredM } = await aDrivenTrip();

    const trackedM = await meteredM(pings.slice(0, 5), pings.slice(-5));

    expect(Math.abs(trackedM - 5000)).toBeLessThan(100);
  });

  it('follows the road from the pickup when the phone was silent at first', async () => {
    const { pings, meteredM } = await aDrivenTrip();

    const trackedM = await meteredM(pings.slice(40));

    expect(Math.abs(trackedM - 5000)).toBeLessThan(100);
  });

  it('goes straight across a gap where the map has no roads', async () => {
    const { pings, meteredM } = await aDrivenTrip();
    const atSea = pings.map((ping, idx) => ({ ...ping, lat: 14 + idx * 0.00045, lon: 70 }));

    const trackedM = await meteredM(atSea.slice(0, 5), atSea.slice(-5));

    expect(trackedM).toBeCloseTo(5000, -2);
  });
});
