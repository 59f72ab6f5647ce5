import type { Db } from '../../dao/db';
import { savePings, type PingedDrive, type PingRow } from '../../dao/ping-dao';

const GATHER_MS = 25;
/** A batch this large gains nothing by waiting for more. */
const FULL_BATCH = 200;
/** Phones keep a ping until it is acknowledged, so a stalled database need not fill our memory. */
const MAX_UNWRITTEN = 50_000;

type DrivesByTripId = Map<string, PingedDrive>;

export interface PingWriter {
  /** Resolves after the commit, with the live trips that the whole batch named. */
  write(pings: PingRow[]): Promise<DrivesByTripId>;
  /** Resolves once nothing is left to write. */
  flush(): Promise<void>;
}

interface Batch {
  pings: PingRow[];
  written: Promise<DrivesByTripId>;
  stopGathering(): void;
}

/** Gathers everyone's pings into batches, and writes one batch at a time. */
export function createPingWriter(db: Db): PingWriter {
  let gathering: Batch | undefined;
  let lastWrite: Promise<unknown> = Promise.resolve();

  function openBatch(): Batch {
    const pings: PingRow[] = [];
    let stopGathering = (): void => undefined;
    const gathered = new Promise<void>((resolve) => {
      stopGathering = resolve;
      setTimeout(resolve, GATHER_MS);
    });
    const written = Promise.all([gathered, lastWrite]).then(async () => {
      gathering = undefined;
      const drives = await savePings(db, pings);
      return new Map(drives.map((drive) => [drive.tripId, drive]));
    });
    lastWrite = written.catch(() => undefined);
    return { pings, written, stopGathering };
  }

  return {
    write(pings: PingRow[]): Promise<DrivesByTripId> {
      gathering ??= openBatch();
      if (gathering.pings.length > MAX_UNWRITTEN) throw new Error('Too many pings are unwritten');
      if (gathering.pings.push(...pings) >= FULL_BATCH) gathering.stopGathering();
      return gathering.written;
    },
    async flush(): Promise<void> {
      gathering?.stopGathering();
      await lastWrite;
    },
  };
}
