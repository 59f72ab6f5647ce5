import { zodResolver } from '@hookform/resolvers/zod';
import { newContactSchema } from '@humraah/contract';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { api } from '@/api/api';
import { describeFailure } from '@/api/describe-failure';
import { useAction } from '@/api/use-action';
import { Button, FormTextField } from '@/components';
import { FormSheet } from '@/components/form-sheet';
import { t } from '@/i18n';

export function ContactSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(newContactSchema),
    defaultValues: { name: '', phone: '' },
  });
  const add = useAction(api.addContact, {
    onSuccess: onClose,
    onError: (error) => setError('phone', { message: describeFailure(error) }),
  });
  const submit = handleSubmit((contact) => add.mutate(contact));

  return (
    <FormSheet
      title={t('profile.contacts.add')}
      hasUnsavedText={formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('profile.contacts.name')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('phone')}
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('profile.contacts.phone')}
        prefix="+91"
        keyboardType="phone-pad"
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={() => void submit()}
      />
      <Button label={t('common.save')} loading={add.isPending} onPress={submit} />
    </FormSheet>
  );
}
