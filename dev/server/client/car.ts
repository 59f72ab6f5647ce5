import {
  areSameStops,
  decodePolyline,
  distanceM,
  headingDeg,
  MAX_PINGS_PER_BATCH,
  measureLine,
  pointAlong,
  type Api,
  type LatLon,
  type Ping,
  type Place,
  type RouteLine,
  type Wait,
} from '@humraah/contract';

export const FIX_EVERY_MS = 5000;
export const FIX_ACCURACY_M = 5;
const AT_THE_STOP_M = 30;
/** The car waits long enough for its pings to show that someone could get in. */
const WAIT_AT_STOP_MS = 30_000;

export interface Pose extends LatLon {
  heading: number | null;
}

/**
 * The route to the next stop. It is driven at an even speed, in the time that the directions give
 * for it.
 */
interface Leg {
  stopIdx: number;
  line: RouteLine;
  startMs: number;
  endMs: number;
}

interface Plan {
  stops: Place[];
  wait?: Wait | null;
}

export interface Car {
  /** Tells the car its trip's stops and booked wait. It asks the way again if the stops have changed. */
  follow(plan: Plan): void;
  /** Moves the car on to this moment of the server's clock, however far ahead that is. */
  driveUntil(nowMs: number): Promise<Pose>;
  /**
   * Fetches the directions again for a car that is standing still. They lead past a stop once the
   * car has pinged from there.
   */
  lookAhead(): Promise<void>;
  /**
   * Returns when the car will reach the stop that it is heading for, or null while it stands still.
   */
  arrivesAtMs(): number | null;
}

type Server = Pick<Api, 'getDirections' | 'sendPings'>;

function poseOnLeg({ line, startMs, endMs }: Leg, atMs: number): Pose {
  const lengthM = pointAlong(line, Infinity).alongM;
  const here = pointAlong(line, (lengthM * (atMs - startMs)) / (endMs - startMs));
  const behind = pointAlong(line, here.alongM - 10);
  return { lat: here.lat, lon: here.lon, heading: headingDeg(behind, here) };
}

/**
 * Starts a simulated car that follows a trip's directions from stop to stop, halts at each one, and
 * waits where the directions end.
 */
export function startCar(server: Server, tripId: string, from: LatLon, startMs: number): Car {
  let pose: Pose = { lat: from.lat, lon: from.lon, heading: null };
  let leg: Leg | null = null;
  let plan: Plan | undefined;
  let drivenUntilMs = startMs;
  let waitsUntilMs = startMs;

  async function planLeg(atMs: number): Promise<void> {
    const way = await server.getDirections({ tripId, lat: pose.lat, lon: pose.lon });
    if (distanceM(pose, way.stop) < AT_THE_STOP_M) return;
    const line = measureLine([...decodePolyline(way.polyline), way.stop]);
    const leavesAtMs = Math.max(atMs, waitsUntilMs);
    const endMs = leavesAtMs + Math.max(way.durationS, 1) * 1000;
    leg = { stopIdx: way.stopIdx, line, startMs: leavesAtMs, endMs };
  }

  function moveOn(atMs: number): 'waiting' | 'driving' | 'arrived' {
    drivenUntilMs = atMs;
    if (!leg || atMs < leg.startMs) return 'waiting';
    pose = poseOnLeg(leg, atMs);
    if (atMs < leg.endMs) return 'driving';
    const bookedWaitS = plan?.wait?.stopIdx === leg.stopIdx ? plan.wait.durationS : 0;
    leg = null;
    waitsUntilMs = atMs + Math.max(WAIT_AT_STOP_MS, bookedWaitS * 1000);
    return 'arrived';
  }

  // Sends the pings for skipped time straight to the server. The phone's clock did not skip, so the
  // phone could not date them correctly.
  async function pingSkippedMinutes(nowMs: number): Promise<void> {
    const pings: Ping[] = [];
    while (nowMs - drivenUntilMs >= 2 * FIX_EVERY_MS) {
      const progress = moveOn(drivenUntilMs + FIX_EVERY_MS);
      const at = new Date(drivenUntilMs).toISOString();
      pings.push({ ...pose, tripId, at, accuracyM: FIX_ACCURACY_M });
      // The server gives directions past a stop only once it has seen the car there.
      if (progress === 'arrived' || pings.length === MAX_PINGS_PER_BATCH) {
        await server.sendPings({ pings: pings.splice(0) });
      }
      if (progress === 'arrived') await planLeg(drivenUntilMs);
    }
    if (pings.length > 0) await server.sendPings({ pings });
  }

  async function lookAhead(): Promise<void> {
    if (!leg) await planLeg(drivenUntilMs);
  }

  async function catchUp(nowMs: number): Promise<void> {
    await lookAhead();
    await pingSkippedMinutes(nowMs);
  }

  return {
    follow(latest) {
      if (plan && !areSameStops(plan.stops, latest.stops)) leg = null;
      plan = latest;
    },
    lookAhead,
    arrivesAtMs: () => leg?.endMs ?? null,
    async driveUntil(nowMs) {
      // If the server cannot be reached, the car drives on along the leg that it already has.
      await catchUp(nowMs).catch(() => undefined);
      moveOn(nowMs);
      return pose;
    },
  };
}
