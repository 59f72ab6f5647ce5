import type { Place } from '@humraah/contract';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState, type ReactElement } from 'react';

import type { Journey } from '../../../api/carpool';
import { Column, Divider, IconButton, Row, StopDot, Text, Touchable } from '../../../components';
import { PlacePicker } from '../../../components/places/place-picker';
import { t } from '../../../i18n';
import { useStyles } from '../carpool-search.style';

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

interface PlaceFieldProps {
  kind: 'pickup' | 'dropOff';
  name: string;
  placeholder?: string;
  place: Place | undefined;
  onChoose: (place: Place) => void;
}

function PlaceField({
  kind,
  name,
  placeholder = name,
  place,
  onChoose,
}: PlaceFieldProps): ReactElement {
  const styles = useStyles();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <Touchable
        aria-label={place ? t('carpool.search.chosen', { field: name, value: place.label }) : name}
        onPress={() => setIsPicking(true)}
        style={styles.field}
      >
        <StopDot kind={kind} />
        <Text
          variant="row"
          weight={place ? 'semibold' : 'medium'}
          color={place ? 'heading' : 'textMuted'}
          numberOfLines={1}
          style={styles.fill}
        >
          {place?.label ?? placeholder}
        </Text>
      </Touchable>
      <PlacePicker
        visible={isPicking}
        kind={kind}
        title={name}
        onChoose={onChoose}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}
