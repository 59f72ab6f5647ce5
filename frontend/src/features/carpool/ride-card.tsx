import { formatRupees, type MatchedRide } from '@humraah/contract';
import type { ReactElement } from 'react';

import { Card, Column, RatingLabel, RouteRail, Row, Text } from '@/components';
import { UserAvatar } from '@/features/photos/user-avatar';
import type { RideSearch } from '@/api/carpool';
import { t } from '@/i18n';
import { formatTime } from '@/i18n/format';
import { nameVehicle } from '@/features/trips/names';
import { describeBoarding, describeDeparture, describeLeaving } from './leg';
import { openRide } from './open-carpool';
import { SavingTag, SeatTags } from './ride-tags';

/** Shows a ride in the search results, with the leg that matches the search. */
export function RideCard({
  ride,
  search,
}: {
  ride: MatchedRide;
  search: RideSearch;
}): ReactElement {
  const { host, vehicle, match } = ride;
  const departure = describeDeparture(ride, match);
  const ends = [
    {
      label: match.boardingPoint.label,
      time: formatTime(match.boardAt),
      caption: describeBoarding(match),
    },
    {
      label: ride.stops[match.dropIdx]?.label ?? '',
      time: formatTime(match.dropAt),
      caption: describeLeaving(match),
    },
  ];
  return (
    <Card variant="large" onPress={() => openRide(ride, search, search.seats)}>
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
      <RouteRail compact stops={ends} />
      {departure ? <Text variant="caption">{departure}</Text> : null}
      <Row wrap>
        <SavingTag leg={match} amountPaise={search.seats * ride.pricePerSeatPaise} />
        <SeatTags ride={ride} />
      </Row>
    </Card>
  );
}
