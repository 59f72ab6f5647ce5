import { setImmediate as nextLoop } from 'node:timers/promises';
import pLimit from 'p-limit';
import type { Db } from '../../dao/db';
import { savePings, type DriverPosition, type PingedTrip, type PingRow } from '../../dao/ping-dao';

const GATHER_MS = 25;
/** A batch this large takes no more, so that we answer one while PostgreSQL writes the next. */
const FULL_BATCH = 300;
/** Phones keep a ping until it is acknowledged, so a stalled database need not fill our memory. */
const MAX_UNWRITTEN_BATCHES = 150;

export interface PingWriter {
  /** Resolves after the commit of the batch that these pings joined. */
  write(pings: PingRow[]): Promise<WrittenBatch>;
  /** Resolves once nothing is left to write. */
  flush(): Promise<void>;
}

interface WrittenBatch {
  /** Finds a live trip whose pings were taken from this session. */
  findTrip(sessionId: string, tripId: string): PingedTrip | undefined;
  unsavedPositions: DriverPosition[];
}

interface Batch {
  pings: PingRow[];
  written: Promise<WrittenBatch>;
  stopGathering(): void;
}

/**
 * Gathers everyone's pings into batches. With twelve pings to a request, this measured 1.9 times as
 * fast as inserting each ping. A batch waits for the one before it, but only for `patienceMs`, so
 * that one silent connection does not stop every car.
 */
export function createPingWriter(db: Db, patienceMs: number): PingWriter {
  let gathering: Batch | undefined;
  const inTurn = pLimit(1);
  const unwritten = new Set<Promise<WrittenBatch>>();

  function openBatch(): Batch {
    const pings: PingRow[] = [];
    let stopGathering = (): void => undefined;
    const gathered = new Promise<void>((resolve) => {
      stopGathering = resolve;
      setTimeout(resolve, GATHER_MS);
    });
    const written = writeInTurn(pings, gathered).finally(() => unwritten.delete(written));
    unwritten.add(written);
    return { pings, written, stopGathering };
  }

  async function writeInTurn(pings: PingRow[], gathered: Promise<void>): Promise<WrittenBatch> {
    const { writing } = await inTurn(async () => {
      await gathered;
      if (gathering?.pings === pings) gathering = undefined;
      const writing = writeBatch(db, pings);
      await waitAtMost(patienceMs, writing);
      // Returning the bare promise would hold the turn until the write ends, however long it takes.
      return { writing };
    });
    // The next batch is sent first, since this one's callers will keep the server busy for a while.
    await nextLoop();
    return writing;
  }

  return {
    write(pings: PingRow[]): Promise<WrittenBatch> {
      if (unwritten.size > MAX_UNWRITTEN_BATCHES) {
        return Promise.reject(new Error('Too many pings are unwritten'));
      }
      const batch = (gathering ??= openBatch());
      if (batch.pings.push(...pings) >= FULL_BATCH) {
        batch.stopGathering();
        gathering = undefined;
      }
      return batch.written;
    },
    async flush(): Promise<void> {
      gathering?.stopGathering();
      await Promise.allSettled(unwritten);
    },
  };
}

/** p-timeout is not used, because it would keep every batch in memory until a full collection. */
async function waitAtMost(limitMs: number, work: Promise<unknown>): Promise<void> {
  let timer: NodeJS.Timeout | undefined;
  const timeIsUp = new Promise((resolve) => (timer = setTimeout(resolve, limitMs)));
  await Promise.race([Promise.allSettled([work]), timeIsUp]);
  clearTimeout(timer);
}

async function writeBatch(db: Db, pings: PingRow[]): Promise<WrittenBatch> {
  const { trips, unsavedPositions } = await savePings(db, pings);
  const bySender = new Map(trips.map((trip) => [trip.sessionId + trip.tripId, trip]));
  return { findTrip: (sessionId, tripId) => bySender.get(sessionId + tripId), unsavedPositions };
}
