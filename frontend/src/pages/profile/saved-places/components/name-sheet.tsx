import { zodResolver } from '@hookform/resolvers/zod';
import { placeNameSchema, type Place } from '@humraah/contract';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { api } from '@/api/api';
import { describeFailure } from '@/api/describe-failure';
import { useAction } from '@/api/use-action';
import { Button, FormTextField } from '@/components';
import { FormSheet } from '@/components/form-sheet';
import { t } from '@/i18n';

interface NameSheetProps {
  place: Place;
  /** Saving under one of these names would replace the place that has it. */
  takenNames: string[];
  onClose: () => void;
}

export function NameSheet({ place, takenNames, onClose }: NameSheetProps): ReactElement {
  const freeName = placeNameSchema
    .min(1, 'required')
    .refine(
      (name) => takenNames.every((taken) => taken.toLowerCase() !== name.toLowerCase()),
      t('profile.places.nameTaken'),
    );
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(z.object({ name: freeName })),
    defaultValues: { name: '' },
  });
  const save = useAction(api.savePlace, {
    onSuccess: onClose,
    onError: (error) => setError('name', { message: describeFailure(error) }),
  });
  const submit = handleSubmit(({ name }) => save.mutate({ kind: 'other', name, place }));

  return (
    <FormSheet
      title={t('profile.places.nameTitle')}
      subtitle={place.label}
      hasUnsavedText={formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('profile.places.name')}
        placeholder={t('profile.places.namePlaceholder')}
        returnKeyType="done"
        onSubmitEditing={() => void submit()}
      />
      <Button label={t('common.save')} loading={save.isPending} onPress={submit} />
    </FormSheet>
  );
}
