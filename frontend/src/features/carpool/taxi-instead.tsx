import { formatRupees, judgePickupTime, pickupTimeLimits } from '@humraah/contract';
import type { ReactElement } from 'react';

import { useTaxiFares, type Journey } from '@/api/carpool';
import { useRules } from '@/api/config';
import { CarFromSide, Column, MenuGroup, MenuRow, SectionTitle } from '@/components';
import { PASSENGER_SEATS } from '@/features/taxi/describe-class';
import { openQuote } from '@/features/taxi/open-quote';
import { useNow } from '@/hooks/use-now';
import { t } from '@/i18n';
import { formatDayTime } from '@/i18n/format';

const CAR_WIDTH = 60;

interface TaxiInsteadProps {
  journey: Journey;
  seats: number;
  /** The passenger wanted to leave at this time. If it is near or past, the taxi is for now. */
  at: Date;
}

/** Shows the price of a taxi for the same journey, and opens its quote on a tap. */
export function TaxiInstead({ journey, seats, at }: TaxiInsteadProps): ReactElement {
  const rules = useRules();
  const verdict = judgePickupTime(rules, at, useNow(60_000));
  return (
    <Column gap="sm">
      <SectionTitle title={t('carpool.taxi.title')} />
      <MenuGroup>
        {verdict === 'too_far' ? (
          <MenuRow
            leading={<CarFromSide vehicleClass="mini" width={CAR_WIDTH} />}
            label={t('carpool.taxi.tooFar', { days: pickupTimeLimits(rules).days })}
          />
        ) : (
          <PricedTaxi
            journey={journey}
            seats={seats}
            scheduledAt={verdict === 'ok' ? at.toISOString() : null}
          />
        )}
      </MenuGroup>
    </Column>
  );
}

function PricedTaxi({
  journey,
  seats,
  scheduledAt,
}: Omit<TaxiInsteadProps, 'at'> & { scheduledAt: string | null }): ReactElement {
  const vehicleClass = seats > PASSENGER_SEATS.mini ? 'suv' : 'mini';
  const fare = useTaxiFares(journey, scheduledAt).find(
    (each) => each.vehicleClass === vehicleClass,
  );
  const when = scheduledAt ? formatDayTime(scheduledAt) : t('carpool.taxi.now');
  return (
    <MenuRow
      leading={<CarFromSide vehicleClass={vehicleClass} width={CAR_WIDTH} />}
      label={
        fare
          ? t('carpool.taxi.bookFor', { fare: formatRupees(fare.fareEstimatePaise) })
          : t('carpool.taxi.book')
      }
      caption={`${t(`common.vehicleClass.${vehicleClass}`)} · ${when}`}
      onPress={() =>
        openQuote({ stops: [journey.origin, journey.destination], scheduledAt, vehicleClass })
      }
    />
  );
}
