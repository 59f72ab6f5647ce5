import {
  formatRupees,
  riderCancelReasons,
  type CancelReason,
  type PaymentMethod,
  type TaxiTrip,
} from '@humraah/contract';
import { useState, type ReactElement } from 'react';

import { api } from '@/api/api';
import { setTaxiTrip } from '@/api/taxi';
import { useAction } from '@/api/use-action';
import { Button, Chip, ChipGroup, Column, Notice, Sheet, Text } from '@/components';
import { t, type TextKey } from '@/i18n';
import { useCancelTerms } from './use-cancel-terms';

const HOW_THE_FEE_IS_PAID: Record<PaymentMethod, TextKey> = {
  cash: 'taxi.cancel.feeLater',
  upi: 'taxi.cancel.feeLater',
  wallet: 'taxi.cancel.feeFromWallet',
  card: 'taxi.cancel.feeFromCard',
};

interface CancelFormProps {
  trip: TaxiTrip;
  onClose: () => void;
}

/** Tells the rider what cancelling costs, and asks for their reason. */
export function CancelSheet({
  visible,
  ...form
}: CancelFormProps & { visible: boolean }): ReactElement {
  return (
    <Sheet visible={visible} title={t('taxi.cancel.title')} onClose={form.onClose}>
      <CancelForm {...form} />
    </Sheet>
  );
}

function CancelForm({ trip, onClose }: CancelFormProps): ReactElement {
  const { feePaise, summary } = useCancelTerms(trip);
  const [reason, setReason] = useState<CancelReason>();
  const cancel = useAction(api.cancelTaxiTrip, {
    onSuccess: (cancelled) => {
      onClose();
      setTaxiTrip(cancelled);
    },
  });
  const reasons = riderCancelReasons.filter((each) => each !== 'driver_asked' || trip.driver);
  const isFree = feePaise === 0;

  return (
    <>
      {isFree ? (
        <Text variant="bodyLarge">{summary}</Text>
      ) : (
        <Notice
          tone="warning"
          title={summary}
          message={t(HOW_THE_FEE_IS_PAID[trip.paymentMethod])}
        />
      )}
      <Column gap="xs">
        <Text variant="label" color="textSecondary">
          {t('taxi.cancel.why')}
        </Text>
        <ChipGroup>
          {reasons.map((each) => (
            <Chip
              key={each}
              label={t(`taxi.cancel.reasons.${each}`)}
              selected={each === reason}
              onPress={() => setReason(each)}
            />
          ))}
        </ChipGroup>
      </Column>
      <Button
        variant="danger"
        label={
          isFree
            ? t('taxi.cancel.confirmFree')
            : t('taxi.cancel.confirmWithFee', { fee: formatRupees(feePaise) })
        }
        loading={cancel.isPending}
        // The server refuses if the fee has risen above the one shown here.
        onPress={() => cancel.mutate({ id: trip.id, reason, acceptedFeePaise: feePaise })}
      />
      <Button variant="secondary" label={t('taxi.cancel.keep')} onPress={onClose} />
    </>
  );
}
