import { formatRupees, type TaxiTrip } from '@humraah/contract';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { Button, Card, Column, IconTile, RouteRail, Screen, Text } from '../../../components';
import { PaymentPanel } from '../../../components/money';
import { FareLines } from '../../../components/taxi/fare-lines';
import { RatingCard, ReportsSection } from '../../../components/trips';
import { t } from '../../../i18n';
import { useBackToConsole } from '../use-back-to-console';

/** The money comes first, since the rider is about to get out. */
export function TripOver({ trip }: { trip: TaxiTrip }): ReactElement {
  const backToConsole = useBackToConsole();
  const isUnpaid = trip.payments.some(({ status }) => status === 'pending');
  const mustCollect = isUnpaid && trip.status === 'completed';

  return (
    <Screen
      title={t(trip.bill ? 'driver.over.title' : 'driver.over.cancelledTitle')}
      footer={
        <Button
          label={t('driver.over.next')}
          variant={mustCollect ? 'secondary' : 'primary'}
          onPress={backToConsole}
        />
      }
    >
      {!mustCollect && <Outcome trip={trip} />}
      <PaymentPanel tripRef={trip.id} payments={trip.payments} isMainAction={mustCollect} />
      <RatingCard tripRef={trip.id} />
      <Card>
        <RouteRail stops={trip.stops.map(({ label }) => ({ label }))} compact />
      </Card>
      {trip.bill && (
        <Card>
          <FareLines trip={trip} />
        </Card>
      )}
      <ReportsSection tripRef={trip.id} />
    </Screen>
  );
}

const WHO_CANCELLED = { rider: 'byRider', driver: 'byDriver', staff: 'byStaff' } as const;

function Outcome({ trip }: { trip: TaxiTrip }): ReactElement {
  const { cancellation, finalFarePaise, rider } = trip;
  if (!cancellation) {
    return (
      <Column align="center">
        <IconTile icon={Check} size={56} round solid />
        <Text variant="display">{formatRupees(finalFarePaise ?? 0)}</Text>
        <Text color="textSecondary">{t('driver.over.yourFare')}</Text>
      </Column>
    );
  }

  const { by, feePaise } = cancellation;
  return (
    <Column gap="sm" align="center">
      <IconTile icon={X} tone="danger" size={56} round />
      <Text role="heading" variant="hero" align="center">
        {t(`driver.over.${WHO_CANCELLED[by]}`, { name: rider.name })}
      </Text>
      <Text variant="bodyLarge" color="textSecondary" align="center">
        {feePaise > 0
          ? t('driver.over.fee', { fee: formatRupees(feePaise) })
          : t('driver.over.noFee')}
      </Text>
    </Column>
  );
}
