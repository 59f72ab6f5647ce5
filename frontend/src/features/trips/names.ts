import {
  DELETED_USER_NAME,
  deletedUserWording,
  type PublicUser,
  type TripRole,
  type Vehicle,
} from '@humraah/contract';

import { getLanguage } from '@/i18n';

export { firstNameOf } from '@humraah/contract';

export const OTHER_ROLES: Record<TripRole, TripRole> = {
  rider: 'driver',
  driver: 'rider',
  passenger: 'host',
  host: 'passenger',
};

/** Returns the user's name, translating the placeholder that a deleted account has. */
export function nameOf({ name }: Pick<PublicUser, 'name'>): string {
  return name === DELETED_USER_NAME ? deletedUserWording[getLanguage()] : name;
}

export function nameVehicle({ make, model }: Vehicle): string {
  return `${make} ${model}`;
}

export function describeVehicle(vehicle: Vehicle): string {
  return `${vehicle.colour} ${nameVehicle(vehicle)}`;
}
