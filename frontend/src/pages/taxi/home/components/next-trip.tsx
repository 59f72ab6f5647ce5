import { nameDestination, type TripSummary } from '@humraah/contract';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';

import { Column, Icon, Text, Touchable } from '@/components';
import { openTrip } from '@/features/trips/open-trip';
import { withGuestName } from '@/features/trips/own-journey';
import { t } from '@/i18n';
import { formatDayTime } from '@/i18n/format';
import { useStyles } from '../home.style';

export function NextTrip({ trip }: { trip: TripSummary }): ReactElement {
  const styles = useStyles();
  const isUnanswered = trip.kind === 'booking' && trip.status === 'requested';
  const place = nameDestination(trip.stops);
  return (
    <Touchable
      accessibilityHint={t('taxi.home.next.open')}
      onPress={() => openTrip(trip)}
      style={styles.nextTrip}
    >
      <Icon icon={trip.kind === 'taxi' ? CalendarClock : UsersRound} color="primary" />
      <Column grow>
        <Text variant="row">{withGuestName(formatDayTime(trip.startsAt), trip)}</Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {t(`taxi.home.next.${isUnanswered ? 'request' : trip.kind}`, { place })}
        </Text>
      </Column>
      <Icon icon={ChevronRight} size={18} color="textMuted" />
    </Touchable>
  );
}
