import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactElement } from 'react';

import type { Journey } from '@/api/carpool';
import { Column, Divider, IconButton, Row } from '@/components';
import { PlaceField } from '@/features/places/place-field';
import { t } from '@/i18n';

interface JourneyFieldsProps extends Partial<Journey> {
  isLocating?: boolean;
  onChange: (changes: Partial<Journey>) => void;
}

export function JourneyFields({
  origin,
  destination,
  isLocating,
  onChange,
}: JourneyFieldsProps): ReactElement {
  return (
    <Row>
      <Column grow>
        <PlaceField
          kind="pickup"
          name={t('carpool.search.from')}
          placeholder={isLocating ? t('carpool.search.locating') : undefined}
          place={origin}
          onChoose={(place) => onChange({ origin: place })}
        />
        <Divider />
        <PlaceField
          kind="dropOff"
          name={t('carpool.search.to')}
          place={destination}
          onChoose={(place) => onChange({ origin, destination: place })}
        />
      </Column>
      <IconButton
        icon={ArrowUpDown}
        label={t('carpool.search.swap')}
        disabled={!origin && !destination}
        onPress={() => onChange({ origin: destination, destination: origin })}
      />
    </Row>
  );
}
