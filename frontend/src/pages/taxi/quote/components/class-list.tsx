import { formatRupees, type Quote, type VehicleClass } from '@humraah/contract';
import type { ReactElement } from 'react';

import { CarFromSide, ChoiceRow, Column, Row, Skeleton, Text, Touchable } from '@/components';
import {
  describeBags,
  describeCapacity,
  describeClass,
  describeWait,
} from '@/features/taxi/describe-class';
import { useIsScreenShort } from '@/hooks/use-is-screen-short';
import { t } from '@/i18n';
import { formatDistance, formatDuration } from '@/i18n/format';
import { useStyles } from '../quote.style';

/** A trip this long, such as one to an airport, is likely to have luggage. */
const BAGS_FROM_M = 25_000;

interface ClassListProps {
  quote: Quote;
  chosen: VehicleClass;
  /** The nearest driver says nothing about a later trip, or about one that only women are offered. */
  hidesWait: boolean;
  onChoose: (vehicleClass: VehicleClass) => void;
}

export function ClassList({ quote, chosen, hidesWait, onChoose }: ClassListProps): ReactElement {
  const styles = useStyles();
  // On a short screen the classes stand side by side, which leaves room for the map.
  const isShort = useIsScreenShort();
  const Choices = isShort ? Row : Column;
  const Choice = isShort ? ClassTile : ClassRow;
  return (
    <Column gap="sm">
      <Row wrap justify="space-between" style={styles.heading}>
        <Text role="heading" variant="section">
          {t('taxi.trip.route', {
            distance: formatDistance(quote.distanceM),
            duration: formatDuration(quote.durationS),
          })}
        </Text>
        <Text variant="caption">{t('taxi.fare.estimate')}</Text>
      </Row>
      <Choices gap="sm" align="stretch">
        {quote.fares.map((fare) => (
          <Choice
            key={fare.vehicleClass}
            fare={fare}
            hidesWait={hidesWait}
            isLong={quote.distanceM >= BAGS_FROM_M}
            selected={fare.vehicleClass === chosen}
            onPress={() => onChoose(fare.vehicleClass)}
          />
        ))}
      </Choices>
    </Column>
  );
}

interface ClassChoiceProps {
  fare: Quote['fares'][number];
  hidesWait: boolean;
  isLong: boolean;
  selected: boolean;
  onPress: () => void;
}

function ClassTile({ fare, hidesWait, isLong, selected, onPress }: ClassChoiceProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityRole="radio"
      aria-checked={selected}
      onPress={onPress}
      style={[styles.tile, selected && styles.selectedTile]}
    >
      <CarFromSide vehicleClass={fare.vehicleClass} width={56} />
      <Text variant="label" weight="semibold" color="heading">
        {t(`common.vehicleClass.${fare.vehicleClass}`)}
      </Text>
      <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
        {formatRupees(fare.fareEstimatePaise)}
      </Text>
      <Text variant="caption" align="center">
        {hidesWait ? describeCapacity(fare) : describeWait(fare)}
      </Text>
      {isLong && <Text variant="caption">{describeBags(fare)}</Text>}
    </Touchable>
  );
}

function ClassRow({ fare, hidesWait, isLong, selected, onPress }: ClassChoiceProps): ReactElement {
  return (
    <ChoiceRow
      leading={<CarFromSide vehicleClass={fare.vehicleClass} width={72} />}
      label={t(`common.vehicleClass.${fare.vehicleClass}`)}
      caption={describeClass(fare, hidesWait, isLong)}
      trailing={<Text variant="title">{formatRupees(fare.fareEstimatePaise)}</Text>}
      selected={selected}
      onPress={onPress}
    />
  );
}

export function ClassListSkeleton(): ReactElement {
  const heights = useIsScreenShort() ? [104] : [60, 60, 60];
  return (
    <Column accessible aria-label={t('common.loading')} gap="sm">
      <Skeleton width="55%" height={22} />
      {heights.map((height, idx) => (
        <Skeleton key={idx} height={height} radius={16} />
      ))}
    </Column>
  );
}
