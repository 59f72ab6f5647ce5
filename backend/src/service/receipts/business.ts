import type { Company, ParsedInputOf } from '@humraah/contract';
import type { Context } from '../../context';
import { findCompany, upsertCompany } from '../../dao/company-dao';
import { saveBusinessTag } from '../../dao/receipt-dao';
import { findTripSides } from '../../dao/trip-sides-dao';
import { Refusal } from '../../refusal/refusal';

export const NO_COMPANY: Company = { name: '', gstin: '' };

export async function tagTrip(
  ctx: Context,
  userId: string,
  { tripRef, business }: ParsedInputOf<'tagTrip'>,
): Promise<void> {
  const trip = await findTripSides(ctx.db, tripRef);
  if (trip?.travellerId !== userId) throw new Refusal('not_found');
  if (!(await saveBusinessTag(ctx.db, userId, trip, business))) throw new Refusal('no_receipt');
}

export async function getCompany(ctx: Context, userId: string): Promise<Company> {
  return (await findCompany(ctx.db, userId)) ?? NO_COMPANY;
}

export async function saveCompany(
  ctx: Context,
  userId: string,
  company: Company,
): Promise<Company> {
  await upsertCompany(ctx.db, userId, company);
  return company;
}
