import type { Server } from '@humraah/backend/create-server';
import type { LatLon, Place } from '@humraah/contract';
import pLimit from 'p-limit';
import type { DevClock } from '../dev-clock';
import { jumpAhead } from '../jump-ahead';
import { findNextPauseMs } from '../next-pause';
import type { Cast } from '../samples/cast';
import { renewDemand } from '../samples/demand';
import { topUpRides } from '../samples/rides';
import { answerClaims, claimUnpaidUpi, confirmDues } from './claims';
import { acceptOffers, driveTaxis, regainSignal } from './drivers';
import { answerSearches, bringFleetOnline, parkFleetAround } from './fleet';
import { acceptRequests, driveRides } from './hosts';
import { answerChat, rateTrips, takeCash } from './manners';
import { askForSeats } from './passengers';
import { giveUpSearches, bookTaxisNearRealDrivers, sendPinsInChat } from './riders';
import { answerStopRequests } from './stop-requests';
import { beginTurn, logFailure } from './turn';
import { createWorld, type World } from './world';

const BEHAVIOURS = [
  answerSearches,
  acceptOffers,
  answerStopRequests,
  driveTaxis,
  regainSignal,
  giveUpSearches,
  bookTaxisNearRealDrivers,
  sendPinsInChat,
  acceptRequests,
  driveRides,
  askForSeats,
  answerChat,
  takeCash,
  claimUnpaidUpi,
  confirmDues,
  answerClaims,
  rateTrips,
];

const BUSY_PAUSE_MS = 1000;
const IDLE_PAUSE_MS = 2500;
const TOP_UP_EVERY_MS = 3_600_000;
/**
 * This is several times as many turns as a trip needs. The limit keeps a long skip quick when a
 * simulated person is stuck.
 */
const MAX_TURNS_PER_SKIP = 200;

export interface Simulation extends Pick<World, 'taxiRiders' | 'taxiDrivers'> {
  /** Until this is called, the simulated people act only during a skip. */
  start(): void;
  /** Puts simulated drivers near the first of these stops. */
  expectBooking(stops: Place[]): Promise<void>;
  /** Puts idle simulated drivers on the roads around this position, for Home's map. */
  parkDriversAround(position: LatLon): Promise<void>;
  /** Moves the clock on, stopping wherever someone has something to do, such as ending a trip. */
  liveThrough(seconds: number): Promise<void>;
  stop(): Promise<void>;
}

export function createSimulation(
  { ctx, sweeper, clock, url }: Server & { clock: DevClock; url: string },
  cast: Cast,
): Simulation {
  const world = createWorld(ctx, url, cast);
  const withFileLock = pLimit(1);
  const nowMs = (): number => clock.now().getTime();
  let toppedUpAtMs = nowMs();
  let timer: NodeJS.Timeout | undefined;

  /**
   * Lets every simulated person act once, and returns the time at which the next turn is needed.
   */
  async function takeTurn(): Promise<number> {
    const turn = beginTurn(ctx);
    await turn.forEach(BEHAVIOURS, (habit) => habit(world, turn));
    turn.comeBackAt(await findNextPauseMs(ctx));
    return turn.nextAtMs;
  }

  async function refreshHourly(): Promise<void> {
    if (nowMs() < toppedUpAtMs + TOP_UP_EVERY_MS) return;
    toppedUpAtMs = nowMs();
    // The simulated people sign in again, because a long skip can outlast their sessions.
    world.disconnectPhones();
    await Promise.all([topUpRides(ctx, cast), renewDemand(ctx)]).catch((error: unknown) =>
      ctx.log.error({ err: error }, 'the samples were not topped up'),
    );
  }

  async function tick(): Promise<void> {
    await refreshHourly();
    const isIdle = (await takeTurn()) === Infinity;
    timer = setTimeout(() => withFileLock(tick), isIdle ? IDLE_PAUSE_MS : BUSY_PAUSE_MS);
  }

  async function liveThrough(seconds: number): Promise<void> {
    let leftS = seconds;
    let nextAtMs = await takeTurn();
    for (let turns = 1; leftS > 0; turns++) {
      const untilNextS = Math.max(0, Math.ceil((nextAtMs - nowMs()) / 1000));
      const isLastTurn = turns >= MAX_TURNS_PER_SKIP;
      const stepS = isLastTurn ? leftS : Math.min(leftS, untilNextS);
      if (isLastTurn) await jumpAhead(ctx, { clock, sweeper }, stepS);
      else clock.skip(stepS);
      leftS -= stepS;
      await sweeper.sweepNow();
      nextAtMs = await takeTurn();
    }
    await refreshHourly();
  }

  return {
    taxiDrivers: world.taxiDrivers,
    taxiRiders: world.taxiRiders,
    start: () => void withFileLock(tick),
    expectBooking: (stops) =>
      bringFleetOnline(world, stops).catch((error) => logFailure(ctx, error)),
    parkDriversAround: (position) =>
      parkFleetAround(world, position).catch((error) => logFailure(ctx, error)),
    liveThrough: (seconds) => withFileLock(liveThrough, seconds),
    stop: () =>
      withFileLock(() => {
        clearTimeout(timer);
        withFileLock.clearQueue();
        world.disconnectPhones();
      }),
  };
}
