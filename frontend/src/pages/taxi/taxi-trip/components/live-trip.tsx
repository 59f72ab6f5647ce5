import type { TaxiTrip } from '@humraah/contract';
import { useState, type ReactElement } from 'react';

import { AnnouncedText, Column, Divider, MapScreen, Text } from '@/components';
import { CallConsentQuestion } from '@/features/calls/call-consent-question';
import { useCancelTerms } from '@/features/taxi/use-cancel-terms';
import { findWalk, WalkToPickup } from '@/features/taxi/walk-to-pickup';
import { EtaHeadline, LastSeen, LiveMap } from '@/features/tracking';
import { t } from '@/i18n';
import { useStyles } from '../taxi-trip.style';
import { BookedTime } from './booked-time';
import { ChangeStopsRow } from './change-stops-row';
import { DriverRow } from './driver-row';
import { EndTripSheet } from './end-trip-sheet';
import { GuestRow } from './guest-row';
import { RideProgress } from './ride-progress';
import { PinLockNotice, StartPin } from './start-pin';
import { TripActions } from './trip-actions';

/** A rider on board watches the map, so it gets more room unless they have a question to answer. */
const RIDING_MAP_HEIGHT = 180;

/** Shows the trip from the moment that a driver accepts it until the drop-off. */
export function LiveTrip({
  trip,
  onCancel,
}: {
  trip: TaxiTrip;
  onCancel: () => void;
}): ReactElement {
  const { id, stops, status, driver, vehicle } = trip;
  const isRiding = status === 'in_progress';
  const [isEnding, setIsEnding] = useState(false);
  const askToEnd = (): void => setIsEnding(true);
  return (
    <MapScreen
      renderMap={(covered) => (
        <LiveMap
          tripId={id}
          stops={stops}
          polyline={trip.polyline}
          isAwaited={!isRiding}
          dashedLine={isRiding ? undefined : findWalk(trip)}
          padding={covered}
        />
      )}
      minMapHeight={isRiding && !trip.meterStop ? RIDING_MAP_HEIGHT : undefined}
      footer={<TripActions trip={trip} onCancel={onCancel} onEnd={askToEnd} />}
    >
      <GuestRow trip={trip} />
      {isRiding ? <RideProgress trip={trip} onEnd={askToEnd} /> : <BeforePickup trip={trip} />}
      {isRiding && <ChangeStopsRow trip={trip} />}
      {isRiding && <Divider />}
      {driver && vehicle && <DriverRow driver={driver} vehicle={vehicle} isAwaited={!isRiding} />}
      {!isRiding && <CallConsentQuestion caller="driver" />}
      {!isRiding && <ChangeStopsRow trip={trip} />}
      {!isRiding && <CancelTerms trip={trip} />}
      {isEnding && <EndTripSheet trip={trip} onClose={() => setIsEnding(false)} />}
    </MapScreen>
  );
}

function BeforePickup({ trip }: { trip: TaxiTrip }): ReactElement {
  const { id, stops, isDriverAtPickup, pin, pinLockedUntil, scheduledAt } = trip;
  const walk = findWalk(trip);
  const variant = scheduledAt ? 'row' : 'headline';
  return (
    <>
      {scheduledAt && <BookedTime at={scheduledAt} />}
      {isDriverAtPickup ? (
        <Column>
          <AnnouncedText role="heading" variant={variant}>
            {t('taxi.live.arriving')}
          </AnnouncedText>
          <Text color="textSecondary">
            {t('taxi.live.meetAt', { place: stops[0]?.label ?? '' })}
          </Text>
        </Column>
      ) : (
        <EtaHeadline tripId={id} variant={variant} fallback={t('taxi.live.assigned')} />
      )}
      <LastSeen tripId={id} />
      {walk && <WalkToPickup walk={walk} />}
      {pinLockedUntil ? <PinLockNotice until={pinLockedUntil} /> : null}
      {pin ? <StartPin pin={pin} /> : null}
    </>
  );
}

function CancelTerms({ trip }: { trip: TaxiTrip }): ReactElement {
  const styles = useStyles();
  const { summary } = useCancelTerms(trip);
  return (
    <Text variant="caption" align="center" style={styles.figures}>
      {summary}
    </Text>
  );
}
