import { formatRupees, remedyFor, type ReportCase } from '@humraah/contract';
import { useState, type ReactElement } from 'react';

import { api } from '@/api/api';
import { Button, Card, Column, DetailRow, Divider, RouteRail, Row, Text } from '@/components';
import { ConfirmAction } from '@/features/server-data/confirm-action';
import { TripStatusTag } from '@/features/trips';
import { t } from '@/i18n';
import { formatDayTime, formatDistance, formatDuration } from '@/i18n/format';
import { CorrectFareSheet } from './correct-fare-sheet';
import { TripLines } from './trip-lines';

const FARE_SIDES = ['quoted', 'billed'] as const;

export function ReportedTrip({ report }: { report: ReportCase }): ReactElement {
  const { kind, status, startsAt, stops, times, endedBy, seatVerdict, fare, closesBy } =
    report.trip;
  const [isAsking, setIsAsking] = useState(false);
  const [isCorrecting, setIsCorrecting] = useState(false);
  const canCorrect =
    fare !== null &&
    report.payments.some((payment) => payment.kind === 'fare' && remedyFor(payment));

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
      <TripLines trip={report.trip} />
      {times.length > 0 && <Divider />}
      {times.map(({ step, at }) => (
        <DetailRow key={step} label={t(`staff.report.step.${step}`)} value={formatDayTime(at)} />
      ))}
      {endedBy && <Text>{t(`staff.report.endedBy.${endedBy}`)}</Text>}
      {seatVerdict && <Text>{t(`staff.report.seatVerdict.${seatVerdict}`)}</Text>}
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
      {canCorrect && (
        <Button
          variant="secondary"
          size="small"
          label={t('staff.report.correct.action')}
          onPress={() => setIsCorrecting(true)}
        />
      )}
      {fare && isCorrecting && (
        <CorrectFareSheet
          reportId={report.id}
          billedPaise={fare.billed.farePaise}
          suggestedPaise={report.figures?.meteredPaise}
          onClose={() => setIsCorrecting(false)}
        />
      )}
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
