import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';

import { api } from '@/api/api';
import { useAction } from '@/api/use-action';
import { t } from '@/i18n';
import { Notice } from '@/components/notice';
import { usePrepareToDrive } from './use-prepare-to-drive';

/** Says that another phone of the account is on duty, and lets this one take over. */
export function TakeDutyNotice(): ReactElement {
  const { prepare, sheet } = usePrepareToDrive();
  const takeDuty = useAction(async () => {
    if (await prepare()) await api.takeDuty();
  });

  return (
    <>
      <Notice
        tone="warning"
        icon={Smartphone}
        title={t('tracking.anotherPhone.title')}
        message={t('tracking.anotherPhone.body')}
        action={{
          label: t('tracking.anotherPhone.takeOver'),
          loading: takeDuty.isPending,
          onPress: () => takeDuty.mutate(),
        }}
      />
      {sheet}
    </>
  );
}
