import { formatRupees, type MatchedRide, type Place } from '@humraah/contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { useSeatSuggestions, type Journey } from '@/api/carpool';
import { Column, Icon, IconTile, MenuGroup, MenuRow, Text, Touchable } from '@/components';
import { UserAvatar } from '@/features/photos/user-avatar';
import { t } from '@/i18n';
import { formatTime } from '@/i18n/format';
import { makeStyles } from '@/theme';
import { describeBoarding } from './describe-match';
import { openRide } from './open-carpool';

interface SeatSuggestionsProps {
  /** These are the stops of the taxi trip. */
  stops: readonly Place[];
  /** The taxi leaves at this time, or now if it is null. */
  at?: string | null;
  /** When the taxi's fare is given, only the best ride is shown, with its saving. */
  farePaise?: number;
}

/** Suggests carpool rides in place of a taxi, or draws nothing when there are none. */
export function SeatSuggestions({
  stops,
  at = null,
  farePaise,
}: SeatSuggestionsProps): ReactElement | null {
  const [origin, destination, ...furtherStops] = stops;
  // A shared car cannot make a rider's stops on the way.
  if (!origin || !destination || furtherStops.length > 0) return null;

  const journey = { origin, destination };
  if (farePaise === undefined) return <PassingRides journey={journey} at={at} />;
  return <BestRide journey={journey} at={at} farePaise={farePaise} />;
}

interface SeatsProps {
  journey: Journey;
  at: string | null;
}

function BestRide({
  journey,
  at,
  farePaise,
}: SeatsProps & { farePaise: number }): ReactElement | null {
  const styles = useStyles();
  const ride = useSeatSuggestions(journey, at).find((match) => match.pricePerSeatPaise < farePaise);
  if (!ride) return null;

  const saving = formatRupees(farePaise - ride.pricePerSeatPaise);
  return (
    <Touchable onPress={() => openRide(ride, journey)} style={styles.best}>
      <IconTile icon={Users} tone="seats" size={32} round solid />
      <Column grow>
        <Text variant="label" weight="semibold" color="heading">
          {t('carpool.suggestion.best', { ...priceAndTimeOf(ride), saving })}
        </Text>
        <Text variant="caption" color="textSecondary">
          {describeBoarding(ride.match)}
        </Text>
      </Column>
      <Icon icon={ChevronRight} size={18} color="textSecondary" />
    </Touchable>
  );
}

function PassingRides({ journey, at }: SeatsProps): ReactElement | null {
  const rides = useSeatSuggestions(journey, at);
  if (rides.length === 0) return null;
  return (
    <MenuGroup title={t('carpool.suggestion.passingSoon')}>
      {rides.map((ride) => (
        <MenuRow
          key={ride.id}
          leading={<UserAvatar user={ride.host} size={40} />}
          label={t('carpool.suggestion.share', priceAndTimeOf(ride))}
          caption={describeBoarding(ride.match)}
          onPress={() => openRide(ride, journey)}
        />
      ))}
    </MenuGroup>
  );
}

function priceAndTimeOf(ride: MatchedRide): { price: string; time: string } {
  return { price: formatRupees(ride.pricePerSeatPaise), time: formatTime(ride.match.boardAt) };
}

const useStyles = makeStyles(({ radii, spacing, tones }) => ({
  best: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: tones.seats.tint,
  },
}));
