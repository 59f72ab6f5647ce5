import type { InputOf } from '@humraah/contract';
import { advanceClock } from '@humraah/dev-server/client/http';
import type { Person } from '@humraah/dev-server/client/person';

/** A car that is not heard from for ten minutes raises a ride check. */
const LONGEST_SILENCE_MS = 540_000;

type SentPing = InputOf<'sendPings'>['pings'][number] & { at: string };

/** Moves the dev clock on to the last of these pings, and sends them in batches on the way. */
export async function playPings(serverUrl: string, driver: Person, pings: SentPing[]) {
  const unsent = [...pings];
  while (unsent[0]) {
    const untilMs = Date.parse(unsent[0].at) + LONGEST_SILENCE_MS;
    const batch = unsent.splice(0, unsent.filter(({ at }) => Date.parse(at) < untilMs).length);
    const lastMs = Math.max(...batch.map(({ at }) => Date.parse(at)));
    const nowMs = (await advanceClock(serverUrl, 0)).getTime();
    await advanceClock(serverUrl, Math.max(0, lastMs - nowMs) / 1000);
    await driver.sendPings({ pings: batch });
  }
}
