import { formatRupees, type PendingMoney } from '@humraah/contract';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { Button, ConfirmDialog, MenuGroup, MenuRow, Notice, Screen, Text } from '@/components';
import { Outcome } from '@/components/outcome';
import { UpiIdNeeded } from '@/features/money/upi-id-sheet';
import { QueryView } from '@/features/server-data/query-view';
import { nameOf } from '@/features/trips/names';
import { t } from '@/i18n';
import { Consequences } from './components/consequences';
import { useDeleteAccount } from './use-delete-account';

export function DeleteAccountPage(): ReactElement {
  const { query, unsendable, isAsking, isDeleting, ask, cancel, confirm } = useDeleteAccount();
  const plan = query.data;

  return (
    <Screen
      title={t('profile.deletion.title')}
      footer={
        plan && (
          <Button
            variant="danger"
            label={t('profile.deletion.start')}
            disabled={plan.hasActiveTrip}
            onPress={ask}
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
        loading={isDeleting}
        onConfirm={confirm}
        onCancel={cancel}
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

function PendingMoneyList({ pending }: { pending: PendingMoney[] }): ReactElement {
  return (
    <MenuGroup title={t('profile.deletion.pending.title')}>
      {pending.map(({ kind, name, amountPaise }, idx) => (
        <MenuRow
          key={idx}
          label={t(`profile.deletion.pending.${kind}.label`, { name: nameOf({ name }) })}
          caption={t(`profile.deletion.pending.${kind}.hint`)}
          trailing={<Text variant="row">{formatRupees(amountPaise)}</Text>}
        />
      ))}
    </MenuGroup>
  );
}
