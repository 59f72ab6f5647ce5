import {
  formatRupees,
  isUndecidedClaim,
  listTravelledStops,
  paymentStateOf,
  type Payment,
  type TaxiTrip,
} from '@humraah/contract';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { Button, Card, Column, IconTile, RouteRail, Screen, Text } from '@/components';
import { Outcome } from '@/components/outcome';
import { AddTollsButton } from '@/features/driver/add-tolls-button';
import { WayBackOffer } from '@/features/hosting/way-back-offer';
import { PaymentPanel } from '@/features/money';
import { isUnsettled } from '@/features/money/bills';
import { SafetyAfterTaxi } from '@/features/sos/safety-after-trip';
import { EndingNote } from '@/features/taxi/ending-note';
import { FareLines } from '@/features/taxi/fare-lines';
import { RatingCard, ReportsSection } from '@/features/trips';
import { t } from '@/i18n';

const WHO_CANCELLED = { rider: 'byRider', driver: 'byDriver', staff: 'byStaff' } as const;

interface TripOverProps {
  trip: TaxiTrip;
  hasNextTrip: boolean;
  onLeave: () => void;
}

/** While the fare is uncollected, it is the main action, because the rider is about to get out. */
export function TripOver({ trip, hasNextTrip, onLeave }: TripOverProps): ReactElement {
  const leave = {
    label: t(hasNextTrip ? 'driver.console.backToTrip' : 'driver.over.next'),
    onPress: onLeave,
  };
  const { bill, cancellation, payments } = trip;
  const mustCollect = bill !== null && payments.some(isToCollectNow);

  return (
    <Screen
      title={t(bill ? 'driver.over.title' : 'driver.over.cancelledTitle')}
      footer={
        !mustCollect && (
          <>
            <WayBackOffer trip={trip} compact />
            <Button {...leave} />
          </>
        )
      }
    >
      {cancellation && (
        <Outcome
          icon={X}
          tone="danger"
          title={t(`driver.over.${WHO_CANCELLED[cancellation.by]}`, { name: trip.rider.name })}
          message={describeFee(cancellation.feePaise)}
        />
      )}
      {bill && !mustCollect && <FareEarned farePaise={bill.farePaise} />}
      <AddTollsButton trip={trip} />
      <PaymentPanel tripRef={trip.id} payments={payments} isMainAction={mustCollect} />
      <SafetyAfterTaxi trip={trip} />
      <EndingNote trip={trip} />
      {mustCollect && <WayBackOffer trip={trip} />}
      <RatingCard tripRef={trip.id} />
      <Card>
        <Column gap="lg">
          <RouteRail stops={listTravelledStops(trip)} compact />
          {bill && <FareLines trip={trip} />}
        </Column>
      </Card>
      <ReportsSection tripRef={trip.id} />
      {mustCollect && <Button {...leave} variant="secondary" />}
    </Screen>
  );
}

/** A disputed payment waits for the rider or staff to answer, so the driver is free to leave. */
function isToCollectNow(payment: Payment): boolean {
  return isUnsettled(payment) && !isUndecidedClaim(paymentStateOf(payment));
}

function describeFee(feePaise: number): string {
  if (feePaise === 0) return t('driver.over.noFee');
  return t('driver.over.fee', { fee: formatRupees(feePaise) });
}

function FareEarned({ farePaise }: { farePaise: number }): ReactElement {
  return (
    <Column accessible align="center">
      <IconTile icon={Check} size={56} round solid />
      <Text variant="display">{formatRupees(farePaise)}</Text>
      <Text color="textSecondary">{t('driver.over.yourFare')}</Text>
    </Column>
  );
}
