import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactElement } from 'react';

import { api } from '@/api/api';
import { useAction } from '@/api/use-action';
import { ChoiceRow, Column, MenuRow, Sheet } from '@/components';
import { t } from '@/i18n';

export function CallsRow({ allowsCalls }: { allowsCalls: boolean }): ReactElement {
  const [isChoosing, setIsChoosing] = useState(false);
  const close = (): void => setIsChoosing(false);
  const save = useAction(api.updateMe, { onSuccess: close });

  return (
    <>
      <MenuRow
        icon={Phone}
        label={t('calls.setting.title')}
        value={t(allowsCalls ? 'calls.setting.on' : 'calls.setting.off')}
        onPress={() => setIsChoosing(true)}
      />
      <Sheet
        visible={isChoosing}
        title={t('calls.setting.title')}
        subtitle={t('calls.setting.terms')}
        onClose={close}
      >
        <Column role="radiogroup" gap="sm">
          <ChoiceRow
            label={t('calls.consent.yes')}
            caption={t('calls.setting.yesHint')}
            selected={allowsCalls}
            onPress={() => save.mutate({ allowsCalls: true })}
          />
          <ChoiceRow
            label={t('calls.consent.no')}
            caption={t('calls.setting.noHint')}
            selected={!allowsCalls}
            onPress={() => save.mutate({ allowsCalls: false })}
          />
        </Column>
      </Sheet>
    </>
  );
}
