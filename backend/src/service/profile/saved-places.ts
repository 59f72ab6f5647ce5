import { matchesWording, type Page, type SavedPlace, type Wording } from '@humraah/contract';
import type { Context } from '../../context';
import { deleteSavedPlace, listPlacesSavedBy, upsertSavedPlace } from '../../dao/saved-place-dao';
import { Refusal } from '../../refusal/refusal';
import { onePage } from '../requests/paging';
import { lockExistingUser } from '../user/standing';

const MAX_SAVED_PLACES = 20;
/** Another place with one of these names would look like a second Home or Work. */
const RESERVED_NAMES: Wording[] = [
  { en: 'Home', hi: 'घर' },
  { en: 'Work', hi: 'ऑफ़िस' },
];

export async function listSavedPlaces(ctx: Context, userId: string): Promise<Page<SavedPlace>> {
  return onePage(await listPlacesSavedBy(ctx.db, userId));
}

export function savePlace(
  ctx: Context,
  userId: string,
  input: Omit<SavedPlace, 'id'>,
): Promise<SavedPlace> {
  const name = input.kind === 'other' ? input.name || input.place.label : '';
  if (RESERVED_NAMES.some((reserved) => matchesWording(name, reserved))) {
    throw new Refusal('place_name_reserved');
  }

  return ctx.db.transaction(async (tx) => {
    await lockExistingUser(tx, userId);
    const saved = await upsertSavedPlace(tx, userId, { ...input, name });
    if ((await listPlacesSavedBy(tx, userId)).length > MAX_SAVED_PLACES) {
      throw new Refusal('too_many_saved_places', { count: MAX_SAVED_PLACES });
    }
    return saved;
  });
}

export async function removeSavedPlace(ctx: Context, userId: string, id: string): Promise<void> {
  if (!(await deleteSavedPlace(ctx.db, userId, id))) throw new Refusal('not_found');
}
