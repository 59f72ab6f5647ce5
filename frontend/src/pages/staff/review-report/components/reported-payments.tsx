import {
  formatRupees,
  isUndecidedClaim,
  remedyFor,
  type PaymentMark,
  type ReportCase,
  type ReportedPayment,
} from '@humraah/contract';
import { useState, type ReactElement } from 'react';

import { api } from '@/api/api';
import { Button, Card, Column, IconTile, Row, SectionTitle, Tag, Text } from '@/components';
import { METHOD_ICONS } from '@/features/money/methods';
import { nameKind, STATE_TONES } from '@/features/money/payment-words';
import { NoteSheet } from '@/features/server-data/note-sheet';
import { nameOf } from '@/features/trips/names';
import { t } from '@/i18n';
import { formatDayTime } from '@/i18n/format';

const CALLS = {
  refund: api.refundReportedPayment,
  waive: api.refundReportedPayment,
  uphold: api.upholdReportedClaim,
};

type Decision = keyof typeof CALLS;

export function ReportedPayments({ report }: { report: ReportCase }): ReactElement {
  return (
    <Column gap="sm">
      <SectionTitle title={t('staff.report.payments')} />
      {report.payments.map((payment) => (
        <PaymentCard key={payment.id} reportId={report.id} payment={payment} />
      ))}
    </Column>
  );
}

interface PaymentCardProps {
  reportId: string;
  payment: ReportedPayment;
}

function PaymentCard({ reportId, payment }: PaymentCardProps): ReactElement {
  const [decision, setDecision] = useState<Decision>();
  const { id: paymentId, method, state, claimCause, marks } = payment;
  const decisions = listDecisions(payment);
  const amount = formatRupees(payment.amountPaise);
  const name = nameOf({ name: payment.payerName });

  return (
    <Card>
      <Row gap="md">
        <IconTile icon={METHOD_ICONS[method]} tone="neutral" />
        <Column grow>
          <Text variant="row">{amount}</Text>
          <Text variant="caption">
            {[nameKind(payment), t(`common.paymentMethod.${method}`), name].join(' · ')}
          </Text>
        </Column>
        <Tag status tone={STATE_TONES[state]} label={t(`money.states.${state}`)} />
      </Row>
      {claimCause === 'above_estimate' && <Text>{t('staff.report.aboveEstimate')}</Text>}
      {marks.map((mark) => (
        <MarkLine key={`${mark.name} ${mark.mark}`} {...mark} />
      ))}
      {decisions.length > 0 && (
        <Row wrap>
          {decisions.map((each) => (
            <Button
              key={each}
              variant="secondary"
              size="small"
              label={t(`staff.report.${each}.action`)}
              onPress={() => setDecision(each)}
            />
          ))}
        </Row>
      )}
      {decision && (
        <NoteSheet
          title={t(`staff.report.${decision}.question`, { amount, name })}
          subtitle={t(`staff.report.${decision}.message`)}
          field={{ label: t('staff.reason'), multiline: true }}
          confirmLabel={t(`staff.report.${decision}.confirm`, { amount })}
          send={(reason) => CALLS[decision]({ id: reportId, paymentId, reason })}
          doneMessage={t(`staff.report.${decision}.done`, { amount })}
          onClose={() => setDecision(undefined)}
        />
      )}
    </Card>
  );
}

function MarkLine({ name, mark, at }: PaymentMark): ReactElement {
  return (
    <Column accessible>
      <Text>{t(`staff.report.mark.${mark}`, { name: nameOf({ name }) })}</Text>
      {at ? <Text variant="caption">{formatDayTime(at)}</Text> : null}
    </Column>
  );
}

function listDecisions(payment: ReportedPayment): Decision[] {
  const remedy = remedyFor(payment);
  if (!remedy) return [];
  return isUndecidedClaim(payment.state) ? ['uphold', remedy] : [remedy];
}
