import type { ReactElement } from 'react';

import { Button, Sheet } from '@/components';
import { t } from '@/i18n';

interface WomanRecordSheetProps {
  visible: boolean;
  name: string;
  onDecide: (isWoman: boolean) => void;
  onClose: () => void;
}

/** It opens on Approve, so that a verifier cannot overlook the request or grant it by habit. */
export function WomanRecordSheet({
  visible,
  name,
  onDecide,
  onClose,
}: WomanRecordSheetProps): ReactElement {
  return (
    <Sheet
      visible={visible}
      title={t('companions.women.confirmQuestion', { name })}
      subtitle={t('companions.women.confirmTerms')}
      onClose={onClose}
    >
      <Button label={t('companions.women.confirm')} onPress={() => onDecide(true)} />
      <Button
        variant="secondary"
        label={t('companions.women.idOnly')}
        onPress={() => onDecide(false)}
      />
    </Sheet>
  );
}
