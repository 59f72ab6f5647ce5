import type { TaxiTrip } from '@humraah/contract';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState, type ReactElement } from 'react';

import { api } from '@/api/api';
import { useAction } from '@/api/use-action';
import { Button, ConfirmDialog, showToast } from '@/components';
import { t } from '@/i18n';
import { useTollsForm } from './use-tolls-form';

/** Lets a driver add their tolls to a trip that someone else ended before they could. */
export function AddTollsButton({ trip }: { trip: TaxiTrip }): ReactElement | null {
  const [isAsking, setIsAsking] = useState(false);
  const add = useAction(api.endTaxiTrip, {
    onSuccess: ({ bill }, { tollsPaise }) => {
      setIsAsking(false);
      if (tollsPaise && !bill?.tollsPaise) showToast(t('tolls.tooLate'));
    },
  });
  const form = useTollsForm(trip.maxTollsPaise, (tollsPaise) =>
    add.mutate({ id: trip.id, tollsPaise }),
  );
  if (!trip.bill || trip.maxTollsPaise === 0) return null;

  return (
    <>
      <Button
        variant="secondary"
        icon={Ticket}
        label={t('tolls.add')}
        onPress={() => setIsAsking(true)}
      />
      <ConfirmDialog
        visible={isAsking}
        title={t('tolls.add')}
        confirmLabel={t('tolls.addToBill')}
        loading={add.isPending}
        onConfirm={form.submit}
        onCancel={() => setIsAsking(false)}
      >
        {form.field}
      </ConfirmDialog>
    </>
  );
}
