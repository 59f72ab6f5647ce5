import { formatRupees, type Quote } from '@humraah/contract';
import type { ReactElement } from 'react';

import { CarFromSide, Text, Touchable } from '@/components';
import { describeCapacity, describeWait } from '@/features/taxi/describe-class';
import { t } from '@/i18n';
import { useStyles } from '../quote.style';

export interface ClassChoiceProps {
  fare: Quote['fares'][number];
  isForLater: boolean;
  selected: boolean;
  onPress: () => void;
}

export function ClassTile({ fare, isForLater, selected, onPress }: ClassChoiceProps): ReactElement {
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
        {isForLater ? describeCapacity(fare) : describeWait(fare)}
      </Text>
    </Touchable>
  );
}
