import {
  decodePolyline,
  measureLine,
  pointAlong,
  sliceLine,
  type LatLon,
  type TaxiTrip,
} from '@humraah/contract';
import type { Person } from '@humraah/dev-server/client/person';
import { aTripInProgress, clock } from '../harness';
import { aPing } from '../tracking/driving';

/** A car whose phone takes a fix every five seconds. Each move takes the clock on with it. */
export function aCar(
  driver: Person,
  trip: Pick<TaxiTrip, 'id' | 'polyline' | 'distanceM' | 'durationS'>,
  from: LatLon = decodePolyline(trip.polyline)[0],
) {
  const route = measureLine(decodePolyline(trip.polyline));
  const queue: ReturnType<typeof aPing>[] = [];
  let position = from;
  let alongM = 0;

  async function follow(points: readonly LatLon[], seconds: number) {
    const line = measureLine([position, ...points]);
    const end = pointAlong(line, Infinity);
    const count = Math.ceil(seconds / 5);
    for (let idx = 1; idx <= count && car.isAppOpen; idx++) {
      const share = idx / count;
      queue.push(aPing(trip, pointAlong(line, end.alongM * share), -seconds * share));
    }
    position = end;
    // The server hears of a long move in pieces, so that it never looks like a silence.
    for (let leftS = seconds; leftS > 0; leftS -= 240) {
      await clock.advance({ seconds: Math.min(leftS, 240) });
      if (car.hasSignal) await car.sendQueue();
    }
  }

  const car = {
    hasSignal: true,
    isAppOpen: true,
    stand: (seconds: number) => follow([], seconds),
    driveTo: (place: LatLon, seconds: number) => follow([place], seconds),
    /** At the quoted pace, to the drop-off unless told. */
    async driveRoute(untilM = trip.distanceM) {
      const drivingS = trip.durationS - (trip.wait?.durationS ?? 0);
      const seconds = Math.round((drivingS * (untilM - alongM)) / trip.distanceM);
      await follow(sliceLine(route, alongM, untilM), seconds);
      alongM = untilM;
    },
    async sendQueue() {
      const dueCount = queue.filter(({ at }) => new Date(at) <= clock.now()).length;
      const due = queue.splice(0, dueCount);
      while (due.length > 0) await driver.sendPings({ pings: due.splice(0, 100) });
      await clock.advance({ seconds: 0 });
    },
  };
  return car;
}

/** A trip that has just started, with its car at the pickup. */
export async function aTripWithCar(overrides?: Parameters<typeof aTripInProgress>[0]) {
  const { rider, driver, trip } = await aTripInProgress(overrides);
  const { id } = trip;
  return {
    rider,
    driver,
    trip,
    id,
    car: aCar(driver, trip),
    read: () => rider.getTaxiTrip({ id }),
  };
}

/** How many rupees a completed trip's fare is from its estimate, either way. */
export function rupeesFromEstimate({ finalFarePaise, fareEstimatePaise }: TaxiTrip) {
  return Math.abs((finalFarePaise ?? Infinity) - fareEstimatePaise) / 100;
}
