import { hostLateAt } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Landmark from 'lucide-react-native/icons/landmark';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';

import { refreshCarpool } from '@/api/carpool';
import { useRules } from '@/api/config';
import { Button, Card, DetailRow, Outcome, Row, Screen, Tag, Text } from '@/components';
import { BookingCallButton } from '@/features/calls/call-button';
import { CallConsentQuestion } from '@/features/calls/call-consent-question';
import { CoPassengersCard } from '@/features/carpool/co-passengers';
import { HostCard } from '@/features/carpool/host-card';
import { SeatsLeftTag } from '@/features/carpool/ride-tags';
import { RouteCard } from '@/features/carpool/route-card';
import { MakeCommuteButton } from '@/features/commutes/make-commute-button';
import { PaymentPanel } from '@/features/money';
import { openDirections } from '@/features/tracking/open-directions';
import { ChatButton, ReportsSection, SafetyButton, ShareButton } from '@/features/trips';
import { nameOf } from '@/features/trips/names';
import { useNow } from '@/hooks/use-now';
import { t, type TextKey } from '@/i18n';
import { formatCountdown, formatDayTime } from '@/i18n/format';
import type { BookedRide } from '../booked-ride';
import { BookingTotal } from './booking-total';
import { CancelButton } from './cancel-button';
import { KeptTaxi } from './kept-taxi';
import { NotStarted } from './not-started';

/** Shows a request or a confirmed booking until its ride starts. */
export function Upcoming({ booking, ride }: BookedRide): ReactElement {
  const navigation = useNavigation();
  const isConfirmed = booking.status === 'confirmed';
  const now = useNow(10_000);
  const lateAt = hostLateAt(useRules(), { boardAt: ride.departAt });
  const isHostLate = isConfirmed && now >= lateAt;
  return (
    <Screen
      title={t('carpool.booking.title')}
      // A host can drive off without tapping Start, so Safety is here before the ride is live.
      actions={
        isConfirmed && (
          <>
            <SafetyButton tripRef={booking.id} compact variant="plain" />
            <ShareButton tripRef={booking.id} compact variant="plain" />
          </>
        )
      }
      onRefresh={refreshCarpool}
      footer={
        <Row gap="md">
          <ChatButton tripRef={booking.id} compact />
          <BookingCallButton booking={booking} compact />
          {isHostLate ? (
            <CancelButton booking={booking} ride={ride} isMainAction />
          ) : (
            <Button
              grow
              variant={booking.isCharging ? 'secondary' : 'primary'}
              label={t('common.done')}
              onPress={navigation.goBack}
            />
          )}
        </Row>
      }
    >
      {isHostLate ? (
        <NotStarted booking={booking} ride={ride} />
      ) : (
        <StatusHeading booking={booking} ride={ride} isDue={now >= new Date(ride.departAt)} />
      )}
      <KeptTaxi booking={booking} />
      <RouteCard ride={ride} match={booking}>
        {isConfirmed && (
          <Button
            variant="secondary"
            size="small"
            icon={Navigation}
            label={t('carpool.booking.directions')}
            onPress={() => void openDirections(booking.boardingPoint, 'walking')}
          />
        )}
      </RouteCard>
      {isConfirmed && <CallConsentQuestion caller="host" />}
      {!isHostLate && !booking.isCharging && (
        <MakeCommuteButton booked={booking} isOnWomenOnlyRide={ride.womenOnly} />
      )}
      <HostCard ride={ride} trailing={<SeatsLeftTag ride={ride} />} />
      <CoPassengersCard ride={ride} />
      <Card>
        <BookingTotal booking={booking} />
        <DetailRow
          label={t('carpool.booking.paymentMethod')}
          value={t(`common.paymentMethod.${booking.paymentMethod}`)}
        />
        <Text variant="caption">{t('carpool.ride.freeCancellation')}</Text>
      </Card>
      {isConfirmed && <PaymentPanel tripRef={booking.id} payments={booking.payments} />}
      <ReportsSection tripRef={booking.id} />
      {!isHostLate && <CancelButton booking={booking} ride={ride} />}
    </Screen>
  );
}

function StatusHeading({ booking, ride, isDue }: BookedRide & { isDue: boolean }): ReactElement {
  if (booking.status === 'confirmed') {
    return (
      <Outcome
        icon={Check}
        tone="brand"
        title={t('carpool.booking.confirmed', { count: booking.seats })}
        highlight={formatDayTime(booking.boardAt)}
        message={
          isDue
            ? t('carpool.booking.dueHint', { name: nameOf(ride.host) })
            : t('carpool.booking.confirmedHint')
        }
      />
    );
  }
  if (booking.isCharging) {
    return (
      <>
        <Outcome
          icon={Landmark}
          tone="info"
          title={t('carpool.booking.charging')}
          message={t('carpool.booking.chargingHint')}
        />
        <TimeLeft until={booking.expiresAt} words="carpool.booking.timeHeld" />
        <PaymentPanel tripRef={booking.id} payments={booking.payments} />
      </>
    );
  }
  return (
    <>
      <Outcome
        icon={Hourglass}
        tone="warning"
        title={t('carpool.booking.requested', { name: nameOf(ride.host) })}
        message={t('carpool.booking.requestedHint')}
      />
      <TimeLeft until={booking.expiresAt} words="carpool.booking.timeToAnswer" />
    </>
  );
}

function TimeLeft({ until, words }: { until: string | null; words: TextKey }): ReactElement | null {
  const now = useNow(1000);
  if (!until) return null;
  return (
    <Row justify="center">
      <Tag
        status
        tone="warning"
        label={t(words, { time: formatCountdown(differenceInSeconds(until, now)) })}
      />
    </Row>
  );
}
