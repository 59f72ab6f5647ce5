import { formatRupees } from '@humraah/contract';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';

import { api } from '@/api/api';
import { showFailure } from '@/api/describe-failure';
import { useDeletionPlan } from '@/api/profile';
import { useAction } from '@/api/use-action';
import { Button, ConfirmDialog, Notice, Screen, showToast } from '@/components';
import { QueryView } from '@/features/server-data/query-view';
import { UpiIdNeeded } from '@/features/money/upi-id-sheet';
import { Outcome } from '@/components/outcome';
import { t } from '@/i18n';
import { signOut } from '@/store/session-store';
import { Consequences } from './components/consequences';
import { PendingMoneyList } from './components/pending-money-list';

export function DeleteAccountPage(): ReactElement {
  const query = useDeletionPlan();
  const plan = query.data;
  const [isAsking, setIsAsking] = useState(false);
  const deletion = useAction(() => api.deleteMe(), {
    onSuccess: async () => {
      await signOut();
      showToast(t('profile.deletion.done'), { kind: 'success' });
    },
    onError: (error) => {
      setIsAsking(false);
      showFailure(error);
    },
  });
  const unsendable =
    plan && plan.payoutPaise > 0 && !plan.upiId ? { amount: formatRupees(plan.payoutPaise) } : null;

  return (
    <Screen
      title={t('profile.deletion.title')}
      footer={
        plan && (
          <Button
            variant="danger"
            label={t('profile.deletion.start')}
            disabled={plan.hasActiveTrip}
            onPress={() => setIsAsking(true)}
          />
        )
      }
    >
      <QueryView query={query}>
        {(loaded) => (
          <>
            <Outcome
              icon={Trash2}
              tone="danger"
              title={t('profile.deletion.heading')}
              message={t('profile.deletion.intro')}
            />
            {loaded.hasActiveTrip && (
              <Notice tone="warning" message={t('profile.deletion.onTrip')} />
            )}
            {unsendable && <UpiIdNeeded message={t('profile.deletion.needsUpiId', unsendable)} />}
            {loaded.pending.length > 0 && <PendingMoneyList pending={loaded.pending} />}
            <Consequences plan={loaded} />
          </>
        )}
      </QueryView>
      <ConfirmDialog
        visible={isAsking}
        destructive
        icon={Trash2}
        title={t('profile.deletion.question')}
        message={t('profile.deletion.signedOut')}
        confirmLabel={t('profile.deletion.confirm')}
        cancelLabel={t('profile.deletion.keep')}
        loading={deletion.isPending}
        onConfirm={() => deletion.mutate()}
        onCancel={() => setIsAsking(false)}
      >
        {plan && plan.duesWrittenOffPaise > 0 && (
          <Notice
            tone="warning"
            message={t('profile.deletion.debtWarning', {
              amount: formatRupees(plan.duesWrittenOffPaise),
              days: plan.keptForDays,
            })}
          />
        )}
        {plan?.isSuspended && (
          <Notice
            tone="warning"
            message={t('profile.deletion.suspensionKept', { days: plan.keptForDays })}
          />
        )}
        {unsendable && (
          <Notice tone="warning" message={t('profile.deletion.payoutWaits', unsendable)} />
        )}
      </ConfirmDialog>
    </Screen>
  );
}
