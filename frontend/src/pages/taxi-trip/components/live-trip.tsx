import type { TaxiTrip } from '@humraah/contract';
import type { ReactElement } from 'react';

import { AnnouncedText, Column, Divider, MapScreen, Text } from '../../../components';
import { EtaHeadline, LastSeen, LiveMap, StopTimes } from '../../../components/tracking';
import { t } from '../../../i18n';
import { DriverRow } from './driver-row';
import { EndAfterSilence } from './end-after-silence';
import { PinLockNotice, StartPin } from './start-pin';
import { TripActions } from './trip-actions';

/** From a driver's accepting until the drop-off. */
export function LiveTrip({ trip }: { trip: TaxiTrip }): ReactElement {
  const { id, stops, status, driver, vehicle, pin, pinLockedUntil } = trip;
  const isRiding = status === 'in_progress';
  return (
    <MapScreen
      renderMap={(covered) => (
        <LiveMap tripId={id} stops={stops} polyline={trip.polyline} padding={covered} />
      )}
      footer={<TripActions trip={trip} />}
    >
      {status === 'arriving' ? (
        <Column>
          <AnnouncedText role="heading" variant="headline">
            {t('taxi.live.arriving')}
          </AnnouncedText>
          <Text color="textSecondary">
            {t('taxi.live.meetAt', { place: stops[0]?.label ?? '' })}
          </Text>
        </Column>
      ) : (
        <EtaHeadline
          tripId={id}
          fallback={t(isRiding ? 'taxi.live.in_progress' : 'taxi.live.assigned')}
        />
      )}
      <LastSeen tripId={id} />
      {isRiding && <EndAfterSilence trip={trip} />}
      {!isRiding && pinLockedUntil ? <PinLockNotice until={pinLockedUntil} /> : null}
      {!isRiding && pin ? <StartPin pin={pin} /> : null}
      {isRiding && <StopTimes tripId={id} stops={stops} />}
      {isRiding && <Divider />}
      {driver && vehicle && <DriverRow driver={driver} vehicle={vehicle} isAwaited={!isRiding} />}
    </MapScreen>
  );
}
