import { MAX_STOPS_BETWEEN, type RidePlan } from '@humraah/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { isRefusal } from '@/api/api-error';
import { describeFailure } from '@/api/describe-failure';
import {
  Card,
  Column,
  Divider,
  FieldMessage,
  Notice,
  RouteRail,
  Row,
  Skeleton,
  Tag,
  Text,
} from '@/components';
import { describeLength } from '@/features/hosting/wording';
import { RouteMap } from '@/features/places/route-map';
import { t } from '@/i18n';
import { MAP_HEIGHT, useStyles } from '../offer-ride.style';
import type { SectionProps } from '../use-ride-form';
import { FixedReason } from './fixed-reason';
import { MoreStops } from './more-stops';
import { RecommendedStops } from './recommended-stops';
import { StopFields } from './stop-fields';

export function RouteSection({ control, plan, isFixed }: SectionProps): ReactElement {
  const styles = useStyles();
  const {
    field: { value, onChange },
    fieldState,
    formState: { submitCount },
  } = useController({ control, name: 'stops' });
  const stops = value.filter((stop) => stop !== null);
  const isComplete = !value.includes(null);
  const route = plan.isPlaceholderData ? undefined : plan.data;
  const { field: addsStops } = useController({ control, name: 'addsStops' });
  const allStops = addsStops.value && route ? route.stopsWithRecommended : stops;
  const suggestions = (route?.suggestedStops ?? []).filter(({ place }) =>
    allStops.every(({ label }) => label !== place.label),
  );
  const canAddStops = !isFixed && isComplete;
  const hasRoom = stops.length < MAX_STOPS_BETWEEN + 2;

  return (
    <Card padded={false}>
      {value[0] && (
        <RouteMap
          stops={allStops}
          polyline={plan.data?.polyline}
          height={MAP_HEIGHT}
          smallEnds={allStops.length > 2}
        />
      )}
      <Column style={styles.cardBody}>
        <Column gap="sm">
          <Row justify="space-between" wrap>
            <Text role="heading" variant="section">
              {t('hosting.route.title')}
            </Text>
            {route && <Tag tone="info" icon={Route} label={describeLength(route)} />}
            {!route && plan.isFetching && <Skeleton width={120} height={20} />}
          </Row>
          {isFixed ? (
            <RouteRail stops={stops} />
          ) : (
            <StopFields stops={value} route={allStops} onChange={onChange} />
          )}
          <FieldMessage key={submitCount} error={fieldState.error?.message} />
          {plan.isError && <PlanFailure plan={plan} />}
          {isFixed && <FixedReason of="route" />}
          {canAddStops && <MoreStops stops={stops} suggestions={suggestions} onChange={onChange} />}
          {canAddStops && hasRoom && !plan.isError && (
            <>
              <Divider />
              <RecommendedStops
                isOn={addsStops.value ?? false}
                plan={route}
                onChange={addsStops.onChange}
              />
            </>
          )}
        </Column>
      </Column>
    </Card>
  );
}

function PlanFailure({ plan }: { plan: UseQueryResult<RidePlan> }): ReactElement {
  const retry = { label: t('common.tryAgain'), onPress: (): void => void plan.refetch() };
  return (
    <Notice
      tone="danger"
      message={describeFailure(plan.error)}
      action={isRefusal(plan.error) ? undefined : retry}
    />
  );
}
