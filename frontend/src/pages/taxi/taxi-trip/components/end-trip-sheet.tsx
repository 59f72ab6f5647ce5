import type { Place, TaxiTrip } from '@humraah/contract';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';

import { api } from '@/api/api';
import { useIsOnline } from '@/api/connection';
import { setTaxiTrip } from '@/api/taxi';
import { useAction } from '@/api/use-action';
import { Button, ChoiceRow, Column, Sheet } from '@/components';
import { PlacePicker } from '@/features/places/place-picker';
import { OfflineReason } from '@/features/server-data/offline-reason';
import { t } from '@/i18n';
import { useIsCarSilent } from '../use-is-car-silent';

interface EndTripSheetProps {
  trip: TaxiTrip;
  onClose: () => void;
}

/** Lets the rider end the trip. While the driver's phone is silent, it asks where they got out. */
export function EndTripSheet({ trip, onClose }: EndTripSheetProps): ReactElement {
  const isOnline = useIsOnline();
  const isCarSilent = useIsCarSilent(trip);
  const [place, setPlace] = useState<Place>();
  const [isPicking, setIsPicking] = useState(false);
  const end = useAction(api.endTaxiTrip, { onSuccess: setTaxiTrip });

  return (
    <>
      <Sheet
        visible={!isPicking}
        title={t(isCarSilent ? 'taxi.end.whereTitle' : 'taxi.end.title')}
        subtitle={t(isCarSilent ? 'taxi.end.whereBody' : 'taxi.end.body')}
        onClose={onClose}
      >
        {isCarSilent && (
          <Column gap="sm" role="radiogroup">
            <ChoiceRow
              icon={Flag}
              label={t('taxi.end.atDropOff')}
              caption={trip.stops.at(-1)?.label}
              selected={!place}
              onPress={() => setPlace(undefined)}
            />
            <ChoiceRow
              icon={MapPin}
              label={t('taxi.end.elsewhere')}
              caption={place?.label ?? t('taxi.end.elsewhereHint')}
              selected={Boolean(place)}
              onPress={() => setIsPicking(true)}
            />
          </Column>
        )}
        <OfflineReason words="taxi.end.offline" />
        <Button
          label={t('taxi.end.confirm')}
          loading={end.isPending}
          disabled={!isOnline}
          onPress={() => end.mutate({ id: trip.id, place })}
        />
        <Button variant="secondary" label={t('common.notNow')} onPress={onClose} />
      </Sheet>
      <PlacePicker
        visible={isPicking}
        kind="dropOff"
        title={t('taxi.end.whereTitle')}
        onChoose={setPlace}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}
