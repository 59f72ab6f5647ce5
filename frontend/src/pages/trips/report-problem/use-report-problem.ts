import { zodResolver } from '@hookform/resolvers/zod';
import { cleanTypedText, newReportSchema, type Report } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useController, useForm, useWatch, type Control } from 'react-hook-form';
import type { z } from 'zod';

import { api } from '@/api/api';
import { useAction } from '@/api/use-action';
import { showToast } from '@/components';
import { t } from '@/i18n';
import type { StackParams } from '@/router/routes';

interface ReportForm {
  control: Control<z.input<typeof newReportSchema>, unknown, z.output<typeof newReportSchema>>;
  topic: Report['topic'] | undefined;
  isTopicMissing: boolean;
  hasUnsentText: boolean;
  isSending: boolean;
  chooseTopic: (topic: Report['topic']) => void;
  submit: () => void;
}

export function useReportProblem(params: StackParams['ReportProblem']): ReportForm {
  const navigation = useNavigation();
  const { tripRef, topic: givenTopic, text: givenText = '' } = params;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(newReportSchema),
    defaultValues: { tripRef, topic: givenTopic, text: givenText },
  });
  const { field, fieldState } = useController({ control, name: 'topic' });
  const text = cleanTypedText(useWatch({ control, name: 'text' }));
  const hasOwnText = text !== '' && text !== givenText;
  const report = useAction(api.reportProblem);
  const submit = handleSubmit((problem) => report.mutate(problem));

  // The screen closes in an effect, so that it first renders without the "Discard?" question.
  useEffect(() => {
    if (!report.isSuccess) return;
    showToast(t('trips.report.sent'), { kind: 'success' });
    navigation.goBack();
  }, [report.isSuccess, navigation]);

  return {
    control,
    topic: field.value,
    isTopicMissing: fieldState.error !== undefined,
    hasUnsentText: hasOwnText && !report.isSuccess,
    isSending: report.isPending,
    chooseTopic: field.onChange,
    submit: () => void submit(),
  };
}
