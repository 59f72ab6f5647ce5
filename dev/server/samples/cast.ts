import type { Context } from '@humraah/backend/context';
import type { VehicleDetails } from '@humraah/contract';
import type { DevUserInput } from '../client/dev-user';
import { createUser } from '../create-user';

const MODELS = {
  WagonR: { make: 'Maruti', class: 'mini', seats: 5 },
  Swift: { make: 'Maruti', class: 'mini', seats: 5 },
  Tiago: { make: 'Tata', class: 'mini', seats: 5 },
  i20: { make: 'Hyundai', class: 'mini', seats: 5 },
  Dzire: { make: 'Maruti', class: 'sedan', seats: 5 },
  City: { make: 'Honda', class: 'sedan', seats: 5 },
  Etios: { make: 'Toyota', class: 'sedan', seats: 5 },
  Aura: { make: 'Hyundai', class: 'sedan', seats: 5 },
  Innova: { make: 'Toyota', class: 'suv', seats: 7 },
  XUV700: { make: 'Mahindra', class: 'suv', seats: 7 },
} satisfies Record<string, Partial<VehicleDetails>>;

function owner(
  name: string,
  colour: string,
  model: keyof typeof MODELS,
  plate: string,
): DevUserInput {
  const vehicle = { ...MODELS[model], model, colour, plate };
  return { name, vehicle, vehicleClass: vehicle.class };
}

function woman(person: DevUserInput): DevUserInput {
  return { ...person, isWoman: true };
}

/** A person's position in this list decides their phone number, so add new people at the end. */
const CAST = {
  rider: woman({ name: 'Ananya Sharma', idVerified: true }),
  driver: owner('Manjunath Gowda', 'White', 'Dzire', 'KA05AG4821'),
  host: woman(owner('Kavya Reddy', 'Blue', 'City', 'KA03NB7710')),
  verifier: { name: 'Farah Siddiqui', isVerifier: true },

  applicant: { name: 'Deepak Yadav' },
  flagged: owner('Vikram Rathod', 'Grey', 'WagonR', 'KA41C9034'),
  suspended: { name: 'Rakesh Malhotra' },

  suresh: owner('Suresh Babu', 'White', 'WagonR', 'KA01AK2367'),
  irfan: owner('Irfan Pasha', 'Silver', 'Tiago', 'KA02AH5190'),
  prakash: owner('Prakash Shetty', 'White', 'Etios', 'KA04AD8452'),
  joseph: owner('Joseph Mathew', 'Grey', 'Aura', 'KA51AF3068'),
  harpreet: owner('Harpreet Singh', 'Silver', 'Innova', 'KA53AB6604'),
  basavaraj: owner('Basavaraj Patil', 'White', 'Innova', 'KA50AC1275'),

  arjun: owner('Arjun Menon', 'Red', 'i20', 'KA01MV4418'),
  divya: owner('Divya Hegde', 'White', 'Swift', 'KA05NC2093'),
  naveen: owner('Naveen Rao', 'Grey', 'City', 'KA51MP7346'),
  sameer: owner('Sameer Khan', 'Black', 'XUV700', 'KA03NE5582'),
  pooja: owner('Pooja Nambiar', 'Silver', 'Aura', 'KA04MX9127'),
  raghav: owner('Raghav Urs', 'White', 'XUV700', 'KA09MG3051'),
  shruti: owner('Shruti Kulkarni', 'Blue', 'i20', 'KA02MR6839'),
  karthik: owner('Karthik Raman', 'Silver', 'City', 'TN09CK2764'),
  omkar: owner('Omkar Deshpande', 'Grey', 'Innova', 'MH12TD8805'),
  ritu: owner('Ritu Chauhan', 'White', 'City', 'HR26EQ1492'),

  nikhil: { name: 'Nikhil Joshi', idVerified: true },
  sneha: woman({ name: 'Sneha Pillai', idVerified: true }),
  tanvi: { name: 'Tanvi Bhat', idVerified: true },

  lakshmi: woman(owner('Lakshmi Devi', 'White', 'Swift', 'KA02AJ7714')),
  meghna: woman(owner('Meghna Iyer', 'Red', 'City', 'KA03MW2648')),
  nisha: woman({ name: 'Nisha Verma' }),
} satisfies Record<string, DevUserInput>;

export type CastKey = keyof typeof CAST;
/** Maps each sample person to their user id. */
export type Cast = Record<CastKey, string>;

const KEYS = Object.keys(CAST) as CastKey[];
const FIRST_PHONE = 9_000_000_001;

export const SIMULATED = {
  drivers: ['suresh', 'irfan', 'prakash', 'joseph', 'harpreet', 'basavaraj', 'lakshmi'],
  hosts: [
    'arjun',
    'divya',
    'naveen',
    'sameer',
    'pooja',
    'raghav',
    'shruti',
    'karthik',
    'omkar',
    'ritu',
    'meghna',
  ],
  travellers: ['nikhil', 'sneha', 'tanvi'],
} satisfies Record<string, CastKey[]>;

/**
 * Returns a sample person's user id. If their account was deleted, it is created again with a new
 * id.
 */
export function findOrCreateSample(ctx: Context, key: CastKey): Promise<string> {
  const phone = `+91${FIRST_PHONE + KEYS.indexOf(key)}`;
  // Simulated people take calls. The others are left to be asked when someone signs in as them.
  const allowsCalls = Object.values<CastKey[]>(SIMULATED).flat().includes(key) || undefined;
  return findOrCreateUser(ctx, { ...CAST[key], phone, allowsCalls });
}

export async function findOrCreateUser(ctx: Context, user: DevUserInput): Promise<string> {
  const found = await ctx.db.row<{ id: string }>('SELECT id FROM users WHERE phone = $1', [
    user.phone,
  ]);
  return found?.id ?? (await createUser(ctx, user)).user.id;
}

export async function gatherCast(ctx: Context): Promise<Cast> {
  const entries = KEYS.map(async (key) => [key, await findOrCreateSample(ctx, key)]);
  return Object.fromEntries(await Promise.all(entries));
}
