import type { TripKind, TripStatus } from '@humraah/contract';
import type { ReactElement } from 'react';

import { Tag } from '@/components';
import { t } from '@/i18n';
import type { Tone } from '@/theme';

interface TripState {
  kind: TripKind;
  status: TripStatus;
  /** A booking stays confirmed while its ride is under way. */
  isLive?: boolean;
}

const TONES: Record<TripStatus, Tone> = {
  requested: 'warning',
  scheduled: 'info',
  assigned: 'brand',
  arriving: 'brand',
  in_progress: 'brand',
  started: 'brand',
  confirmed: 'brand',
  open: 'info',
  full: 'seats',
  completed: 'brand',
  cancelled: 'danger',
  rejected: 'danger',
  no_driver: 'warning',
};

export function describeStatus({ kind, status, isLive }: TripState): string {
  if (kind === 'taxi' && status === 'requested') return t('trips.status.searching');
  if (kind === 'booking' && isLive) return t('trips.status.started');
  return t(`trips.status.${status}`);
}

export function TripStatusTag(trip: TripState): ReactElement {
  return <Tag status tone={TONES[trip.status]} label={describeStatus(trip)} />;
}
