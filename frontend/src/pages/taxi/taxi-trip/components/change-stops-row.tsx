import { formatRupees, type StopRequest, type TaxiTrip } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';

import { api } from '@/api/api';
import { setTaxiTrip } from '@/api/taxi';
import { useAction } from '@/api/use-action';
import { Button, Notice, ScrollIntoView } from '@/components';
import { useSecondsUntil } from '@/hooks/use-seconds-until';
import { t } from '@/i18n';
import { formatCountdown } from '@/i18n/format';

/** Offers to change the stops, or says what has become of a change that the driver must agree to. */
export function ChangeStopsRow({ trip }: { trip: TaxiTrip }): ReactElement {
  const navigation = useNavigation();
  const [dismissedId, setDismissedId] = useState<string>();
  const request = trip.stopRequest;

  if (!request || request.id === dismissedId) {
    return (
      <Button
        variant="secondary"
        size="small"
        icon={Pencil}
        label={t('stopChanges.open')}
        onPress={() => navigation.navigate('ChangeStops', { tripId: trip.id })}
      />
    );
  }
  return (
    <ScrollIntoView>
      {request.status === 'open' ? (
        <OpenRequest trip={trip} request={request} />
      ) : (
        <Notice
          tone="warning"
          title={t(`stopChanges.request.${request.status}`)}
          message={t('stopChanges.request.unchanged', { place: trip.stops.at(-1)?.label ?? '' })}
          action={{ label: t('common.close'), onPress: () => setDismissedId(request.id) }}
        />
      )}
    </ScrollIntoView>
  );
}

function OpenRequest({ trip, request }: { trip: TaxiTrip; request: StopRequest }): ReactElement {
  const leftS = Math.max(0, useSecondsUntil(request.endsAt));
  const withdraw = useAction(api.changeStops, { onSuccess: setTaxiTrip });
  return (
    <Notice
      icon={Hourglass}
      title={t('stopChanges.request.open')}
      message={t('stopChanges.request.openBody', {
        place: request.stops.at(-1)?.label ?? '',
        fare: formatRupees(request.fareEstimatePaise),
        time: formatCountdown(leftS),
      })}
      action={{
        label: t('stopChanges.request.withdraw'),
        onPress: () => withdraw.mutate({ id: trip.id, stops: trip.stops }),
      }}
    />
  );
}
