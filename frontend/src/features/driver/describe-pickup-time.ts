import { serverNow } from '@/clock/server-clock';
import { t } from '@/i18n';
import { formatTime } from '@/i18n/format';

/** A search can go on past the booked time, and the driver must not read that as time to spare. */
export function describePickupTime(scheduledAt: string): string {
  const isPast = new Date(scheduledAt) < serverNow();
  return t(isPast ? 'driver.offer.dueSince' : 'driver.offer.pickupAt', {
    time: formatTime(scheduledAt),
  });
}
