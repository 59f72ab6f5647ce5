import type { CarpoolRide, CoPassenger } from '@humraah/contract';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import { Card, Column, IconTile, RatingLabel, Row, Tag, Text } from '@/components';
import { t } from '@/i18n';

/** Shows who else has seats on a ride. A ride that came from a list does not say, until it loads. */
export function CoPassengersCard({ ride }: { ride: CarpoolRide }): ReactElement | null {
  const { coPassengers, startedAt } = ride;
  if (!coPassengers) return null;
  const count = coPassengers.reduce((sum, { seats }) => sum + seats, 0);
  if (count === 0) {
    return startedAt ? null : (
      <Card>
        <Text color="textSecondary">{t('companions.others.none')}</Text>
      </Card>
    );
  }
  return (
    <Card>
      <Text role="heading" variant="section">
        {t('companions.others.title', { count })}
      </Text>
      {coPassengers.map((person, idx) => (
        <CoPassengerRow key={idx} person={person} />
      ))}
      {!startedAt && <Text variant="caption">{t('companions.others.namesLater')}</Text>}
    </Card>
  );
}

function CoPassengerRow({ person }: { person: CoPassenger }): ReactElement {
  const name = person.firstName ?? t('trips.role.passenger');
  return (
    <Row gap="md">
      <IconTile icon={UserRound} tone="seats" size={40} round />
      <Column grow>
        <Text variant="row">
          {person.seats > 1
            ? t('companions.others.party', { name, count: person.seats - 1 })
            : name}
        </Text>
        <Row wrap>
          <RatingLabel rating={person.ratingAvg} count={person.ratingCount} />
          {person.idVerified && (
            <Tag tone="brand" icon={BadgeCheck} label={t('companions.others.verified')} />
          )}
        </Row>
      </Column>
    </Row>
  );
}
