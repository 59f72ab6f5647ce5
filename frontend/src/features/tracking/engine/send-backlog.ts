import { sendMissedPickups } from './missed-pickups';
import { pendingEnd, sendEndOnce } from './pending-end';
import { sendReachedStops } from './reached-stops';
import { flushPings } from './send-pings';

/** Sends all that waits on the phone. End goes last, since the meter counts only what it has. */
export async function sendBacklog(): Promise<void> {
  const end = pendingEnd.get();
  await sendMissedPickups();
  await flushPings();
  await sendReachedStops();
  if (end) await sendEndOnce(end);
}

/** This never rejects, because whatever fails to go now is sent with the next ping. */
export function tryToSendBacklog(): Promise<void> {
  return sendBacklog().catch(() => undefined);
}
