import pLimit, { type LimitFunction } from 'p-limit';
import type { Context } from '../../context';
import type { RoadMap } from '../../map/road-map';
import { ROUTER_THREADS } from '../../map/router-threads';
import { Refusal } from '../../refusal/refusal';

/** The app asks for one route at a time, or a few when the stops are changed quickly. */
const MAX_IN_HAND_PER_USER = 10;
/** This many city routes take a few seconds, so a longer queue would only make phones time out. */
const MAX_WAITING_PLANS = 200;
/** A queue of this many clears too soon for anyone to notice. */
const SHORT_QUEUE = 2;
/** A map asks for about six street tiles at once. */
const MAX_WAITING_DRAWINGS = 100;

export interface RoutingCaller {
  userId: string;
  hasHungUp(): boolean;
}

/**
 * Shares the router among callers. Each function returns a context whose routing waits its turn.
 * The server's own routing, for dispatch and ETAs, goes straight to the router.
 */
export interface RoutingQueue {
  /** A user's routes are found one at a time. */
  forLiveTrip(ctx: Context, caller: RoutingCaller): Context;
  /** Quotes and carpool plans also wait in a queue of their own, which live trips go ahead of. */
  forPlanning(ctx: Context, caller: RoutingCaller): Context;
  /** Streets are read one tile at a time, and are refused while a quote or a plan is waiting. */
  forDrawing(ctx: Context): Context;
}

type Routing<Result> = () => Promise<Result>;

export function createRoutingQueue(): RoutingQueue {
  const planning = pLimit(ROUTER_THREADS - 1);
  const drawing = pLimit(1);
  const shares = new Map<string, { inTurn: LimitFunction; inHand: number }>();

  async function inShare<Result>(caller: RoutingCaller, work: Routing<Result>): Promise<Result> {
    const share = shares.get(caller.userId) ?? { inTurn: pLimit(1), inHand: 0 };
    if (share.inHand >= MAX_IN_HAND_PER_USER) throw new Refusal('too_many_routes');
    shares.set(caller.userId, share);
    share.inHand++;
    try {
      return await share.inTurn(() => unlessHungUp(caller, work));
    } finally {
      if (--share.inHand === 0) shares.delete(caller.userId);
    }
  }

  function plan<Result>(caller: RoutingCaller, work: Routing<Result>): Promise<Result> {
    return inShare(caller, () => {
      if (planning.pendingCount >= MAX_WAITING_PLANS) throw new Refusal('server_busy');
      return planning(() => unlessHungUp(caller, work));
    });
  }

  function hasBacklog({ userId }: RoutingCaller): boolean {
    return Math.max(planning.pendingCount, shares.get(userId)?.inHand ?? 0) > SHORT_QUEUE;
  }

  function draw<Result>(work: Routing<Result>): Promise<Result> {
    if (drawing.pendingCount >= MAX_WAITING_DRAWINGS) throw new Refusal('server_busy');
    return drawing(() => {
      if (planning.pendingCount > 0) throw new Refusal('server_busy');
      return planning(work);
    });
  }

  return {
    forLiveTrip: (ctx, caller) =>
      withRoads(ctx, { route: (...args) => inShare(caller, () => ctx.roads.route(...args)) }),
    forPlanning: (ctx, caller) =>
      withRoads(ctx, {
        route: (...args) => plan(caller, () => ctx.roads.route(...args)),
        locateStops: (stops) => plan(caller, () => ctx.roads.locateStops(stops)),
        findRoadside: (point) => plan(caller, () => ctx.roads.findRoadside(point)),
        // A quote can do without its drivers' roads, so it goes without them in a backlog.
        measureApproaches: async (cars, ...args) =>
          hasBacklog(caller)
            ? cars.map(() => null)
            : planning(() => ctx.roads.measureApproaches(cars, ...args)),
      }),
    forDrawing: (ctx) =>
      withRoads(ctx, { readStreets: (tile) => draw(() => ctx.roads.readStreets(tile)) }),
  };
}

/** Nobody is left to read this refusal. It only ends the call. */
function unlessHungUp<Result>(caller: RoutingCaller, work: Routing<Result>): Promise<Result> {
  if (caller.hasHungUp()) throw new Refusal('too_many_routes');
  return work();
}

function withRoads(ctx: Context, queued: Partial<RoadMap>): Context {
  return { ...ctx, roads: { ...ctx.roads, ...queued } };
}
