import type { Booking, InputOf, Page } from '@humraah/contract';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';

import { api } from '@/api/api';
import { useIsOnline } from '@/api/connection';
import { useAction } from '@/api/use-action';
import { Button, Chip, ChipGroup, Column, Divider, Row, showToast, Text } from '@/components';
import { ChatButton, PersonRow } from '@/features/trips';
import { t } from '@/i18n';
import { formatDay, formatDayTime, formatTime } from '@/i18n/format';
import { TimeLeft } from './booking-request';
import { groupBookings, hasSeats, type BookingGroup } from './bookings';
import { PassengerEnds } from './passenger-ends';
import { RegularSwitch } from './regular-switch';
import { describeBooking, namePassengers } from './wording';

const ANSWERS = [
  { answer: 'reject', variant: 'secondary' },
  { answer: 'accept', variant: 'tonal' },
] as const;

/** Shows one passenger's requests for several rides, to be answered together. */
export function RequestGroup({ requests }: { requests: BookingGroup }): ReactElement {
  const isOnline = useIsOnline();
  const [leftOutIds, setLeftOutIds] = useState<string[]>([]);
  const send = useAction(api.answerSeatRequests, { onSuccess: showOutcome });
  const [first] = requests;
  const ids = requests.map(({ id }) => id).filter((id) => !leftOutIds.includes(id));
  const [firstExpiresAt] = requests.flatMap(({ expiresAt }) => expiresAt ?? []).sort();

  function toggle(id: string): void {
    setLeftOutIds(
      ids.includes(id) ? [...leftOutIds, id] : leftOutIds.filter((each) => each !== id),
    );
  }

  return (
    <Column gap="md">
      <Row justify="space-between" wrap>
        <Text role="heading" variant="section">
          {t('series.requests.title', { name: namePassengers(first), count: requests.length })}
        </Text>
        {firstExpiresAt ? <TimeLeft expiresAt={firstExpiresAt} /> : null}
      </Row>
      <PersonRow
        user={first.passenger}
        role="passenger"
        trailing={<ChatButton tripRef={first.id} compact />}
      />
      {groupBookings(requests, describeJourney).map((days) => (
        <JourneyDays key={describeJourney(days[0])} days={days} chosenIds={ids} onToggle={toggle} />
      ))}
      <Text variant="caption">{t('series.requests.hint')}</Text>
      <Row>
        {ANSWERS.map(({ answer, variant }) => (
          <Button
            key={answer}
            grow
            size="small"
            variant={variant}
            label={t(`series.requests.${answer}`, { count: ids.length })}
            disabled={!isOnline || ids.length === 0 || send.isPending}
            loading={send.isPending && send.variables.answer === answer}
            onPress={() => send.mutate({ ids, answer }, { onSuccess: () => setLeftOutIds([]) })}
          />
        ))}
      </Row>
      <Divider />
      <RegularSwitch booking={first} />
    </Column>
  );
}

interface JourneyDaysProps {
  days: BookingGroup;
  chosenIds: string[];
  onToggle: (id: string) => void;
}

function JourneyDays({ days, chosenIds, onToggle }: JourneyDaysProps): ReactElement {
  return (
    <Column gap="sm">
      <Divider />
      <PassengerEnds booking={days[0]} />
      <Text variant="label" color="textSecondary">
        {describeBooking(days[0])}
      </Text>
      <ChipGroup>
        {days.map(({ id, boardAt }) => (
          <Chip
            key={id}
            icon={chosenIds.includes(id) ? Check : undefined}
            label={formatDay(boardAt)}
            accessibilityLabel={formatDayTime(boardAt)}
            selected={chosenIds.includes(id)}
            onPress={() => onToggle(id)}
          />
        ))}
      </ChipGroup>
    </Column>
  );
}

/** Requests that differ only by their day read the same, and are shown once. */
function describeJourney(booking: Booking): string {
  const { boardingPoint, dropStop, boardAt } = booking;
  return [
    boardingPoint.label,
    dropStop.label,
    formatTime(boardAt),
    describeBooking(booking),
  ].join();
}

function showOutcome({ items }: Page<Booking>, { answer }: InputOf<'answerSeatRequests'>): void {
  const name = namePassengers(...items.slice(0, 1));
  const [accepted, count] = [items.filter(hasSeats).length, items.length];
  if (answer === 'reject') showToast(t('series.requests.rejected'));
  else if (accepted < count)
    showToast(t('series.requests.someFailed', { accepted, count }), { kind: 'error' });
  else showToast(t('series.requests.accepted', { name, count }), { kind: 'success' });
}
