import type { ReactElement } from 'react';

import { StopDot, Text, Touchable } from '@/components';
import type { CurrentLocation } from '@/features/places/use-current-location';
import { t } from '@/i18n';
import { useStyles } from '../home.style';

export function PickupRow({
  here,
  onPress,
}: {
  here: CurrentLocation;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  const { place, status } = here;
  const prompt = t(status === 'locating' ? 'places.here.locating' : 'taxi.home.enterPickup');
  return (
    <Touchable
      aria-label={place ? t('taxi.home.pickupAt', { place: place.label }) : prompt}
      onPress={onPress}
      style={styles.pickup}
    >
      <StopDot kind="pickup" />
      <Text
        variant="row"
        weight="medium"
        color={place ? 'heading' : 'textSecondary'}
        numberOfLines={1}
        style={styles.pickupName}
      >
        {place?.label ?? prompt}
      </Text>
      {place && (
        <Text variant="label" weight="semibold" color="primary">
          {t('taxi.home.change')}
        </Text>
      )}
    </Touchable>
  );
}
