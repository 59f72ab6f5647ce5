import { formatRupees, type CarpoolRide } from '@humraah/contract';
import type { ReactElement } from 'react';

import { DetailRow, Divider, Text } from '@/components';
import { describeSeats } from '@/features/carpool/describe-match';
import { t } from '@/i18n';

export function EarningsLines({ ride }: { ride: CarpoolRide }): ReactElement | null {
  const { hosting, pricePerSeatPaise, endedAt } = ride;
  if (!hosting?.grossPaise) return null;
  // Each booking keeps the rate that it was made at, which may not be today's.
  const percent = Math.round((100 * hosting.commissionPaise) / hosting.grossPaise);
  return (
    <>
      <DetailRow
        label={describeSeats(hosting.grossPaise / pricePerSeatPaise, pricePerSeatPaise)}
        value={formatRupees(hosting.grossPaise)}
      />
      <DetailRow
        label={t('hosting.earnings.commission', { percent })}
        value={formatRupees(-hosting.commissionPaise)}
      />
      <Divider />
      <DetailRow
        strong
        label={t(endedAt ? 'hosting.earnings.earned' : 'hosting.earnings.expected')}
        value={formatRupees(hosting.earningsPaise)}
        valueColor="primary"
      />
      {!endedAt && <Text variant="caption">{t('hosting.earnings.how')}</Text>}
    </>
  );
}
