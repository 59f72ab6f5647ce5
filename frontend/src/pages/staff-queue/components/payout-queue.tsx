import { bankReferenceSchema, formatRupees, upiIdSchema, type PayoutCase } from '@humraah/contract';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';

import { api } from '../../../api/api';
import { Button, Column, IconButton, Row, showToast, Text } from '../../../components';
import { NoteSheet } from '../../../components/staff/note-sheet';
import { device } from '../../../device/current';
import { t } from '../../../i18n';
import { formatAgo } from '../../../i18n/format';
import { useStyles } from '../staff-queue.style';
import { QueueList } from './queue-list';
import { TransferCard } from './transfer-card';

export function PayoutQueue(): ReactElement {
  const [sending, setSending] = useState<PayoutCase>();
  const [redirecting, setRedirecting] = useState<PayoutCase>();

  return (
    <>
      <QueueList queue="payouts" load={api.listPayoutsToSend}>
        {(payout) => (
          <TransferCard
            userId={payout.userId}
            name={payout.userName}
            caption={`${t(`staff.payout.cause.${payout.cause}`)} · ${formatAgo(payout.createdAt)}`}
            amountPaise={payout.amountPaise}
          >
            <UpiId upiId={payout.upiId} onChange={() => setRedirecting(payout)} />
            {payout.upiId ? (
              <Button
                variant="tonal"
                size="small"
                label={t('staff.payout.markSent')}
                onPress={() => setSending(payout)}
              />
            ) : null}
          </TransferCard>
        )}
      </QueueList>
      {sending && (
        <NoteSheet
          title={t('staff.payout.sentTitle', { amount: formatRupees(sending.amountPaise) })}
          subtitle={t('staff.payout.sentHint', { upiId: sending.upiId ?? '' })}
          field={{
            label: t('staff.payout.reference'),
            autoCapitalize: 'characters',
            autoCorrect: false,
          }}
          schema={bankReferenceSchema}
          confirmLabel={t('staff.payout.confirm')}
          send={(reference) => api.markPayoutSent({ id: sending.id, reference })}
          doneMessage={t('staff.payout.sent')}
          onClose={() => setSending(undefined)}
        />
      )}
      {redirecting && (
        <NoteSheet
          title={t('staff.payout.redirect')}
          subtitle={t('staff.payout.redirectHint')}
          field={{
            label: t('money.upi.id'),
            keyboardType: 'email-address',
            autoCapitalize: 'none',
            autoCorrect: false,
          }}
          schema={upiIdSchema}
          confirmLabel={t('common.save')}
          send={(upiId) => api.redirectPayout({ id: redirecting.id, upiId })}
          doneMessage={t('staff.payout.redirected')}
          onClose={() => setRedirecting(undefined)}
        />
      )}
    </>
  );
}

function UpiId({ upiId, onChange }: { upiId: string | null; onChange: () => void }): ReactElement {
  return (
    <Row style={useStyles().upiId}>
      <Column grow>
        <Text variant="label" color={upiId ? 'heading' : 'warning'}>
          {upiId ?? t('staff.payout.noUpiId')}
        </Text>
      </Column>
      {upiId ? (
        <IconButton icon={Copy} label={t('staff.payout.copy')} onPress={() => copy(upiId)} />
      ) : null}
      <IconButton icon={Pencil} label={t('staff.payout.redirect')} onPress={onChange} />
    </Row>
  );
}

async function copy(upiId: string): Promise<void> {
  await device().links.copy(upiId);
  showToast(t('staff.payout.copied'), { kind: 'success' });
}
