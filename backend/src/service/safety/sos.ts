import type { ParsedInputOf, Sos } from '@humraah/contract';
import { addSeconds } from 'date-fns/addSeconds';
import { min } from 'date-fns/min';
import { subSeconds } from 'date-fns/subSeconds';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import { getAlert, saveAlertTaker, type AlertRow } from '../../dao/safety-alert-dao';
import {
  countSosSince,
  findLatestSos,
  hasSosOn,
  insertSos,
  markSosSafe,
  saveSosPosition,
  updateSos,
  type SosRow,
} from '../../dao/sos-dao';
import { Refusal } from '../../refusal/refusal';
import { hasFix } from '../tracking/plausible';
import { createShareToken } from '../user/share-links';
import { lockExistingUser } from '../user/standing';
import { openOrJoinAlert } from './raise-alert';
import { emitAlertChanged, summonStaff } from './reach-staff';
import { requireSafetyTrip, type SafetyTrip } from './safety-trip';
import { isSosOn, toSos } from './sos-view';
import { textSosToContacts } from './text-contacts';

/** After this many recent SOS calls, another one on the same alert no longer texts the staff. */
const MAX_SUMMONS = 3;

/** Pressing again while an SOS is on keeps its link, so a phone can safely repeat a lost call. */
export function sendSos(
  ctx: Context,
  userId: string,
  { tripRef, lat, lon }: ParsedInputOf<'sendSos'>,
): Promise<Sos> {
  return ctx.db.transaction(async (tx) => {
    const now = ctx.clock.now();
    const trip = await requireSafetyTrip(tx, userId, tripRef);
    requireInTime(ctx, trip);
    await lockExistingUser(tx, userId);
    const earlier = await findLatestSos(tx, userId, tripRef);
    const ongoing = earlier && isSosOn(earlier, now) ? earlier : undefined;

    const { alert, isNewCause } = await openOrJoinAlert(ctx, tx, trip, 'sos');
    if (!ongoing && !isNewCause) await raiseAgain(ctx, tx, alert);
    const sos = ongoing ?? (await startSos(ctx, tx, alert));
    if (typeof lat === 'number' && typeof lon === 'number' && hasFix({ lat, lon })) {
      await saveSosPosition(tx, userId, { lat, lon, at: now.toISOString() }, now);
    }

    const newlyTexted = await textSosToContacts(ctx, tx, { sos, alert, isFirstOnTrip: !earlier });
    const textedPhones = [...sos.textedPhones, ...newlyTexted];
    return toSos(ctx, tx, await updateSos(tx, sos.token, { alertId: alert.id, textedPhones }));
  });
}

export async function sendSosPosition(
  ctx: Context,
  userId: string,
  { lat, lon, at }: ParsedInputOf<'sendSosPosition'>,
): Promise<{ isOn: boolean }> {
  const now = ctx.clock.now();
  if (!hasFix({ lat, lon })) return { isOn: await hasSosOn(ctx.db, userId, now) };
  // A position from the future would outrank every true one that follows it.
  const position = { lat, lon, at: min([at ?? now, now]).toISOString() };
  return { isOn: await saveSosPosition(ctx.db, userId, position, now) };
}

/** The alert stays open, because someone can be forced to say that they are safe. */
export function endSos(ctx: Context, userId: string): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    for (const { alertId } of await markSosSafe(tx, userId, ctx.clock.now())) {
      await emitAlertChanged(ctx, tx, await getAlert(tx, alertId));
    }
  });
}

/** A phone with no signal keeps trying for as long as an SOS lasts, so that time is allowed too. */
function requireInTime({ clock, rules }: Context, { endedAt }: SafetyTrip): void {
  const { offeredAfterEndS, lastsS } = rules.sos;
  if (endedAt && clock.now() > addSeconds(endedAt, offeredAfterEndS + lastsS)) {
    throw new Refusal('sos_too_late');
  }
}

function startSos(ctx: Context, tx: Tx, { id, userId, tripRef }: AlertRow): Promise<SosRow> {
  const startedAt = ctx.clock.now();
  const endsAt = addSeconds(startedAt, ctx.rules.sos.lastsS);
  const token = createShareToken();
  return insertSos(tx, { token, userId, tripRef, alertId: id, startedAt, endsAt });
}

/** Whoever took the alert may think that the danger is over, so it goes back to all the staff. */
async function raiseAgain(ctx: Context, tx: Tx, alert: AlertRow): Promise<void> {
  await saveAlertTaker(tx, alert.id, null);
  const since = subSeconds(ctx.clock.now(), ctx.rules.sos.lastsS);
  const { calls } = await countSosSince(tx, alert.userId, since);
  if (calls < MAX_SUMMONS) await summonStaff(ctx, tx, alert);
  else await emitAlertChanged(ctx, tx, alert);
}
