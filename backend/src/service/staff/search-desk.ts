import {
  normalisePhone,
  normalisePlate,
  normaliseTripReference,
  type DeskResults,
  type FoundPerson,
} from '@humraah/contract';
import type { Context } from '../../context';
import type { Db } from '../../dao/db';
import {
  listNearestTripRefs,
  listTripRefsStartingWith,
  listUsersByPhone,
  listUsersByPlate,
} from '../../dao/desk-search-dao';
import { listTripFacts } from '../../dao/trip-facts-dao';
import type { UserRow } from '../../dao/user-dao';
import { listOwnVehicles } from '../../dao/vehicle-dao';
import { Refusal } from '../../refusal/refusal';
import { logAction } from './log-action';
import { requireNoSharedTrip } from './looks';
import { toReportedUser } from './report-cases';
import { toFoundTrip } from './staff-trip';

const MAX_PEOPLE = 5;
const MAX_TRIPS = 20;

/** Some texts, such as AB12C345, could be a plate or a reference, so every reading is tried. */
export async function searchDesk(
  ctx: Context,
  staffId: string,
  query: string,
): Promise<DeskResults> {
  const { db } = ctx;
  const phone = normalisePhone(query);
  const plate = normalisePlate(query);
  const reference = normaliseTripReference(query);
  if (!phone && !plate && !reference) throw new Refusal('unreadable_search');

  const byPhone = phone ? await listUsersByPhone(db, phone) : [];
  const users = [...byPhone, ...(plate ? await listUsersByPlate(db, plate, MAX_PEOPLE) : [])];
  const userIds = users.map(({ id }) => id);
  for (const userId of userIds) await requireNoSharedTrip(db, staffId, userId);
  for (const { id: userId } of byPhone) {
    await db.transaction((tx) => logAction(ctx, tx, { staffId, action: 'search_phone', userId }));
  }

  const tripRefs = [
    ...(await listNearestTripRefs(db, userIds, ctx.clock.now(), MAX_TRIPS)),
    ...(reference ? await listTripRefsStartingWith(db, staffId, reference) : []),
  ];
  return {
    people: await Promise.all(users.map((user) => toFoundPerson(db, user))),
    trips: (await listTripFacts(db, tripRefs)).map(toFoundTrip),
  };
}

async function toFoundPerson(db: Db, user: UserRow): Promise<FoundPerson> {
  return { ...toReportedUser(user), vehicles: await listOwnVehicles(db, user.id) };
}
