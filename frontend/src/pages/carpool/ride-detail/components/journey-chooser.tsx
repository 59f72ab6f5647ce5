import type { CarpoolRide, Place } from '@humraah/contract';
import { useState, type ReactElement } from 'react';

import type { Journey } from '@/api/carpool';
import { useRules } from '@/api/config';
import { Button, ChoiceRow, Row, Sheet } from '@/components';
import { formatTimeOn } from '@/features/carpool/format-time-on';
import { PlacePicker } from '@/features/places/place-picker';
import { t } from '@/i18n';
import { formatDistance } from '@/i18n/format';
import { isSameNamedPlace } from '@/store/recent-places-store';

interface JourneyChooserProps {
  ride: CarpoolRide;
  journey: Journey;
  onChange: (changes: Partial<Journey>) => void;
}

/** A passenger can board anywhere along the route, and get off only at one of its stops. */
export function JourneyChooser({ ride, journey, onChange }: JourneyChooserProps): ReactElement {
  const { matchRadiusM } = useRules().carpool;
  const [choosing, setChoosing] = useState<'boarding' | 'elsewhere' | 'leaving'>();
  const close = (): void => setChoosing(undefined);
  const times = ride.stopTimes.map((at) => formatTimeOn(ride.departAt, at));
  const stops = ride.stops.map((place, idx) => ({ place, idx, time: times[idx] }));
  const isOrigin = (place: Place): boolean => isSameNamedPlace(place, journey.origin);

  function choose(changes: Partial<Journey>): void {
    close();
    onChange(changes);
  }

  return (
    <>
      <Row>
        <Button
          grow
          variant="secondary"
          size="small"
          label={t('carpool.ride.changeBoarding')}
          onPress={() => setChoosing('boarding')}
        />
        <Button
          grow
          variant="secondary"
          size="small"
          label={t('carpool.ride.changeLeaving')}
          onPress={() => setChoosing('leaving')}
        />
      </Row>
      <Sheet
        visible={choosing === 'boarding'}
        title={t('carpool.ride.whereToBoard')}
        onClose={close}
      >
        {stops.slice(0, -1).map(({ place, idx, time }) => (
          <ChoiceRow
            key={idx}
            label={place.label}
            caption={time}
            selected={isOrigin(place)}
            onPress={() => choose({ origin: place })}
          />
        ))}
        <ChoiceRow
          label={t('carpool.ride.elsewhere')}
          caption={t('carpool.ride.elsewhereHint', { distance: formatDistance(matchRadiusM) })}
          selected={!ride.stops.some(isOrigin)}
          onPress={() => setChoosing('elsewhere')}
        />
      </Sheet>
      <PlacePicker
        visible={choosing === 'elsewhere'}
        title={t('carpool.ride.whereToBoard')}
        onChoose={(origin) => onChange({ origin })}
        onClose={close}
      />
      <Sheet
        visible={choosing === 'leaving'}
        title={t('carpool.ride.whereToLeave')}
        onClose={close}
      >
        {stops.slice(1).map(({ place, idx, time }) => (
          <ChoiceRow
            key={idx}
            label={place.label}
            caption={time}
            selected={idx === ride.match?.dropIdx}
            onPress={() => choose({ destination: place })}
          />
        ))}
      </Sheet>
    </>
  );
}
