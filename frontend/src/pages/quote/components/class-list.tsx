import { formatRupees, vehicleClassSchema, type Quote, type VehicleClass } from '@humraah/contract';
import type { ReactElement } from 'react';

import { CarFromSide, ChoiceRow, Column, Row, Skeleton, Text } from '../../../components';
import { describeClass } from '../../../components/taxi/describe-class';
import { t } from '../../../i18n';
import { formatDistance, formatDuration } from '../../../i18n/format';
import { useStyles } from '../quote.style';

interface ClassListProps {
  quote: Quote;
  chosen: VehicleClass;
  onChoose: (vehicleClass: VehicleClass) => void;
}

export function ClassList({ quote, chosen, onChoose }: ClassListProps): ReactElement {
  const styles = useStyles();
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
      {quote.fares.map((fare) => (
        <ChoiceRow
          key={fare.vehicleClass}
          leading={<CarFromSide vehicleClass={fare.vehicleClass} width={72} />}
          label={t(`common.vehicleClass.${fare.vehicleClass}`)}
          caption={describeClass(fare, quote.scheduledAt !== null)}
          trailing={<Text variant="title">{formatRupees(fare.fareEstimatePaise)}</Text>}
          selected={fare.vehicleClass === chosen}
          onPress={() => onChoose(fare.vehicleClass)}
        />
      ))}
    </Column>
  );
}

export function ClassListSkeleton(): ReactElement {
  return (
    <Column accessible aria-label={t('common.loading')} gap="sm">
      <Skeleton width="55%" height={22} />
      {vehicleClassSchema.options.map((vehicleClass) => (
        <Skeleton key={vehicleClass} height={60} radius={16} />
      ))}
    </Column>
  );
}
