import { DELETED_USER_NAME, type PublicUser, type TripRole, type Vehicle } from '@humraah/contract';

import { t } from '@/i18n';

export { firstNameOf } from '@humraah/contract';

export const OTHER_ROLES: Record<TripRole, TripRole> = {
  rider: 'driver',
  driver: 'rider',
  passenger: 'host',
  host: 'passenger',
};

/** Returns the user's name, translating the placeholder that a deleted account has. */
export function nameOf({ name }: Pick<PublicUser, 'name'>): string {
  return name === DELETED_USER_NAME ? t('trips.deletedUser') : name;
}

export function nameVehicle({ make, model }: Vehicle): string {
  return `${make} ${model}`;
}

export function describeVehicle(vehicle: Vehicle): string {
  return `${vehicle.colour} ${nameVehicle(vehicle)}`;
}
