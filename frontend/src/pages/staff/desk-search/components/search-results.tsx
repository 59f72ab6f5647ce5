import type { DeskResults, FoundPerson } from '@humraah/contract';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import {
  Card,
  Column,
  EmptyState,
  NumberPlate,
  RatingLabel,
  Row,
  SectionTitle,
  Text,
} from '@/components';
import { UserAvatar } from '@/features/photos/user-avatar';
import { FoundTripSummary } from '@/features/staff/found-trip-summary';
import { PersonActions } from '@/features/staff/person-actions';
import { describeVehicle, nameOf } from '@/features/trips/names';
import { t } from '@/i18n';

interface SearchResultsProps {
  found: DeskResults;
  onOpenTrip: (tripRef: string) => void;
}

export function SearchResults({
  found: { people, trips },
  onOpenTrip,
}: SearchResultsProps): ReactElement {
  if (people.length + trips.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('alerts.search.nothing')}
        message={t('alerts.search.nothingHint')}
      />
    );
  }
  return (
    <>
      {people.map((person) => (
        <PersonCard key={person.id} person={person} />
      ))}
      <SectionTitle title={t('alerts.search.trips')} />
      {trips.length === 0 && <Text color="textSecondary">{t('alerts.search.noTrips')}</Text>}
      {trips.map((trip) => (
        <Card key={trip.id} onPress={() => onOpenTrip(trip.id)}>
          <FoundTripSummary trip={trip} />
        </Card>
      ))}
    </>
  );
}

function PersonCard({ person }: { person: FoundPerson }): ReactElement {
  return (
    <Card>
      <Row gap="md">
        <UserAvatar user={person} />
        <Column grow align="flex-start">
          <Text variant="row">{nameOf(person)}</Text>
          <RatingLabel rating={person.ratingAvg} count={person.ratingCount} />
        </Column>
      </Row>
      {person.vehicles.map((vehicle) => (
        <Row key={vehicle.id} wrap justify="space-between">
          <Text color="textSecondary">{describeVehicle(vehicle)}</Text>
          <NumberPlate plate={vehicle.plate} size="small" />
        </Row>
      ))}
      <PersonActions user={person} />
    </Card>
  );
}
