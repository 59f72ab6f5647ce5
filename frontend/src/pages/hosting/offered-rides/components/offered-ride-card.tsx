import type { CarpoolRide } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import { Fragment, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useRideBookings } from '@/api/carpool';
import { setHostedRide } from '@/api/hosting';
import { Button, Card, Divider, Row, SectionTitle, Skeleton, Touchable } from '@/components';
import { BookingRequest } from '@/features/hosting/booking-request';
import { awaitsAnswer } from '@/features/hosting/bookings';
import { CancelRideSheet } from '@/features/hosting/cancel-ride-sheet';
import { CompleteRideButton } from '@/features/hosting/complete-ride-button';
import {
  StartHint,
  StartRideButton,
  type RideButtonProps,
} from '@/features/hosting/start-ride-button';
import { useRequestGroups } from '@/features/hosting/use-request-groups';
import { QueryView } from '@/features/server-data/query-view';
import { t } from '@/i18n';
import { useStyles } from '../offered-rides.style';
import { RideSummary } from './ride-summary';

export function OfferedRideCard({ ride }: { ride: CarpoolRide }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  // Requests for several rides are answered together, at the head of the list.
  const groupedIds = useRequestGroups()
    .flat()
    .filter(({ rideId }) => rideId === ride.id)
    .map(({ id }) => id);
  const openRequests = (ride.hosting?.openRequests ?? 0) - groupedIds.length;

  function open(latest: CarpoolRide): void {
    setHostedRide(latest);
    navigation.navigate('HostedRide', { rideId: latest.id });
  }

  return (
    <Card variant="large" padded={false} style={styles.card}>
      <Touchable onPress={() => open(ride)} style={styles.summary}>
        <RideSummary ride={ride} />
      </Touchable>
      {openRequests > 0 && (
        <Requests rideId={ride.id} count={openRequests} groupedIds={groupedIds} />
      )}
      {!ride.endedAt && <Actions ride={ride} onDone={open} />}
    </Card>
  );
}

interface RequestsProps {
  rideId: string;
  count: number;
  groupedIds: string[];
}

function Requests({ rideId, count, groupedIds }: RequestsProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.requests}>
      <SectionTitle title={t('hosting.request.waiting', { count })} />
      <QueryView query={useRideBookings(rideId)} skeleton={<Skeleton height={180} />}>
        {(bookings) =>
          bookings
            .filter((booking) => awaitsAnswer(booking) && !groupedIds.includes(booking.id))
            .map((booking, idx) => (
              <Fragment key={booking.id}>
                {idx > 0 && <Divider />}
                <BookingRequest booking={booking} />
              </Fragment>
            ))
        }
      </QueryView>
    </View>
  );
}

function Actions({ ride, onDone }: RideButtonProps): ReactElement {
  const styles = useStyles();
  const [isCancelling, setIsCancelling] = useState(false);
  const NextStep = ride.startedAt ? CompleteRideButton : StartRideButton;
  return (
    <View style={styles.actions}>
      <Row>
        <Button
          grow
          size="small"
          variant="quietDanger"
          label={t('hosting.cancel.open')}
          onPress={() => setIsCancelling(true)}
        />
        <NextStep grow size="small" variant="tonal" ride={ride} onDone={onDone} />
      </Row>
      <StartHint ride={ride} />
      <CancelRideSheet visible={isCancelling} ride={ride} onClose={() => setIsCancelling(false)} />
    </View>
  );
}
