import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_REPORT_LENGTH, newReportSchema, reportTopics, type Report } from '@humraah/contract';
import type { LucideIcon } from 'lucide-react-native';
import Luggage from 'lucide-react-native/icons/luggage';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Wallet from 'lucide-react-native/icons/wallet';
import { useEffect, type ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';

import { api } from '@/api/api';
import { useAction } from '@/api/use-action';
import {
  Button,
  Chip,
  ChipGroup,
  Column,
  FieldMessage,
  FormTextField,
  Notice,
  Screen,
  showToast,
  Text,
} from '@/components';
import { LeaveQuestion } from '@/components/leave-question';
import { t } from '@/i18n';
import type { ScreenProps } from '@/router/routes';

const TOPIC_ICONS: Record<Report['topic'], LucideIcon> = {
  safety: ShieldAlert,
  fare: ReceiptIndianRupee,
  payment: Wallet,
  lost_item: Luggage,
};

export function ReportProblemPage({
  navigation,
  route,
}: ScreenProps<'ReportProblem'>): ReactElement {
  const { tripRef, topic: givenTopic, text: givenText = '' } = route.params;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(newReportSchema),
    defaultValues: { tripRef, topic: givenTopic, text: givenText },
  });
  const { field, fieldState } = useController({ control, name: 'topic' });
  const { value: chosen, onChange: choose } = field;
  const text = useWatch({ control, name: 'text' }).trim();
  const hasOwnText = text !== '' && text !== givenText;
  const report = useAction(api.reportProblem);
  const submit = handleSubmit((problem) => report.mutate(problem));

  // Leaves only after a render in which the question about unsent text is off.
  useEffect(() => {
    if (!report.isSuccess) return;
    showToast(t('trips.report.sent'), { kind: 'success' });
    navigation.goBack();
  }, [report.isSuccess, navigation]);

  return (
    <Screen
      title={t('trips.report.title')}
      footer={
        <Button
          label={t('trips.report.send')}
          loading={report.isPending}
          onPress={() => void submit()}
        />
      }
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
              onPress={() => choose(topic)}
            />
          ))}
        </ChipGroup>
        <FieldMessage
          error={fieldState.error && t('trips.report.chooseTopic')}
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
        isNeeded={hasOwnText && !report.isSuccess}
        title={t('trips.report.discardTitle')}
        message={t('trips.report.discardBody')}
        confirmLabel={t('trips.report.discard')}
        cancelLabel={t('trips.report.keep')}
      />
    </Screen>
  );
}
