import { formatRupees, type TaxiTrip, type VehicleClass } from '@humraah/contract';
import Venus from 'lucide-react-native/icons/venus';
import type { ReactElement } from 'react';

import { useRules } from '@/api/config';
import {
  AnnouncedText,
  Button,
  CarFromSide,
  Column,
  DetailRow,
  Divider,
  MapScreen,
  Notice,
  ProgressBar,
  RouteRail,
  Row,
  Text,
} from '@/components';
import { RouteMap } from '@/features/places/route-map';
import { SafetyAfterTaxi } from '@/features/sos/safety-after-trip';
import { DuesLine } from '@/features/taxi/fare-lines';
import { KeepSearchingNote } from '@/features/taxi/keep-searching-note';
import { TripNotes } from '@/features/taxi/trip-notes';
import { useSecondsUntil } from '@/hooks/use-seconds-until';
import { t } from '@/i18n';
import { formatCountdown } from '@/i18n/format';
import { useStyles } from '../taxi-trip.style';
import { Alternatives } from './alternatives';
import { BookedTime } from './booked-time';

interface SearchingProps {
  trip: TaxiTrip;
  isSwitchingClass: boolean;
  onSwitchClass: (vehicleClass: VehicleClass) => void;
  onCancel: () => void;
}

export function Searching({
  trip,
  isSwitchingClass,
  onSwitchClass,
  onCancel,
}: SearchingProps): ReactElement {
  const { stops, search, vehicleClass } = trip;

  return (
    <MapScreen
      renderMap={(covered) => (
        <RouteMap
          stops={stops}
          polyline={trip.polyline}
          pulseAt={stops[0]}
          fitTo={stops.slice(0, 1)}
          padding={covered}
        />
      )}
      footer={
        <Button variant="secondary" size="small" label={t('taxi.cancel.open')} onPress={onCancel} />
      }
    >
      {trip.scheduledAt && <BookedTime at={trip.scheduledAt} />}
      <Row gap="md">
        <Column grow>
          <AnnouncedText role="heading" variant={trip.scheduledAt ? 'row' : 'headline'}>
            {t('taxi.searching.title', { vehicleClass: t(`common.vehicleClass.${vehicleClass}`) })}
          </AnnouncedText>
          <Text color="textSecondary">
            {search?.isAskingDriver
              ? t('taxi.searching.asking', { count: search.driversAsked })
              : t('taxi.searching.nobodyNear')}
          </Text>
        </Column>
        <CarFromSide vehicleClass={vehicleClass} />
      </Row>
      {trip.keepSearching && <KeepSearchingNote trip={trip} />}
      {search && !trip.keepSearching && <SearchProgress endsAt={search.endsAt} />}
      <TripNotes trip={trip} />
      {trip.womanDriver && (
        <Notice tone="dropOff" icon={Venus} message={t('companions.women.searching')} />
      )}
      {search?.hasLostDriver && <Notice message={t('taxi.searching.driverCancelled')} />}
      <SafetyAfterTaxi trip={trip} />
      {search?.isAskingDriver ? (
        <>
          <RouteRail compact stops={stops} />
          <Divider />
          <DetailRow
            label={`${t('taxi.fare.estimate')} · ${t(`common.paymentMethod.${trip.paymentMethod}`)}`}
            value={formatRupees(trip.fareEstimatePaise)}
          />
          <DuesLine duesPaise={trip.duesPaise} />
        </>
      ) : (
        <Alternatives trip={trip} disabled={isSwitchingClass} onChoose={onSwitchClass} />
      )}
    </MapScreen>
  );
}

function SearchProgress({ endsAt }: { endsAt: string }): ReactElement {
  const styles = useStyles();
  const { searchWindowS } = useRules().taxi;
  const leftS = Math.min(searchWindowS, Math.max(0, useSecondsUntil(endsAt)));
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={t('taxi.searching.timeLeft')}
      aria-valuetext={formatCountdown(leftS)}
      gap="md"
    >
      <ProgressBar grow progress={leftS / searchWindowS} />
      <Text variant="badge" style={styles.figures}>
        {formatCountdown(leftS)}
      </Text>
    </Row>
  );
}
