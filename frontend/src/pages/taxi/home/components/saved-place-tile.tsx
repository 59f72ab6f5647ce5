import { formatRupees, type SavedPlace, type SavedPlaceFare } from '@humraah/contract';
import type { ReactElement } from 'react';

import { Icon, Row, Text, Touchable } from '@/components';
import { nameSavedPlace, SAVED_PLACE_ICONS } from '@/features/places/saved-place';
import { t } from '@/i18n';
import { formatDuration } from '@/i18n/format';
import { useStyles } from '../home.style';

interface SavedPlaceTileProps {
  saved: SavedPlace;
  /** Until the fare is known, the tile names the place instead. */
  fare: SavedPlaceFare | undefined;
  onPress: () => void;
}

export function SavedPlaceTile({ saved, fare, onPress }: SavedPlaceTileProps): ReactElement {
  const styles = useStyles();
  const name = nameSavedPlace(saved);
  const caption = fare
    ? `${formatRupees(fare.fareEstimatePaise)} · ${formatDuration(fare.durationS)}`
    : saved.place.label;
  return (
    <Touchable
      aria-label={t('taxi.home.taxiTo', { place: name })}
      aria-valuetext={caption}
      onPress={onPress}
      style={styles.tile}
    >
      <Row>
        <Icon icon={SAVED_PLACE_ICONS[saved.kind]} size={18} color="primary" />
        <Text variant="row">{name}</Text>
      </Row>
      <Text variant="label" color="textSecondary" numberOfLines={fare ? 2 : 1}>
        {caption}
      </Text>
    </Touchable>
  );
}
