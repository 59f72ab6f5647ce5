import {
  formatRupees,
  isUndecidedClaim,
  paymentStateOf,
  type Payment,
  type TaxiTrip,
} from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { useDriverState } from '@/api/driver';
import { Button, Card, Column, IconTile, RouteRail, Screen, Text } from '@/components';
import { PaymentPanel } from '@/features/money';
import { isUnsettled } from '@/features/money/bills';
import { Outcome } from '@/components/outcome';
import { EndingNote } from '@/features/taxi/ending-note';
import { FareLines } from '@/features/taxi/fare-lines';
import { listTravelledStops } from '@/features/taxi/travelled-stops';
import { RatingCard, ReportsSection } from '@/features/trips';
import { t } from '@/i18n';
import { useBackToConsole } from '../use-back-to-console';

const WHO_CANCELLED = { rider: 'byRider', driver: 'byDriver', staff: 'byStaff' } as const;

/** The money comes first, and has the screen to itself, since the rider is about to get out. */
export function TripOver({ trip }: { trip: TaxiTrip }): ReactElement {
  const leave = useWayOn(trip);
  const { bill, cancellation, payments } = trip;
  const mustCollect = bill !== null && payments.some(isToCollectNow);

  return (
    <Screen
      title={t(bill ? 'driver.over.title' : 'driver.over.cancelledTitle')}
      footer={!mustCollect && <Button {...leave} />}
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
      <PaymentPanel tripRef={trip.id} payments={payments} isMainAction={mustCollect} />
      <EndingNote trip={trip} />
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

/** A claim waits for the rider or for staff, so it does not keep the driver here. */
function isToCollectNow(payment: Payment): boolean {
  return isUnsettled(payment) && !isUndecidedClaim(paymentStateOf(payment));
}

/** To the console, unless the driver has already accepted their next trip. */
function useWayOn({ id }: TaxiTrip): { label: string; onPress: () => void } {
  const navigation = useNavigation();
  const backToConsole = useBackToConsole();
  const tripId = useDriverState().data?.tripId;
  if (!tripId || tripId === id) return { label: t('driver.over.next'), onPress: backToConsole };
  return {
    label: t('driver.console.backToTrip'),
    onPress: () => navigation.navigate('DriverTrip', { tripId }),
  };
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
