import { formatRupees, type Report } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Headset from 'lucide-react-native/icons/headset';
import type { ReactElement } from 'react';

import { useReports } from '@/api/trips';
import { Card, Column, MenuGroup, MenuRow, Notice, Row, Tag, Text } from '@/components';
import { t } from '@/i18n';
import { formatDayTime } from '@/i18n/format';

/** Lists the user's reports about a trip, with a row that opens a new one. */
export function ReportsSection({ tripRef }: { tripRef: string }): ReactElement {
  const navigation = useNavigation();
  const reports = useReports(tripRef).data ?? [];
  return (
    <Column gap="lg">
      {reports.map((report) => (
        <ReportCard key={report.id} report={report} />
      ))}
      <MenuGroup>
        <MenuRow
          icon={Flag}
          tone="warning"
          label={t('trips.report.title')}
          caption={t('trips.report.caption')}
          onPress={() => navigation.navigate('ReportProblem', { tripRef })}
        />
      </MenuGroup>
    </Column>
  );
}

export function ReportCard({ report }: { report: Report }): ReactElement {
  return (
    <Card>
      <Column gap="md">
        <Row gap="md" align="flex-start">
          <Column grow>
            <Text variant="row">
              {t('trips.report.yours', { topic: t(`trips.report.topic.${report.topic}`) })}
            </Text>
            <Text variant="caption">{formatDayTime(report.createdAt)}</Text>
          </Column>
          <Tag
            status
            tone={report.status === 'open' ? 'warning' : 'brand'}
            label={t(`trips.report.status.${report.status}`)}
          />
        </Row>
        {report.figures && (
          <Text>{t('claims.ownCase', { amount: formatRupees(report.figures.billedPaise) })}</Text>
        )}
        {report.text ? <Text color="textSecondary">{report.text}</Text> : null}
        {report.answer ? (
          <Notice
            tone="brand"
            icon={Headset}
            title={t('trips.report.answer')}
            message={report.answer}
          />
        ) : null}
      </Column>
    </Card>
  );
}
