import type { OpenReport } from '@humraah/contract';
import type { ReactElement } from 'react';

import { Column, Row, Tag, Text } from '..';
import { t } from '../../i18n';
import { formatAgo } from '../../i18n/format';
import { nameOf } from '../trips/names';

interface ReportWordsProps {
  report: OpenReport;
  numberOfLines?: number;
}

/** Who reported what, and when. It goes inside a Card. */
export function ReportWords({ report, numberOfLines }: ReportWordsProps): ReactElement {
  return (
    <>
      <Row gap="md" align="flex-start">
        <Column grow>
          <Text variant="row">{nameOf({ name: report.reporterName })}</Text>
          <Text variant="caption">{formatAgo(report.createdAt)}</Text>
        </Column>
        <Tag
          tone={report.topic === 'safety' ? 'danger' : 'info'}
          label={t(`trips.report.topic.${report.topic}`)}
        />
      </Row>
      <Text numberOfLines={numberOfLines}>{report.text || t('staff.report.erased')}</Text>
    </>
  );
}
