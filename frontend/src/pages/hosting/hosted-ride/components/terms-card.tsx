import { formatRupees, type CarpoolRide } from '@humraah/contract';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';

import { useMe } from '@/api/me';
import { Card, Column, DetailRow, Divider, Notice, NumberPlate, Row, Text } from '@/components';
import { SeatTags } from '@/features/carpool/ride-tags';
import { UpiIdNeeded } from '@/features/money/upi-id-sheet';
import { describeVehicle } from '@/features/trips/names';
import { t } from '@/i18n';

/** Shows the price and terms that passengers are offered. */
export function TermsCard({ ride }: { ride: CarpoolRide }): ReactElement {
  const lacksUpiId = useMe().data?.upiId === null;
  return (
    <Card>
      <DetailRow
        strong
        label={t('hosting.price.label')}
        value={formatRupees(ride.pricePerSeatPaise)}
      />
      <Row wrap>
        <SeatTags ride={ride} />
      </Row>
      <Divider />
      <Row gap="md">
        <Column grow>
          <Text color="textSecondary">{describeVehicle(ride.vehicle)}</Text>
        </Column>
        <NumberPlate plate={ride.vehicle.plate} size="small" />
      </Row>
      {ride.note ? <Notice tone="neutral" icon={StickyNote} message={ride.note} /> : null}
      {lacksUpiId && <UpiIdNeeded message={t('hosting.ride.noUpiId')} />}
    </Card>
  );
}
