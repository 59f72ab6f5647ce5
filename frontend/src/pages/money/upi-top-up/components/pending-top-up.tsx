import { formatRupees, type UpiTopUp } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';

import { Button, Card, DetailRow, Outcome, Screen } from '@/components';
import { t } from '@/i18n';

export function PendingTopUp({ topUp }: { topUp: UpiTopUp }): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen
      title={t('upiTopUp.title')}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <Outcome
        icon={Hourglass}
        tone="warning"
        title={t('upiTopUp.pending.title')}
        message={t('upiTopUp.pending.message')}
      />
      <Card>
        <DetailRow label={t('money.topUp.amount')} value={formatRupees(topUp.amountPaise)} />
        <DetailRow label={t('upiTopUp.reference')} value={topUp.reference ?? ''} />
        <DetailRow label={t('upiTopUp.code')} value={topUp.code} />
      </Card>
    </Screen>
  );
}
