import type { Context } from '../context';
import { deleteMe, getDeletionPlan } from '../service/account/delete-account';
import { removePhoto, setPhoto } from '../service/account/portrait';
import {
  addContact,
  changeContact,
  listContacts,
  removeContact,
} from '../service/profile/contacts';
import { listSavedPlaces, removeSavedPlace, savePlace } from '../service/profile/saved-places';
import { getStats } from '../service/profile/stats';
import type { Serve } from './serve';

export function serveProfile(ctx: Context, serve: Serve): void {
  serve('getStats', ({ userId }) => getStats(ctx, userId));
  serve('setPhoto', ({ userId, photo }) => setPhoto(ctx, userId, photo));
  serve('removePhoto', ({ userId }) => removePhoto(ctx, userId));

  serve('listSavedPlaces', ({ userId }) => listSavedPlaces(ctx, userId));
  serve('savePlace', ({ userId, input }) => savePlace(ctx, userId, input));
  serve('removeSavedPlace', ({ userId, input }) => removeSavedPlace(ctx, userId, input.id));

  serve('listContacts', ({ userId }) => listContacts(ctx, userId));
  serve('addContact', ({ userId, input }) => addContact(ctx, userId, input));
  serve('changeContact', ({ userId, input }) => changeContact(ctx, userId, input));
  serve('removeContact', ({ userId, input }) => removeContact(ctx, userId, input.id));

  serve('getDeletionPlan', ({ userId }) => getDeletionPlan(ctx, userId));
  serve('deleteMe', ({ userId }) => deleteMe(ctx, userId));
}
