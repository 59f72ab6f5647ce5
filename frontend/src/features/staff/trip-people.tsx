import type { StaffTrip, TripPerson } from '@humraah/contract';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import { Card, Column, IconTile, Row, Tag, Text } from '@/components';
import { PersonRow } from '@/features/trips';
import { t } from '@/i18n';
import { PersonActions } from './person-actions';
import { RingButton } from './ring-button';

/** Shows staff a card for everyone on a trip. A guest comes first, since they are in the car. */
export function TripPeople({ trip }: { trip: StaffTrip }): ReactElement {
  const { id: tripRef, guestName, people } = trip;
  const rider = people.find(({ role }) => role === 'rider');
  return (
    <>
      {guestName && rider ? (
        <Card>
          <Row gap="md">
            <IconTile icon={UserRound} tone="info" size={48} round />
            <Column grow>
              <Text variant="row">{guestName}</Text>
              <Text variant="caption">{t('alerts.person.guest', { name: rider.name })}</Text>
            </Column>
          </Row>
          <RingButton name={guestName} whose={{ id: rider.id, tripRef, ofGuest: true }} />
        </Card>
      ) : null}
      {people.map((person) => (
        <PersonCard key={person.id} trip={trip} person={person} />
      ))}
    </>
  );
}

function PersonCard({ trip, person }: { trip: StaffTrip; person: TripPerson }): ReactElement {
  const vehicle = person.id === trip.vehicle?.ownerId ? trip.vehicle : null;
  const isBooker = person.role === 'rider' && trip.guestName !== null;
  const tag = person.hasLeft ? (
    <Tag tone="warning" label={t('alerts.person.left')} />
  ) : (
    isBooker && <Tag tone="neutral" label={t('alerts.person.booker')} />
  );
  return (
    <Card>
      <PersonRow user={person} role={person.role} vehicle={vehicle} trailing={tag} />
      <PersonActions user={person} tripRef={trip.id} />
      {person.accountState === 'deleted' && (person.hasPhone || vehicle) && (
        <Text variant="caption">
          {t(`alerts.person.${person.hasPhone ? 'kept' : 'onlyPlate'}`)}
        </Text>
      )}
    </Card>
  );
}
