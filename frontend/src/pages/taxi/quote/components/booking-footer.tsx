import { formatRupees } from '@humraah/contract';
import type { ReactElement } from 'react';

import { useRules } from '@/api/config';
import { Button, Notice } from '@/components';
import { OfflineReason } from '@/features/server-data/offline-reason';
import { t } from '@/i18n';
import { openWallet } from '@/router/open-wallet';
import type { QuoteState } from '../use-quote';

export function BookingFooter({ page }: { page: QuoteState }): ReactElement {
  if (page.isTooLateToChange) return <ChangesNotSaved onOpenTrip={page.openUnchangedTrip} />;
  if (page.owesTooMuch) return <PayDuesFirst duesPaise={page.owedPaise} />;

  return (
    <>
      {page.wasRenewed && <Notice tone="warning" message={t('taxi.quote.renewed')} />}
      <OfflineReason />
      <Button
        label={bookButtonLabel(page)}
        disabled={!page.quote || !page.isOnline}
        loading={page.isBooking || page.query.isRefetching}
        onPress={page.book}
      />
    </>
  );
}

function bookButtonLabel({ quote, draft, farePaise }: QuoteState): string {
  if (!quote) return t('taxi.quote.bookUnpriced');
  const choice = {
    vehicleClass: t(`common.vehicleClass.${draft.vehicleClass}`),
    fare: formatRupees(farePaise),
  };
  if (draft.changingId) return t('taxi.quote.change', choice);
  return t(draft.scheduledAt ? 'taxi.quote.schedule' : 'taxi.quote.book', choice);
}

function ChangesNotSaved({ onOpenTrip }: { onOpenTrip: () => void }): ReactElement {
  return (
    <>
      <Notice tone="danger" title={t('taxi.quote.notSaved')} message={t('taxi.quote.tooLate')} />
      <Button label={t('taxi.quote.seeTrip')} onPress={onOpenTrip} />
    </>
  );
}

function PayDuesFirst({ duesPaise }: { duesPaise: number }): ReactElement {
  const { maxDuesPaise } = useRules().wallet;
  return (
    <>
      <Notice
        tone="danger"
        title={t('money.wallet.blockedTitle', { amount: formatRupees(duesPaise) })}
        message={t('money.wallet.blocked', { limit: formatRupees(maxDuesPaise) })}
      />
      <Button label={t('money.payDues')} onPress={openWallet} />
    </>
  );
}
