import { formatRupees, type ReportCase } from '@humraah/contract';
import { useState, type ReactElement } from 'react';

import { api } from '../../../api/api';
import {
  Button,
  Card,
  Column,
  DetailRow,
  Divider,
  RouteRail,
  Row,
  Text,
} from '../../../components';
import { ConfirmAction } from '../../../components/confirm-action';
import { TripStatusTag } from '../../../components/trips';
import { t } from '../../../i18n';
import { formatDayTime, formatDistance, formatDuration } from '../../../i18n/format';

const FARE_SIDES = ['quoted', 'billed'] as const;

export function ReportedTrip({ report }: { report: ReportCase }): ReactElement {
  const { kind, status, startsAt, stops, fare, closesBy } = report.trip;
  const [isAsking, setIsAsking] = useState(false);

  return (
    <Card>
      <Row gap="md" align="flex-start">
        <Column grow>
          <Text variant="row">{t(`staff.report.trip.${kind}`)}</Text>
          <Text variant="caption">{formatDayTime(startsAt)}</Text>
        </Column>
        <TripStatusTag kind={kind} status={status} isLive={closesBy !== null} />
      </Row>
      <RouteRail stops={stops} compact />
      {fare && <Divider />}
      {fare &&
        FARE_SIDES.map((side) => (
          <DetailRow
            key={side}
            label={t(`staff.report.${side}`)}
            caption={`${formatDistance(fare[side].distanceM)} · ${formatDuration(fare[side].durationS)}`}
            value={formatRupees(fare[side].farePaise)}
          />
        ))}
      {closesBy && (
        <Button
          variant="secondary"
          size="small"
          label={t(`staff.report.${closesBy}.action`)}
          onPress={() => setIsAsking(true)}
        />
      )}
      {closesBy && isAsking && (
        <ConfirmAction
          destructive
          title={t(`staff.report.${closesBy}.question`)}
          message={t(`staff.report.${closesBy}.message`)}
          confirmLabel={t(`staff.report.${closesBy}.confirm`)}
          run={() => api.closeReportedTrip({ id: report.id })}
          onClose={() => setIsAsking(false)}
        />
      )}
    </Card>
  );
}
