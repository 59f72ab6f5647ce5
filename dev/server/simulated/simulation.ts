import type { Server } from '@humraah/backend/create-server';
import type { Place } from '@humraah/contract';
import pLimit from 'p-limit';
import type { DevClock } from '../dev-clock';
import type { Cast } from '../samples/cast';
import { topUpRides } from '../samples/rides';
import { answerClaims, claimUnpaidUpi } from './claims';
import { acceptOffers, driveTaxis, regainSignal } from './drivers';
import { answerSearches, gatherFleet } from './fleet';
import { acceptRequests, driveRides } from './hosts';
import { answerChat, rateTrips, takeCash } from './manners';
import { askForSeats } from './passengers';
import { giveUpSearches, hailPeople, tellPins } from './riders';
import { beginTurn, noteFailure } from './turn';
import { createWorld, type World } from './world';

const HABITS = [
  answerSearches,
  acceptOffers,
  driveTaxis,
  regainSignal,
  giveUpSearches,
  hailPeople,
  tellPins,
  acceptRequests,
  driveRides,
  askForSeats,
  answerChat,
  takeCash,
  claimUnpaidUpi,
  answerClaims,
  rateTrips,
];

const BUSY_PAUSE_MS = 1000;
const IDLE_PAUSE_MS = 2500;
const TOP_UP_EVERY_MS = 3_600_000;
/** Several times what a trip needs. It keeps a long skip quick when someone is stuck. */
const MAX_TURNS_PER_SKIP = 100;

export interface Simulation extends Pick<World, 'taxiDrivers'> {
  /** Until this is called, the simulated people act only during a skip. */
  start(): void;
  /** Puts simulated drivers near the first of these stops. */
  expectBooking(stops: Place[]): Promise<void>;
  /** Moves the clock on, stopping wherever someone has something to do, such as ending a trip. */
  liveThrough(seconds: number): Promise<void>;
  stop(): Promise<void>;
}

export function createSimulation(
  { ctx, sweeper, clock, url }: Server & { clock: DevClock; url: string },
  cast: Cast,
): Simulation {
  const world = createWorld(ctx, url, cast);
  const inTurn = pLimit(1);
  const nowMs = (): number => clock.now().getTime();
  let toppedUpAtMs = nowMs();
  let timer: NodeJS.Timeout | undefined;

  /** Gives the moment that the next turn is wanted. */
  async function takeTurn(): Promise<number> {
    const turn = beginTurn(ctx);
    await turn.forEach(HABITS, (habit) => habit(world, turn));
    return turn.nextAtMs;
  }

  async function keepFresh(): Promise<void> {
    if (nowMs() < toppedUpAtMs + TOP_UP_EVERY_MS) return;
    toppedUpAtMs = nowMs();
    // A long enough skip outlasts their sessions.
    world.putPhonesAway();
    await topUpRides(ctx, cast).catch((error: unknown) =>
      ctx.log.error({ err: error }, 'the sample rides were not topped up'),
    );
  }

  async function tick(): Promise<void> {
    await keepFresh();
    const isIdle = (await takeTurn()) === Infinity;
    timer = setTimeout(() => inTurn(tick), isIdle ? IDLE_PAUSE_MS : BUSY_PAUSE_MS);
  }

  async function liveThrough(seconds: number): Promise<void> {
    let leftS = seconds;
    let nextAtMs = await takeTurn();
    for (let turns = 1; leftS > 0; turns++) {
      const untilNextS = Math.max(0, Math.ceil((nextAtMs - nowMs()) / 1000));
      const stepS = turns < MAX_TURNS_PER_SKIP ? Math.min(leftS, untilNextS) : leftS;
      clock.skip(stepS);
      leftS -= stepS;
      await sweeper.sweepNow();
      nextAtMs = await takeTurn();
    }
    await keepFresh();
  }

  return {
    taxiDrivers: world.taxiDrivers,
    start: () => void inTurn(tick),
    expectBooking: (stops) => gatherFleet(world, stops).catch((error) => noteFailure(ctx, error)),
    liveThrough: (seconds) => inTurn(liveThrough, seconds),
    stop: () =>
      inTurn(() => {
        clearTimeout(timer);
        inTurn.clearQueue();
        world.putPhonesAway();
      }),
  };
}
