import { bankReferenceSchema, formatRupees, upiIdSchema, type PayoutCase } from '@humraah/contract';
import { useState, type ReactElement } from 'react';

import { api } from '@/api/api';
import { ConfirmAction } from '@/features/server-data/confirm-action';
import { NoteSheet } from '@/features/server-data/note-sheet';
import { nameOf } from '@/features/trips/names';
import { t } from '@/i18n';
import { PayoutCard } from './payout-card';
import { QueueList } from './queue-list';

export function PayoutQueue(): ReactElement {
  const [claiming, setClaiming] = useState<PayoutCase>();
  const [sending, setSending] = useState<PayoutCase>();
  const [redirecting, setRedirecting] = useState<PayoutCase>();

  return (
    <>
      <QueueList queue="payouts" load={api.listPayoutsToSend}>
        {(payout) => (
          <PayoutCard
            payout={payout}
            onClaim={() => setClaiming(payout)}
            onMarkSent={() => setSending(payout)}
            onRedirect={() => setRedirecting(payout)}
          />
        )}
      </QueueList>
      {claiming && <ClaimDialog payout={claiming} onClose={() => setClaiming(undefined)} />}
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

function ClaimDialog({
  payout,
  onClose,
}: {
  payout: PayoutCase;
  onClose: () => void;
}): ReactElement {
  const { id, amountPaise, claimedBy } = payout;
  return (
    <ConfirmAction
      title={t('staff.payout.claimTitle', { amount: formatRupees(amountPaise) })}
      message={
        claimedBy
          ? t('staff.payout.takeOverHint', { name: nameOf(claimedBy) })
          : t('staff.payout.claimHint')
      }
      confirmLabel={t(claimedBy ? 'staff.payout.takeOver' : 'staff.payout.claim')}
      run={() => api.claimPayout({ id, takeOverFrom: claimedBy?.id })}
      onClose={onClose}
    />
  );
}
