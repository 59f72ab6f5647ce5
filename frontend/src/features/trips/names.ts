import { DELETED_USER_NAME, type PublicUser, type TripRole, type Vehicle } from '@humraah/contract';

import { t } from '@/i18n';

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

/** Returns an empty string for a deleted account, so that a sentence can leave the name out. */
export function firstNameOf(name = ''): string {
  return name === DELETED_USER_NAME ? '' : name.replace(/ .*/, '');
}

export function nameVehicle({ make, model }: Vehicle): string {
  return `${make} ${model}`;
}

export function describeVehicle(vehicle: Vehicle): string {
  return `${vehicle.colour} ${nameVehicle(vehicle)}`;
}
