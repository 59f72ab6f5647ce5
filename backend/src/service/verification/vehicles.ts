import { isDeepStrictEqual } from 'node:util';
import {
  formatPlate,
  MAX_VEHICLES,
  type Page,
  type Vehicle,
  type VehicleDetails,
} from '@humraah/contract';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import { deletePhoto } from '../../dao/photo-dao';
import {
  findOwnVehicle,
  insertVehicle,
  isVehicleInUse,
  listOwnVehicles,
  markVehicleRemoved,
} from '../../dao/vehicle-dao';
import { deleteRcOf, insertDocument } from '../../dao/verification-dao';
import { Refusal } from '../../refusal/refusal';
import { onePage } from '../requests/paging';
import { lockExistingUser } from '../user/standing';
import { keepOneCopy } from './renewals';
import { refreshVerification } from './status';

export async function listVehicles(ctx: Context, userId: string): Promise<Page<Vehicle>> {
  return onePage(await listOwnVehicles(ctx.db, userId));
}

export function addVehicle(
  ctx: Context,
  userId: string,
  details: VehicleDetails,
): Promise<Vehicle> {
  return ctx.db.transaction(async (tx) => {
    await lockExistingUser(tx, userId);
    return register(ctx, tx, userId, details);
  });
}

/** The changed vehicle is a new row, so that past trips keep the one that they were made in. */
export function changeVehicle(
  ctx: Context,
  userId: string,
  { id, ...details }: VehicleDetails & { id: string },
): Promise<Vehicle> {
  return ctx.db.transaction(async (tx) => {
    const before = await lockOwnVehicle(tx, userId, id);
    if (isDeepStrictEqual(before, { ...before, ...details })) return before;

    await retire(ctx, tx, before);
    const changed = await register(ctx, tx, userId, details);

    // The same car's RC goes back into the queue by itself. Any other has to be photographed.
    const rc = await deleteRcOf(tx, id);
    const keepsRc = rc && rc.status !== 'rejected' && changed.plate === before.plate;
    if (keepsRc) await insertDocument(tx, { ...rc, vehicleId: changed.id }, ctx.clock.now());
    else if (rc) await deletePhoto(tx, rc.photoId);

    await refreshVerification(tx, userId);
    return { ...changed, status: keepsRc ? 'pending' : 'none' };
  });
}

export function removeVehicle(ctx: Context, userId: string, id: string): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    await removeLockedVehicle(ctx, tx, await lockOwnVehicle(tx, userId, id));
  });
}

export async function removeLockedVehicle(ctx: Context, tx: Tx, vehicle: Vehicle): Promise<void> {
  await retire(ctx, tx, vehicle);
  const rc = await deleteRcOf(tx, vehicle.id);
  if (rc) await deletePhoto(tx, rc.photoId);
  await refreshVerification(tx, vehicle.ownerId);
}

/**
 * Going online, accepting and publishing lock the user too, so none of them can happen while a
 * vehicle is being changed.
 */
async function lockOwnVehicle(tx: Tx, userId: string, id: string): Promise<Vehicle> {
  await lockExistingUser(tx, userId);
  const vehicle = await findOwnVehicle(tx, userId, id);
  if (!vehicle) throw new Refusal('not_found');
  return vehicle;
}

async function register(
  ctx: Context,
  tx: Tx,
  userId: string,
  details: VehicleDetails,
): Promise<Vehicle> {
  const owned = await listOwnVehicles(tx, userId);
  if (owned.some((vehicle) => vehicle.plate === details.plate)) {
    throw new Refusal('vehicle_already_added', { plate: formatPlate(details.plate) });
  }
  if (owned.length >= MAX_VEHICLES) throw new Refusal('too_many_vehicles', { count: MAX_VEHICLES });
  return insertVehicle(tx, userId, details, ctx.clock.now());
}

async function retire(ctx: Context, tx: Tx, vehicle: Vehicle): Promise<void> {
  if (await isVehicleInUse(tx, vehicle)) throw new Refusal('vehicle_in_use');
  await markVehicleRemoved(tx, vehicle.id, ctx.clock.now());
  await keepOneCopy(tx, { userId: vehicle.ownerId, docType: 'vehicle_rc', vehicleId: vehicle.id });
}
