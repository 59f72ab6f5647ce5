import type { Vehicle } from '@humraah/contract';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { usePapers } from '@/api/verification';
import { Button, ConfirmDialog, Notice, Screen } from '@/components';
import { UnsavedChanges } from '@/components/unsaved-changes';
import { WaitingScreen } from '@/features/server-data/waiting-screen';
import { describeVehicle } from '@/features/trips/names';
import { t } from '@/i18n';
import type { ScreenProps } from '@/router/routes';
import { VehicleFields } from './components/vehicle-fields';
import { useVehicleForm } from './use-vehicle-form';

export function VehicleFormPage({ route }: ScreenProps<'VehicleForm'>): ReactElement {
  const vehicleId = route.params?.vehicleId;
  const papers = usePapers();

  if (vehicleId && !papers.data) {
    return <WaitingScreen title={t('verification.vehicle.changeTitle')} query={papers} />;
  }
  return <Form openedWith={papers.data?.vehicles.find(({ id }) => id === vehicleId)} />;
}

function Form({ openedWith }: { openedWith?: Vehicle }): ReactElement {
  const { vehicle, ...form } = useVehicleForm(openedWith);

  return (
    <Screen
      title={t(vehicle ? 'verification.vehicle.changeTitle' : 'verification.vehicle.addTitle')}
      footer={
        <Button
          label={t(vehicle ? 'common.save' : 'common.continue')}
          loading={form.isSaving}
          onPress={form.submit}
        />
      }
    >
      {vehicle?.status === 'approved' && (
        <Notice tone="warning" message={t('verification.vehicle.reviewedAgain')} />
      )}
      <VehicleFields control={form.control} focus={form.focus} />
      {vehicle && (
        <>
          <Button
            variant="quietDanger"
            size="small"
            icon={Trash2}
            label={t('verification.vehicle.remove')}
            loading={form.isRemoving}
            onPress={form.askToRemove}
          />
          <ConfirmDialog
            visible={form.isAskingToRemove}
            destructive
            icon={Trash2}
            title={t('verification.vehicle.removeQuestion', { name: describeVehicle(vehicle) })}
            message={t('verification.vehicle.removeMessage')}
            confirmLabel={t('common.remove')}
            onConfirm={() => form.remove(vehicle.id)}
            onCancel={form.cancelRemoval}
          />
        </>
      )}
      <UnsavedChanges exist={form.hasUnsavedChanges} />
    </Screen>
  );
}
