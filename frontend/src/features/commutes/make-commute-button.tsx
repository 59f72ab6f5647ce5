import {
  distanceM,
  MAX_COMMUTES,
  type Booking,
  type Place,
  type TaxiTrip,
} from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import type { ReactElement } from 'react';

import { useCommutes } from '@/api/commutes';
import { useRules } from '@/api/config';
import { MenuGroup, MenuRow } from '@/components';
import { t } from '@/i18n';
import type { TripToRepeat } from '@/router/routes';

interface MakeCommuteButtonProps {
  booked: Booking | TaxiTrip;
  isOnWomenOnlyRide?: boolean;
}

/** Offers to repeat a booked journey, unless one of the user's commutes already makes it. */
export function MakeCommuteButton({
  booked,
  isOnWomenOnlyRide = false,
}: MakeCommuteButtonProps): ReactElement | null {
  const navigation = useNavigation();
  const { matchRadiusM } = useRules().carpool;
  const commutes = useCommutes({ refetchOnMount: false }).data;
  const trip = toTripToRepeat(booked, isOnWomenOnlyRide);
  if (!trip || !commutes || commutes.length >= MAX_COMMUTES) return null;

  const isAnEnd = (place: Place): boolean =>
    [trip.origin, trip.destination].some((end) => distanceM(end, place) <= matchRadiusM);
  if (commutes.some(({ origin, destination }) => isAnEnd(origin) && isAnEnd(destination)))
    return null;

  return (
    <MenuGroup>
      <MenuRow
        icon={CalendarSync}
        label={t('commutes.makeThis')}
        caption={t('commutes.pitch')}
        onPress={() => navigation.navigate('CommuteForm', { trip })}
      />
    </MenuGroup>
  );
}

function toTripToRepeat(
  booked: Booking | TaxiTrip,
  isOnWomenOnlyRide: boolean,
): TripToRepeat | null {
  const womenOnly = 'journey' in booked ? isOnWomenOnlyRide : booked.womanDriver;
  const choices = { paymentMethod: booked.paymentMethod, womenOnly };
  if ('journey' in booked)
    return booked.journey && { ...booked.journey, at: booked.boardAt, ...choices };

  const [origin, destination] = [booked.stops[0], booked.stops.at(booked.wait?.stopIdx ?? -1)];
  if (!origin || !destination || booked.guest) return null;
  return { origin, destination, at: booked.scheduledAt ?? booked.createdAt, ...choices };
}
