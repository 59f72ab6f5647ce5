import { formatRupees } from '@humraah/contract';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { useRules } from '@/api/config';
import { Button, DetailRow, Notice } from '@/components';
import { PaymentChoiceField } from '@/features/money';
import { OfflineReason } from '@/features/server-data/offline-reason';
import { PickupTimeChip } from '@/features/taxi/pickup-time-chip';
import { t } from '@/i18n';
import { openWallet } from '@/router/open-wallet';
import type { QuoteState } from '../use-quote';
import { NoteChip } from './note-chip';
import { TripOptions } from './trip-options';

/** On a narrower screen the chips would wrap to a second row and push the fares out of sight. */
const THREE_CHIPS_WIDTH = 375;

export function BookingFooter({ page }: { page: QuoteState }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const { draft, farePaise, duesPaise, editDraft } = page;
  if (page.isTooLateToChange) return <ChangesNotSaved onOpenTrip={page.openUnchangedTrip} />;
  if (page.owesTooMuch) return <PayDuesFirst duesPaise={page.owedPaise} />;

  return (
    <>
      {page.wasRenewed && <Notice tone="warning" message={t('taxi.quote.renewed')} />}
      {duesPaise > 0 && <TotalWithDues farePaise={farePaise} duesPaise={duesPaise} />}
      <TripOptions page={page} />
      <PaymentChoiceField payment={page.payment}>
        <PickupTimeChip
          scheduledAt={draft.scheduledAt}
          onChange={(scheduledAt) => editDraft({ scheduledAt })}
        />
        <NoteChip
          note={page.pickupNote}
          compact={draft.scheduledAt !== null || width / fontScale < THREE_CHIPS_WIDTH}
          onChange={(pickupNote) => editDraft({ pickupNote })}
        />
      </PaymentChoiceField>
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

interface TotalWithDuesProps {
  farePaise: number;
  duesPaise: number;
}

function TotalWithDues({ farePaise, duesPaise }: TotalWithDuesProps): ReactElement {
  const parts = { fare: formatRupees(farePaise), dues: formatRupees(duesPaise) };
  return (
    <DetailRow
      strong
      label={t('money.bill.withDues')}
      caption={t('money.bill.farePlusDues', parts)}
      value={formatRupees(farePaise + duesPaise)}
    />
  );
}
