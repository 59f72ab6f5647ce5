import { zodResolver } from '@hookform/resolvers/zod';
import {
  formatPlate,
  vehicleDetailsSchema,
  type Vehicle,
  type VehicleDetails,
} from '@humraah/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm, type Control } from 'react-hook-form';

import { api } from '@/api/api';
import { isRefusal } from '@/api/api-error';
import { describeFailure, showFailure } from '@/api/describe-failure';
import { useAction } from '@/api/use-action';

const BLANK: VehicleDetails = {
  plate: '',
  make: '',
  model: '',
  colour: '',
  seats: 5,
  class: 'mini',
};

interface VehicleForm {
  vehicle: Vehicle | undefined;
  control: Control<VehicleDetails>;
  focus: (field: keyof VehicleDetails) => void;
  hasUnsavedChanges: boolean;
  isSaving: boolean;
  isRemoving: boolean;
  isAskingToRemove: boolean;
  submit: () => void;
  askToRemove: () => void;
  cancelRemoval: () => void;
  remove: (id: string) => void;
}

export function useVehicleForm(openedWith?: Vehicle): VehicleForm {
  // Saving or removing takes this vehicle off the list while the screen is still in view.
  const [vehicle] = useState(openedWith);
  const [isAskingToRemove, setIsAskingToRemove] = useState(false);
  const navigation = useNavigation();
  const { control, handleSubmit, setError, setFocus, formState } = useForm<VehicleDetails>({
    resolver: zodResolver(vehicleDetailsSchema),
    defaultValues: vehicle ? { ...vehicle, plate: formatPlate(vehicle.plate) } : BLANK,
  });

  function showError(error: Error): void {
    if (isRefusal(error, 'vehicle_already_added')) {
      setError('plate', { message: describeFailure(error) }, { shouldFocus: true });
    } else showFailure(error);
  }
  const save = useAction(
    (details: VehicleDetails) =>
      vehicle ? api.changeVehicle({ ...details, id: vehicle.id }) : api.addVehicle(details),
    { onError: showError },
  );
  const remove = useAction(api.removeVehicle);

  // Navigating from an effect lets the unsaved-changes guard switch off first.
  const isDone = save.isSuccess || remove.isSuccess;
  const idNeedingRc = save.data?.status === 'none' ? save.data.id : undefined;
  useEffect(() => {
    const slot = { docType: 'vehicle_rc', vehicleId: idNeedingRc };
    if (idNeedingRc) navigation.dispatch(StackActions.replace('SendDocument', slot));
    else if (isDone) navigation.goBack();
  }, [isDone, idNeedingRc, navigation]);

  return {
    vehicle,
    control,
    focus: setFocus,
    hasUnsavedChanges: formState.isDirty && !isDone,
    isSaving: save.isPending,
    isRemoving: remove.isPending,
    isAskingToRemove,
    submit: handleSubmit((details) => save.mutate(details)),
    askToRemove: () => setIsAskingToRemove(true),
    cancelRemoval: () => setIsAskingToRemove(false),
    remove: (id) => {
      setIsAskingToRemove(false);
      remove.mutate({ id });
    },
  };
}
