import { MAX_REPORT_LENGTH, reportTopics, type Report } from '@humraah/contract';
import type { LucideIcon } from 'lucide-react-native';
import Luggage from 'lucide-react-native/icons/luggage';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';

import {
  Button,
  Chip,
  ChipGroup,
  Column,
  FieldMessage,
  FormTextField,
  Notice,
  Screen,
  Text,
} from '@/components';
import { LeaveQuestion } from '@/components/leave-question';
import { t } from '@/i18n';
import type { ScreenProps } from '@/router/routes';
import { useReportProblem } from './use-report-problem';

const TOPIC_ICONS: Record<Report['topic'], LucideIcon> = {
  safety: ShieldAlert,
  fare: ReceiptIndianRupee,
  payment: Wallet,
  lost_item: Luggage,
};

export function ReportProblemPage({ route }: ScreenProps<'ReportProblem'>): ReactElement {
  const {
    control,
    topic: chosen,
    isTopicMissing,
    hasUnsentText,
    isSending,
    chooseTopic,
    submit,
  } = useReportProblem(route.params);

  return (
    <Screen
      title={t('trips.report.title')}
      footer={<Button label={t('trips.report.send')} loading={isSending} onPress={submit} />}
    >
      <Column gap="sm">
        <Text variant="label" color="textSecondary">
          {t('trips.report.topicLabel')}
        </Text>
        <ChipGroup>
          {reportTopics.map((topic) => (
            <Chip
              key={topic}
              icon={TOPIC_ICONS[topic]}
              label={t(`trips.report.topic.${topic}`)}
              selected={topic === chosen}
              onPress={() => chooseTopic(topic)}
            />
          ))}
        </ChipGroup>
        <FieldMessage
          error={isTopicMissing ? t('trips.report.chooseTopic') : undefined}
          hint={chosen && t(`trips.report.topicHint.${chosen}`)}
        />
      </Column>
      {chosen === 'safety' && <Notice tone="danger" message={t('trips.report.inDanger')} />}
      <FormTextField
        control={control}
        name="text"
        label={t('trips.report.text')}
        hint={t('trips.report.private')}
        multiline
        maxLength={MAX_REPORT_LENGTH}
      />
      <LeaveQuestion
        isNeeded={hasUnsentText}
        title={t('trips.report.discardTitle')}
        message={t('trips.report.discardBody')}
        confirmLabel={t('trips.report.discard')}
        cancelLabel={t('trips.report.keep')}
      />
    </Screen>
  );
}
