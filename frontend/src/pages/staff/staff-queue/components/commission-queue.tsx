import {
  bankReferenceSchema,
  formatRupees,
  readyTopUpReasons,
  type UpiCase,
} from '@humraah/contract';
import { useState, type ReactElement } from 'react';

import { api } from '@/api/api';
import { ConfirmAction } from '@/features/server-data/confirm-action';
import { NoteSheet } from '@/features/server-data/note-sheet';
import { nameOf } from '@/features/trips/names';
import { getLanguage, t } from '@/i18n';

import { QueueList } from './queue-list';
import { UpiCaseCard } from './upi-case-card';

const COMMON_REASONS = ['notFound', 'amount', 'code'] as const;

interface DecisionProps {
  payment: UpiCase;
  onClose: () => void;
}

/** Lists the dues and top-ups that staff must find in the operator's bank statement. */
export function CommissionQueue(): ReactElement {
  const [confirming, setConfirming] = useState<UpiCase>();
  const [rejecting, setRejecting] = useState<UpiCase>();
  return (
    <>
      <QueueList queue="commission" load={api.listCommissionToConfirm}>
        {(payment) => (
          <UpiCaseCard
            payment={payment}
            onConfirm={() => setConfirming(payment)}
            onReject={() => setRejecting(payment)}
          />
        )}
      </QueueList>
      {confirming && <Confirmation payment={confirming} onClose={() => setConfirming(undefined)} />}
      {rejecting && <Rejection payment={rejecting} onClose={() => setRejecting(undefined)} />}
    </>
  );
}

function Confirmation({ payment, onClose }: DecisionProps): ReactElement {
  const { id, topUp, status } = payment;
  const values = {
    amount: formatRupees(payment.amountPaise),
    name: nameOf({ name: payment.payerName }),
  };
  if (topUp) {
    return (
      <ConfirmAction
        title={t('upiTopUp.staff.question', values)}
        message={t('upiTopUp.staff.message', { code: topUp.code, reference: topUp.reference })}
        confirmLabel={t('staff.commission.confirm')}
        run={() => api.confirmUpiTopUp({ id })}
        onClose={onClose}
      />
    );
  }
  return (
    <NoteSheet
      title={t('staff.commission.question', values)}
      subtitle={t(status === 'pending' ? 'staff.commission.message' : 'staff.commission.paidTwice')}
      field={{ label: t('staff.commission.reference'), keyboardType: 'number-pad' }}
      schema={bankReferenceSchema}
      confirmLabel={t('staff.commission.confirm')}
      send={(reference) => api.confirmCommission({ id, reference })}
      doneMessage={t('staff.commission.confirmed')}
      onClose={onClose}
    />
  );
}

function Rejection({ payment, onClose }: DecisionProps): ReactElement {
  const { id, topUp, amountPaise } = payment;
  const name = nameOf({ name: payment.payerName });
  if (!topUp) {
    return (
      <ConfirmAction
        title={t('staff.commission.notFoundQuestion', { name, amount: formatRupees(amountPaise) })}
        message={t('staff.commission.notFoundMessage')}
        confirmLabel={t('staff.commission.notFoundConfirm')}
        run={() => api.rejectCommission({ id })}
        onClose={onClose}
      />
    );
  }
  return (
    <NoteSheet
      title={t('upiTopUp.staff.rejectTitle')}
      subtitle={t('upiTopUp.staff.rejectHint', { name })}
      field={{ label: t('staff.reason'), multiline: true }}
      suggestions={COMMON_REASONS.map((reason) => ({
        label: t(`upiTopUp.staff.reasons.${reason}`),
        text: readyTopUpReasons[reason][getLanguage()],
      }))}
      confirmLabel={t('upiTopUp.staff.confirmReject')}
      destructive
      send={(reason) => api.rejectUpiTopUp({ id, reason })}
      doneMessage={t('upiTopUp.staff.rejected')}
      onClose={onClose}
    />
  );
}
