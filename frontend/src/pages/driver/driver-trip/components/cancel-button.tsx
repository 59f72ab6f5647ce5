import { driverCancelReasons, type CancelReason, type TaxiTrip } from '@humraah/contract';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';

import { api } from '@/api/api';
import { useAction } from '@/api/use-action';
import { Button, ChoiceRow, Column, IconButton, Sheet, showToast } from '@/components';
import { t } from '@/i18n';

// A no-show is left out because it charges the rider a fee, and so has a button of its own.
const REASONS = driverCancelReasons.filter((reason) => reason !== 'rider_no_show');

interface CancelButtonProps {
  trip: TaxiTrip;
  onCancelled: () => void;
}

export function CancelButton({ trip, onCancelled }: CancelButtonProps): ReactElement {
  const [isAsking, setIsAsking] = useState(false);
  const [chosen, setChosen] = useState<CancelReason>();
  const cancel = useAction(api.cancelTaxiTrip, {
    onSuccess: () => {
      showToast(t('driver.cancel.done'));
      onCancelled();
    },
  });

  return (
    <>
      <IconButton
        icon={X}
        variant="outlined"
        label={t('driver.cancel.open')}
        onPress={() => setIsAsking(true)}
      />
      <Sheet
        visible={isAsking}
        title={t('driver.cancel.title')}
        subtitle={t('driver.cancel.body', { name: trip.rider.name })}
        onClose={() => setIsAsking(false)}
      >
        <Column gap="sm" role="radiogroup">
          {REASONS.map((reason) => (
            <ChoiceRow
              key={reason}
              label={t(`driver.cancel.reasons.${reason}`)}
              selected={reason === chosen}
              onPress={() => setChosen(reason)}
            />
          ))}
        </Column>
        <Button
          label={t('driver.cancel.confirm')}
          variant="danger"
          disabled={!chosen}
          loading={cancel.isPending}
          onPress={() => cancel.mutate({ id: trip.id, reason: chosen })}
        />
      </Sheet>
    </>
  );
}
