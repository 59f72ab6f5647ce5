import { formatRupees } from '@humraah/contract';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { DetailRow } from '@/components';
import { PaymentChoiceField } from '@/features/money';
import { PickupTimeChip } from '@/features/taxi/pickup-time-chip';
import { t } from '@/i18n';
import type { QuoteState } from '../use-quote';
import { NoteChip } from './note-chip';
import { TripOptions } from './trip-options';

/** On a narrower screen the chips would wrap to a second row and push the fares out of sight. */
const THREE_CHIPS_WIDTH = 375;

export function BookingChoices({ page }: { page: QuoteState }): ReactElement | null {
  const { width, fontScale } = useWindowDimensions();
  const { draft, farePaise, duesPaise, editDraft } = page;
  if (page.isTooLateToChange || page.owesTooMuch) return null;

  return (
    <>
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
