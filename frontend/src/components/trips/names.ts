import type { PublicUser, Vehicle } from '@humraah/contract';

import { t } from '../../i18n';

/** A deleted account keeps its place on past trips, with an empty name. */
export function nameOf({ name }: PublicUser): string {
  return name || t('trips.deletedUser');
}

export function describeVehicle({ colour, make, model }: Vehicle): string {
  return `${colour} ${make} ${model}`;
}
