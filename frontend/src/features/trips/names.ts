import { DELETED_USER_NAME, type PublicUser, type TripRole, type Vehicle } from '@humraah/contract';

import { t } from '@/i18n';

export const OTHER_ROLES: Record<TripRole, TripRole> = {
  rider: 'driver',
  driver: 'rider',
  passenger: 'host',
  host: 'passenger',
};

/** A deleted account keeps its place on past trips, under a name that needs translating. */
export function nameOf({ name }: Pick<PublicUser, 'name'>): string {
  return name === DELETED_USER_NAME ? t('trips.deletedUser') : name;
}

/** Empty for a deleted account, so that a sentence can do without the name. */
export function firstNameOf(name = ''): string {
  return name === DELETED_USER_NAME ? '' : name.replace(/ .*/, '');
}

export function nameVehicle({ make, model }: Vehicle): string {
  return `${make} ${model}`;
}

export function describeVehicle(vehicle: Vehicle): string {
  return `${vehicle.colour} ${nameVehicle(vehicle)}`;
}
