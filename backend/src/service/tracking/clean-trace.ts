import { distanceM } from '@humraah/contract';
import type { Fix, TimedPoint } from '../../dao/ping-dao';
import { reachM } from './plausible';

const WORST_ACCURACY_M = 50;
const LONGEST_STEP_MS = 60_000;
/** The errors of two good fixes may add up to this distance. */
const NOISE_M = 40;
/** No driver brakes or corners this hard with a passenger on board. */
const TOP_ACCELERATION_M_PER_S2 = 5;
/** It takes more pings than this on the far side of a jump to believe that the car was there. */
const JUMP_COST_PINGS = 8;
const RUNS_LOOKED_BACK = 30;

export type MeterPing = Omit<Fix, 'heading'>;

/** A run is a series of pings with no gap and no jump between them. */
interface Run {
  pings: TimedPoint[];
  first: TimedPoint;
  last: TimedPoint;
}

/**
 * A candidate path is a chain of runs that ends with `run`. Its score is the number of its pings,
 * less a cost for each jump.
 */
interface CandidatePath {
  run: Run;
  score: number;
  before?: CandidatePath;
}

export function isGap(from: { atMs: number }, to: { atMs: number }): boolean {
  return to.atMs - from.atMs > LONGEST_STEP_MS;
}

export function isJump(from: TimedPoint, to: TimedPoint): boolean {
  return distanceM(from, to) > reachM(from, to) + NOISE_M;
}

/** Returns the pings that can be trusted, in time order and without duplicates. */
export function cleanTrace(pings: MeterPing[]): TimedPoint[] {
  const good = pings
    .filter(({ accuracyM, mocked }) => accuracyM <= WORST_ACCURACY_M && !mocked)
    .sort((a, b) => a.atMs - b.atMs)
    .filter((ping, idx, sorted) => ping.atMs !== sorted[idx - 1]?.atMs);
  return chooseRuns(splitIntoRuns(dropSpikes(good))).flatMap((run) => run.pings);
}

/** A spike is near enough to drive to, but no car could swerve there and back in the time. */
function dropSpikes(pings: TimedPoint[]): TimedPoint[] {
  const swervesM = pings.map((ping, idx) => {
    const [before, after] = [pings[idx - 1], pings[idx + 1]];
    return before && after ? impossibleSwerveM(before, ping, after) : 0;
  });
  // A spike makes its two neighbours look wrong as well, but less so.
  return pings.filter((_, idx) => {
    const swerveM = swervesM[idx] ?? 0;
    return swerveM === 0 || swerveM < Math.max(swervesM[idx - 1] ?? 0, swervesM[idx + 1] ?? 0);
  });
}

/**
 * Returns the distance that a ping adds between its neighbours, or zero if a car could have driven
 * that way.
 */
function impossibleSwerveM(before: TimedPoint, ping: TimedPoint, after: TimedPoint): number {
  const [inS, outS] = [(ping.atMs - before.atMs) / 1000, (after.atMs - ping.atMs) / 1000];
  const share = inS / (inS + outS);
  const atSteadySpeed = {
    lat: before.lat + (after.lat - before.lat) * share,
    lon: before.lon + (after.lon - before.lon) * share,
  };
  const leewayM = (TOP_ACCELERATION_M_PER_S2 * inS * outS) / 2 + NOISE_M;
  if (distanceM(ping, atSteadySpeed) <= leewayM) return 0;

  const addedM = distanceM(before, ping) + distanceM(ping, after) - distanceM(before, after);
  return addedM > NOISE_M ? addedM : 0;
}

function splitIntoRuns(pings: TimedPoint[]): Run[] {
  const runs: Run[] = [];
  for (const ping of pings) {
    const run = runs.at(-1);
    if (run && !isGap(run.last, ping) && !isJump(run.last, ping)) {
      run.pings.push(ping);
      run.last = ping;
    } else {
      runs.push({ pings: [ping], first: ping, last: ping });
    }
  }
  return runs;
}

/**
 * Chooses the chain of runs with the most pings for the fewest jumps. Even the first run may be
 * dropped.
 */
function chooseRuns(runs: Run[]): Run[] {
  const paths: CandidatePath[] = [];
  let best: CandidatePath | undefined;
  for (const run of runs) {
    let path: CandidatePath = { run, score: run.pings.length };
    for (const before of paths.slice(-RUNS_LOOKED_BACK).concat(best ?? [])) {
      const cost = isJump(before.run.last, run.first) ? JUMP_COST_PINGS : 0;
      const score = before.score + run.pings.length - cost;
      if (score > path.score) path = { run, score, before };
    }
    paths.push(path);
    if (!best || path.score > best.score) best = path;
  }

  const chosen: Run[] = [];
  for (let path = best; path; path = path.before) chosen.push(path.run);
  return chosen.reverse();
}
