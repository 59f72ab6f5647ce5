import { formatRupees, type Quote, type VehicleClass } from '@humraah/contract';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { CarFromSide, ChoiceRow, Column, Row, Skeleton, Text } from '@/components';
import { describeClass } from '@/features/taxi/describe-class';
import { t } from '@/i18n';
import { formatDistance, formatDuration } from '@/i18n/format';
import { useStyles } from '../quote.style';
import { ClassTile, type ClassChoiceProps } from './class-tile';

/** On a shorter screen the classes stand side by side, which leaves room for the map. */
const HEIGHT_FOR_ROWS = 760;

interface ClassListProps {
  quote: Quote;
  chosen: VehicleClass;
  onChoose: (vehicleClass: VehicleClass) => void;
}

export function ClassList({ quote, chosen, onChoose }: ClassListProps): ReactElement {
  const styles = useStyles();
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
            isForLater={quote.scheduledAt !== null}
            selected={fare.vehicleClass === chosen}
            onPress={() => onChoose(fare.vehicleClass)}
          />
        ))}
      </Choices>
    </Column>
  );
}

function ClassRow({ fare, isForLater, selected, onPress }: ClassChoiceProps): ReactElement {
  return (
    <ChoiceRow
      leading={<CarFromSide vehicleClass={fare.vehicleClass} width={72} />}
      label={t(`common.vehicleClass.${fare.vehicleClass}`)}
      caption={describeClass(fare, isForLater)}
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

function useIsScreenShort(): boolean {
  return useWindowDimensions().height < HEIGHT_FOR_ROWS;
}
