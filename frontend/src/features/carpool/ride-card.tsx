import { formatRupees, istMoment, type MatchedRide } from '@humraah/contract';
import type { ReactElement } from 'react';

import type { RideSearch } from '@/api/carpool';
import { Card, Column, RatingLabel, Row, Text } from '@/components';
import { UserAvatar } from '@/features/photos/user-avatar';
import { nameVehicle } from '@/features/trips/names';
import { t } from '@/i18n';
import { describeDeparture } from './describe-match';
import { openRide } from './open-carpool';
import { MatchEnds } from './ride-stops';
import { OwnBookingTag, SavingTag, SeatTags } from './ride-tags';

/** Shows a ride in the search results, with the part that matches the search. */
export function RideCard({
  ride,
  search,
  onPress = () => openRide(ride, search, search.seats),
}: {
  ride: MatchedRide;
  search: RideSearch;
  /** By default a tap opens the ride. */
  onPress?: () => void;
}): ReactElement {
  const { match } = ride;
  const departure = describeDeparture(ride, match);
  return (
    <Card variant="large" onPress={onPress}>
      <HostAndPrice ride={ride} />
      <MatchEnds compact ride={ride} match={match} day={istMoment(search.date)} />
      {departure ? <Text variant="caption">{departure}</Text> : null}
      <Row wrap>
        {ride.ownBooking ? (
          <OwnBookingTag status={ride.ownBooking} />
        ) : (
          <SavingTag match={match} amountPaise={search.seats * ride.pricePerSeatPaise} />
        )}
        <SeatTags ride={ride} />
      </Row>
    </Card>
  );
}

export function HostAndPrice({ ride }: { ride: MatchedRide }): ReactElement {
  const { host, vehicle } = ride;
  return (
    <Row gap="md">
      <UserAvatar user={host} />
      <Column grow>
        <Text variant="row" numberOfLines={1}>
          {host.name}
        </Text>
        <Row wrap>
          <RatingLabel rating={host.ratingAvg} count={host.ratingCount} />
          <Text variant="caption" numberOfLines={1}>
            {nameVehicle(vehicle)}
          </Text>
        </Row>
      </Column>
      <Column align="flex-end">
        <Text variant="headline" color="primary">
          {formatRupees(ride.pricePerSeatPaise)}
        </Text>
        <Text variant="caption">{t('carpool.perSeat')}</Text>
      </Column>
    </Row>
  );
}
