import type { TaxiTrip } from '@humraah/contract';
import type { ReactElement } from 'react';

import { api } from '@/api/api';
import { setTaxiTrip } from '@/api/taxi';
import { useCarFeed } from '@/api/tracking';
import { useAction } from '@/api/use-action';
import { Button, Notice, RouteRail, Row } from '@/components';
import { useCurrentWait, WaitNotice } from '@/features/taxi/booked-wait';
import { MeterStopped } from '@/features/taxi/meter-stopped';
import { EtaHeadline, LastSeen, StopTimes } from '@/features/tracking';
import { t } from '@/i18n';
import { useIsCarSilent } from '../use-is-car-silent';

interface RideProgressProps {
  trip: TaxiTrip;
  onEnd: () => void;
}

/** Shows the arrival times or, once the meter has stopped by itself, asks if the trip is over. */
export function RideProgress({ trip, onEnd }: RideProgressProps): ReactElement {
  const wait = useCurrentWait(trip, useCarFeed(trip.id));
  if (trip.meterStop) {
    return (
      <>
        <MeterStopped meterStop={trip.meterStop} reader="rider" />
        <MeterStoppedButtons tripId={trip.id} />
      </>
    );
  }
  if (wait) {
    return (
      <>
        <WaitNotice wait={wait} title={t('taxiOptions.thereAndBack.riderTitle')} />
        <LastSeen tripId={trip.id} />
        <RouteRail stops={trip.stops} />
      </>
    );
  }
  return (
    <>
      <EtaHeadline tripId={trip.id} fallback={t('taxi.live.in_progress')} />
      <LastSeen tripId={trip.id} />
      <SilenceNotice trip={trip} onEnd={onEnd} />
      <StopTimes tripId={trip.id} stops={trip.stops} />
    </>
  );
}

function MeterStoppedButtons({ tripId }: { tripId: string }): ReactElement {
  const keepRiding = useAction(api.keepRiding, { onSuccess: setTaxiTrip });
  const end = useAction(api.endTaxiTrip, { onSuccess: setTaxiTrip });
  return (
    <Row gap="sm" align="stretch">
      <Button
        grow
        variant="secondary"
        label={t('taxi.meterStopped.stillRiding')}
        loading={keepRiding.isPending}
        disabled={end.isPending}
        onPress={() => keepRiding.mutate({ id: tripId })}
      />
      <Button
        grow
        label={t('taxi.meterStopped.over')}
        loading={end.isPending}
        disabled={keepRiding.isPending}
        onPress={() => end.mutate({ id: tripId })}
      />
    </Row>
  );
}

function SilenceNotice({ trip, onEnd }: RideProgressProps): ReactElement | null {
  if (!useIsCarSilent(trip)) return null;
  return (
    <Notice
      tone="neutral"
      message={t('taxi.end.silence')}
      action={{ label: t('taxi.end.open'), onPress: onEnd }}
    />
  );
}
