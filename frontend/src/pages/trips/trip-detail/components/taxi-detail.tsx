import type { TaxiTrip } from '@humraah/contract';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState, type ReactElement } from 'react';

import { useChat } from '@/api/chat';
import { refreshTaxiTrips } from '@/api/taxi';
import { useRating } from '@/api/trips';
import { Card, DetailRow, Notice, Screen } from '@/components';
import { SeatSwap } from '@/features/carpool/seat-swap';
import { AddTollsButton } from '@/features/driver/add-tolls-button';
import { WayBackOffer } from '@/features/hosting/way-back-offer';
import { PaymentPanel } from '@/features/money';
import { isUnsettled } from '@/features/money/bills';
import { ReceiptActions, ShareReceiptButton } from '@/features/receipts/receipt-actions';
import { SafetyAfterTaxi } from '@/features/sos/safety-after-trip';
import { FareLines } from '@/features/taxi/fare-lines';
import { KeepSearchingNote } from '@/features/taxi/keep-searching-note';
import { ChatButton, PersonRow, RatingCard, ReportsSection, ShareButton } from '@/features/trips';
import { firstNameOf } from '@/features/trips/names';
import { t } from '@/i18n';
import { JourneyCard } from './journey-card';
import { RiderActions } from './rider-actions';
import { StatusNote } from './status-note';

interface TaxiDetailProps {
  trip: TaxiTrip;
  role: 'rider' | 'driver';
}

/** Shows a taxi trip that is scheduled or over. A payment or rating that is due comes first. */
export function TaxiDetail({ trip, role }: TaxiDetailProps): ReactElement {
  const isScheduled = trip.status === 'scheduled';
  const isUnpaid = trip.payments.some(isUnsettled);
  // The fee's own payment already says all that the fare lines would.
  const hasOnlyAFee = Boolean(trip.cancellation?.feePaise);
  const hasReceipt = trip.bill !== null || hasOnlyAFee;
  const payments = <PaymentPanel tripRef={trip.id} payments={trip.payments} />;
  const cameToRate = useCameToRate(trip.id);
  const rating = <RatingCard tripRef={trip.id} />;

  return (
    <Screen
      title={t('trips.detail.title')}
      onRefresh={refreshTaxiTrips}
      actions={isScheduled && <ShareButton tripRef={trip.id} variant="plain" compact />}
      footer={role === 'rider' && <RiderActions trip={trip} />}
    >
      {isScheduled && <SeatSwap trip={trip} />}
      <StatusNote trip={trip} role={role} />
      <SafetyAfterTaxi trip={trip} />
      {role === 'driver' && <AddTollsButton trip={trip} />}
      {role === 'driver' && <WayBackOffer trip={trip} />}
      {isUnpaid && payments}
      {cameToRate && rating}
      <JourneyCard trip={trip} />
      {isScheduled && <KeepSearchingNote trip={trip} />}
      <LostDrivers trip={trip} />
      <OtherSide trip={trip} role={role} />
      {!cameToRate && rating}
      {!hasOnlyAFee && (
        <Card>
          <FareLines trip={trip} />
          {isScheduled && (
            <DetailRow
              label={t('trips.detail.method')}
              value={t(`common.paymentMethod.${trip.paymentMethod}`)}
            />
          )}
        </Card>
      )}
      {!isUnpaid && payments}
      {hasReceipt && role === 'rider' && <ReceiptActions trip={trip} />}
      {hasReceipt && role === 'driver' && <ShareReceiptButton tripRef={trip.id} />}
      <ReportsSection tripRef={trip.id} />
    </Screen>
  );
}

/** The result stays true after the rating is sent, so that its card does not move on the screen. */
function useCameToRate(tripRef: string): boolean {
  const canRate = useRating(tripRef).data?.canRate ?? false;
  const [cameToRate, setCameToRate] = useState(canRate);
  if (canRate && !cameToRate) setCameToRate(true);
  return cameToRate;
}

function OtherSide({ trip, role }: TaxiDetailProps): ReactElement | null {
  const isChatOpen = useChat(trip.id).data?.isOpen;
  if (!trip.driver) return null;

  const chat = isChatOpen && <ChatButton tripRef={trip.id} compact />;
  return (
    <Card>
      {role === 'rider' ? (
        <PersonRow user={trip.driver} role="driver" vehicle={trip.vehicle} trailing={chat} />
      ) : (
        <PersonRow user={trip.rider} role="rider" trailing={chat} />
      )}
    </Card>
  );
}

function LostDrivers({ trip }: { trip: TaxiTrip }): ReactElement[] {
  return trip.lostDrivers.map(({ name, reason }, idx) => (
    <Notice
      key={idx}
      tone="neutral"
      icon={UserRoundX}
      title={t('trips.detail.lostDriver', { name: firstNameOf(name) || t('trips.detail.aDriver') })}
      message={t(`trips.detail.reason.${reason}`)}
    />
  ));
}
