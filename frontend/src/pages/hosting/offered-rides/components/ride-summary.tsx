import { formatRupees, type CarpoolRide } from '@humraah/contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { Column, Icon, Row, Text } from '@/components';
import { RideStops } from '@/features/carpool/ride-stops';
import { TripStatusTag } from '@/features/trips';
import { t } from '@/i18n';
import { formatDay } from '@/i18n/format';

export function RideSummary({ ride }: { ride: CarpoolRide }): ReactElement {
  return (
    <>
      <Row>
        <Column grow>
          <Text variant="section">{formatDay(ride.departAt)}</Text>
        </Column>
        <TripStatusTag kind="ride" status={ride.status} />
        <Icon icon={ChevronRight} size={18} color="textMuted" />
      </Row>
      <RideStops ride={ride} compact />
      {(ride.status !== 'cancelled' || ride.seatsLeft < ride.seatsTotal) && <Takings ride={ride} />}
    </>
  );
}

function Takings({ ride }: { ride: CarpoolRide }): ReactElement {
  const { seatsTotal, seatsLeft, hosting } = ride;
  const hasTakings = hosting !== null && hosting.grossPaise > 0;
  return (
    <Row gap="md">
      <Column grow>
        <Text variant="label" color="heading">
          {t('hosting.ride.seatsTaken', { taken: seatsTotal - seatsLeft, count: seatsTotal })}
        </Text>
        <Text variant="caption">
          {hasTakings
            ? t('hosting.earnings.sum', {
                gross: formatRupees(hosting.grossPaise),
                commission: formatRupees(hosting.commissionPaise),
              })
            : t('hosting.ride.perSeat', { price: formatRupees(ride.pricePerSeatPaise) })}
        </Text>
      </Column>
      {hasTakings && (
        <Column align="flex-end">
          <Text variant="title" color="primary">
            {formatRupees(hosting.earningsPaise)}
          </Text>
          <Text variant="caption">
            {t(ride.endedAt ? 'hosting.earnings.earned' : 'hosting.earnings.expected')}
          </Text>
        </Column>
      )}
    </Row>
  );
}
