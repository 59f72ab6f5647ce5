import type { TaxiTrip } from '@humraah/contract';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';

import { Button, Card, Outcome, Row, Screen } from '@/components';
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
      <KeepSearchingNote trip={trip} />
      <Card>
        <TripFacts trip={trip} />
      </Card>
      <MakeCommuteButton booked={trip} />
    </Screen>
  );
}
