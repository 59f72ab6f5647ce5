import { formatRupees, sumPaise, type PayoutCase, type PayoutSource } from '@humraah/contract';
import type { ReactElement } from 'react';

import { Column, DetailRow, Divider, Text } from '@/components';
import { nameOf } from '@/features/trips/names';
import { t } from '@/i18n';

export function PayoutSources({ payout }: { payout: PayoutCase }): ReactElement {
  const otherPaise = payout.amountPaise - sumPaise(payout.sources);
  return (
    <Column gap="sm">
      <Divider />
      <Text variant="label">{t('staff.payout.sources')}</Text>
      {payout.sources.map((source, idx) => (
        <DetailRow
          key={idx}
          label={source.isRefund ? t('staff.payout.ownMoney') : nameOf({ name: source.payerName })}
          caption={describePayments(source)}
          value={formatRupees(source.amountPaise)}
        />
      ))}
      {otherPaise > 0 && (
        <DetailRow label={t('staff.payout.otherMoney')} value={formatRupees(otherPaise)} />
      )}
    </Column>
  );
}

function describePayments({ kind, count, method }: PayoutSource): string {
  const times = count > 1 ? ` × ${count}` : '';
  return `${t(`money.kind.${kind}`)}${times} · ${t(`common.paymentMethod.${method}`)}`;
}
