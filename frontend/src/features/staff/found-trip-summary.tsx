import { formatTripReference, type FoundTrip } from '@humraah/contract';
import type { ReactElement } from 'react';

import { Column, RouteRail, Row, Text } from '@/components';
import { TripStatusTag } from '@/features/trips';
import { t } from '@/i18n';
import { formatDayTime } from '@/i18n/format';

/** Shows what kind of trip this is, when and where. It goes inside a Card. */
export function FoundTripSummary({ trip }: { trip: FoundTrip }): ReactElement {
  const { id, kind, status, isLive, startsAt, stops } = trip;
  return (
    <>
      <Row gap="md" align="flex-start">
        <Column grow>
          <Text variant="row">{t(`staff.report.trip.${kind}`)}</Text>
          <Text variant="caption">{`${formatDayTime(startsAt)} · ${formatTripReference(id)}`}</Text>
        </Column>
        <TripStatusTag kind={kind} status={status} isLive={isLive} />
      </Row>
      <RouteRail stops={stops} compact />
    </>
  );
}
