import {
  MAX_EMERGENCY_CONTACTS,
  type EmergencyContact,
  type Page,
  type ParsedInputOf,
} from '@humraah/contract';
import type { Context } from '../../context';
import { deleteContact, insertContact, listContactsOf, saveAutoShare } from '../../dao/contact-dao';
import { Refusal } from '../../refusal/refusal';
import { onePage } from '../requests/paging';
import { lockExistingUser } from '../user/standing';

export async function listContacts(ctx: Context, userId: string): Promise<Page<EmergencyContact>> {
  return onePage(await listContactsOf(ctx.db, userId));
}

/** Adding the same name and number again changes nothing, so a phone can repeat a lost call. */
export function addContact(
  ctx: Context,
  userId: string,
  contact: ParsedInputOf<'addContact'>,
): Promise<EmergencyContact> {
  return ctx.db.transaction(async (tx) => {
    const user = await lockExistingUser(tx, userId);
    if (contact.phone === user.phone) throw new Refusal('contact_is_self');

    const contacts = await listContactsOf(tx, userId);
    const sameNumber = contacts.find(({ phone }) => phone === contact.phone);
    if (sameNumber?.name === contact.name) return sameNumber;
    if (sameNumber) throw new Refusal('contact_exists', { name: sameNumber.name });
    if (contacts.length >= MAX_EMERGENCY_CONTACTS) {
      throw new Refusal('too_many_contacts', { count: MAX_EMERGENCY_CONTACTS });
    }
    return insertContact(tx, userId, contact);
  });
}

export async function changeContact(
  ctx: Context,
  userId: string,
  change: ParsedInputOf<'changeContact'>,
): Promise<EmergencyContact> {
  const contact = await saveAutoShare(ctx.db, userId, change);
  if (!contact) throw new Refusal('not_found');
  return contact;
}

export async function removeContact(ctx: Context, userId: string, id: string): Promise<void> {
  if (!(await deleteContact(ctx.db, userId, id))) throw new Refusal('not_found');
}
