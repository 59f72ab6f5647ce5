import { formatRupees, type OpenReport } from '@humraah/contract';
import type { ReactElement } from 'react';

import { Column, Row, Tag, Text } from '@/components';
import { nameOf } from '@/features/trips/names';
import { t } from '@/i18n';
import { formatAgo } from '@/i18n/format';

interface ReportSummaryProps {
  report: OpenReport;
  numberOfLines?: number;
}

/** Shows who reported what, and when. It goes inside a Card. */
export function ReportSummary({ report, numberOfLines }: ReportSummaryProps): ReactElement {
  const { cause, figures } = report;
  const text = cause ? report.text : report.text || t('staff.report.erased');
  return (
    <>
      <Row gap="md" align="flex-start">
        <Column grow>
          <Text variant="row">{nameOf({ name: report.reporterName })}</Text>
          <Text variant="caption">{formatAgo(report.createdAt)}</Text>
        </Column>
        <Tag
          tone={report.topic === 'safety' ? 'danger' : 'info'}
          label={t(cause ? `claims.case.${cause}.title` : `trips.report.topic.${report.topic}`)}
        />
      </Row>
      {cause && figures && (
        <Text weight="medium">
          {t(`claims.case.${cause}.body`, {
            billed: formatRupees(figures.billedPaise),
            metered: formatRupees(figures.meteredPaise ?? figures.billedPaise),
          })}
        </Text>
      )}
      {text ? <Text numberOfLines={numberOfLines}>{text}</Text> : null}
    </>
  );
}
