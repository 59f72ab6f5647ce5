import { firstNameOf, type Vehicle } from '@humraah/contract';
import type { Db } from '../../dao/db';
import { getUser } from '../../dao/user-dao';
import { findVehicle } from '../../dao/vehicle-dao';

/** This is all that someone with a link may know of the car and its driver. */
export interface SharedCar {
  isTaxi: boolean;
  driverFirstName: string | null;
  vehicle: Pick<Vehicle, 'colour' | 'make' | 'model' | 'plate'> | null;
}

export async function getSharedCar(
  db: Db,
  {
    isTaxi,
    driverId,
    vehicleId,
  }: { isTaxi: boolean; driverId: string | null; vehicleId: string | null },
): Promise<SharedCar> {
  const [driver, vehicle] = await Promise.all([
    driverId ? getUser(db, driverId) : null,
    findVehicle(db, vehicleId),
  ]);
  return { isTaxi, driverFirstName: driver && firstNameOf(driver.name), vehicle };
}
