import type { PublicUser, TripRole, Vehicle } from '@humraah/contract';

import { t } from '../../i18n';

export const OTHER_ROLES: Record<TripRole, TripRole> = {
  rider: 'driver',
  driver: 'rider',
  passenger: 'host',
  host: 'passenger',
};

/** A deleted account keeps its place on past trips, with an empty name. */
export function nameOf({ name }: PublicUser): string {
  return name || t('trips.deletedUser');
}

export function describeVehicle({ colour, make, model }: Vehicle): string {
  return `${colour} ${make} ${model}`;
}
