import { formatPlate, formatRupees, type AppNotification, type TripLink } from '@humraah/contract';

import { firstNameOf } from '@/features/trips/names';
import { t } from '@/i18n';
import { formatDayTime } from '@/i18n/format';

export function wordNotification({ kind, values }: Pick<AppNotification, 'kind' | 'values'>): {
  title: string;
  body: string;
} {
  const {
    name,
    place = '',
    plate,
    amountPaise = 0,
    seats = 1,
    at,
    docType = 'id',
    reason = '',
    text = '',
  } = values;
  const blanks = {
    name: firstNameOf(name) || t('notifications.someone'),
    place,
    plate: plate ? formatPlate(plate) : '',
    amount: formatRupees(amountPaise),
    seats: t('common.seats', { count: seats }),
    when: at ? formatDayTime(at) : '',
    document: t(`notifications.document.${docType}`),
    reason,
    text,
  };
  return {
    title: values.endedBy
      ? t(`taxi.ending.by.${values.endedBy}`)
      : t(`notifications.kinds.${kind}.title`, blanks),
    body: t(`notifications.kinds.${kind}.body`, blanks),
  };
}

/** Where a tap on a notification leads. */
export function linkOf({ kind, trip }: AppNotification): string {
  if (!trip) return 'humraah://notifications';
  return kind === 'new_message' ? `humraah://chat/${trip.id}` : linkToTrip(trip);
}

export function linkToTrip({ kind, id }: TripLink): string {
  return `humraah://trip/${kind}/${id}`;
}
