import type { RidePlan } from '@humraah/contract';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import type { ReactElement } from 'react';

import { Column, Row, Skeleton, StopDot, SwitchRow, Text } from '@/components';
import { t } from '@/i18n';
import { useStyles } from '../offer-ride.style';
import { numberOfStop } from '../stop-order';

interface RecommendedStopsProps {
  isOn: boolean;
  /** This is undefined while the plan of the chosen route is loading. */
  plan: RidePlan | undefined;
  onChange: (isOn: boolean) => void;
}

export function RecommendedStops({ isOn, plan, onChange }: RecommendedStopsProps): ReactElement {
  return (
    <>
      <SwitchRow
        icon={MapPinPlus}
        tone="brand"
        label={t('hosting.route.alongTheWay')}
        caption={t(isOn ? 'hosting.route.alongTheWayOn' : 'hosting.route.alongTheWayOff')}
        value={isOn}
        onChange={onChange}
      />
      {isOn && (plan ? <StopList plan={plan} /> : <Skeleton height={100} />)}
    </>
  );
}

/** Each stop has the number that the map gives it. */
function StopList({ plan }: { plan: RidePlan }): ReactElement {
  const styles = useStyles();
  if (plan.recommendedStops.length === 0) {
    return <Text variant="caption">{t('hosting.route.noneToRecommend')}</Text>;
  }
  return (
    <Column gap="sm" style={styles.recommended}>
      {plan.recommendedStops.map((stop) => {
        const number = numberOfStop(plan.stopsWithRecommended, stop);
        return (
          <Row key={number} gap="md">
            <StopDot kind="stop" number={number} />
            <Text variant="label" style={styles.fill}>
              {stop.label}
            </Text>
          </Row>
        );
      })}
    </Column>
  );
}
