import type { TaxiTrip } from '@humraah/contract';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';

import { useConfig } from '@/api/config';
import { Button, Card, Notice, Outcome, Row, Screen } from '@/components';
import { CallConsentQuestion } from '@/features/calls/call-consent-question';
import { SeatSwap } from '@/features/carpool/seat-swap';
import { MakeCommuteButton } from '@/features/commutes/make-commute-button';
import { KeepSearchingNote } from '@/features/taxi/keep-searching-note';
import { t } from '@/i18n';
import { formatDayTime, formatTime } from '@/i18n/format';
import { TripFacts } from './trip-facts';

interface ScheduledProps {
  trip: TaxiTrip;
  onChange: () => void;
  onDone: () => void;
  onCancel: () => void;
}

export function Scheduled({ trip, onChange, onDone, onCancel }: ScheduledProps): ReactElement {
  const { scheduledAt, dispatchAt } = trip;
  const isTexted = useConfig().data?.textsScheduledTrips;
  return (
    <Screen
      title={t('taxi.trip.title')}
      footer={
        <>
          <Row>
            <Button
              grow
              variant="secondary"
              size="small"
              label={t('taxi.scheduled.change')}
              onPress={onChange}
            />
            <Button
              grow
              variant="quietDanger"
              size="small"
              label={t('taxi.cancel.open')}
              onPress={onCancel}
            />
          </Row>
          <Button label={t('common.done')} onPress={onDone} />
        </>
      }
    >
      {scheduledAt && dispatchAt ? (
        <Outcome
          icon={CalendarCheck}
          tone="brand"
          title={t('taxi.scheduled.title')}
          highlight={formatDayTime(scheduledAt)}
          message={t('taxi.scheduled.searchBegins', { time: formatTime(dispatchAt) })}
        />
      ) : null}
      <SeatSwap trip={trip} />
      <Card>
        <TripFacts trip={trip} />
      </Card>
      <KeepSearchingNote trip={trip} />
      {isTexted && <Notice icon={MessageSquareText} message={t('calls.textsScheduled')} />}
      <CallConsentQuestion caller="driver" />
      <MakeCommuteButton booked={trip} />
    </Screen>
  );
}
