import { formatRupees, type StopRequest, type TaxiTrip } from '@humraah/contract';
import Route from 'lucide-react-native/icons/route';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { api } from '@/api/api';
import { setTaxiTrip } from '@/api/taxi';
import { useAction } from '@/api/use-action';
import { AnnouncedText, Button, Column, Notice, Row, ScrollIntoView, Text } from '@/components';
import { device } from '@/device/current';
import { describeStopChange } from '@/features/taxi/trip-notes';
import { firstNameOf } from '@/features/trips/names';
import { useHasJustChanged } from '@/hooks/use-has-just-changed';
import { useNow } from '@/hooks/use-now';
import { useSecondsUntil } from '@/hooks/use-seconds-until';
import { t } from '@/i18n';
import { formatCountdown, formatDistance } from '@/i18n/format';
import { useStyles } from '../driver-trip.style';

/** A driver may look at the phone only at the next red light. */
const CHANGE_SHOWN_FOR_MS = 120_000;

/** Asks the driver to agree to a much longer route, or says that the route has just changed. */
export function StopNews({ trip }: { trip: TaxiTrip }): ReactElement | null {
  const nowMs = useNow(10_000).getTime();
  const request = trip.stopRequest?.status === 'open' ? trip.stopRequest : undefined;
  const change = trip.stopChanges
    .filter(({ at }) => nowMs - Date.parse(at) < CHANGE_SHOWN_FOR_MS)
    .at(-1);

  const newsId = request?.id ?? change?.at;
  useEffect(() => {
    if (newsId) device().haptics.play('warning');
  }, [newsId]);

  if (request) {
    return (
      <ScrollIntoView>
        <RequestCard trip={trip} request={request} />
      </ScrollIntoView>
    );
  }
  if (!change) return null;
  return (
    <Notice
      icon={Route}
      title={t('stopChanges.driver.changed')}
      message={describeStopChange(change)}
    />
  );
}

function RequestCard({ trip, request }: { trip: TaxiTrip; request: StopRequest }): ReactElement {
  const styles = useStyles();
  const leftS = Math.max(0, useSecondsUntil(request.endsAt));
  const answer = useAction(
    (agrees: boolean) => api.answerStopRequest({ id: trip.id, requestId: request.id, agrees }),
    { onSuccess: setTaxiTrip },
  );
  // A tap that was meant for one request must not answer another that has just replaced it.
  const isDisabled = useHasJustChanged(request.id) || answer.isPending || leftS === 0;
  const stopsAhead = request.stops.slice(Math.max(1, trip.nextStopIdx));

  return (
    <View style={styles.waiting}>
      <Row gap="md" align="flex-start">
        <Column grow>
          <AnnouncedText variant="section" color="warning">
            {t('stopChanges.driver.asks', {
              name: firstNameOf(trip.guest?.bookerName ?? trip.rider.name),
              distance: formatDistance(request.addedM),
            })}
          </AnnouncedText>
        </Column>
        <Text role="timer" variant="title" color="warning" style={styles.stopwatch}>
          {formatCountdown(leftS)}
        </Text>
      </Row>
      <Column>
        <Text variant="row">{stopsAhead.map(({ label }) => label).join(' → ')}</Text>
        <Text>
          {t('stopChanges.driver.fare', {
            fare: formatRupees(request.fareEstimatePaise),
            previous: formatRupees(trip.fareEstimatePaise),
          })}
        </Text>
      </Column>
      <Row gap="sm" align="stretch">
        <Button
          grow
          variant="secondary"
          label={t('stopChanges.driver.decline')}
          disabled={isDisabled}
          onPress={() => answer.mutate(false)}
        />
        <Button
          grow
          label={t('stopChanges.driver.agree')}
          disabled={isDisabled}
          onPress={() => answer.mutate(true)}
        />
      </Row>
    </View>
  );
}
