import { zodResolver } from '@hookform/resolvers/zod';
import { upiIdSchema } from '@humraah/contract';
import AtSign from 'lucide-react-native/icons/at-sign';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { api } from '@/api/api';
import { describeFailure } from '@/api/describe-failure';
import { setMe, useMe } from '@/api/me';
import { useAction } from '@/api/use-action';
import { Button } from '@/components/button';
import { FormSheet } from '@/components/form-sheet';
import { FormTextField } from '@/components/form-text-field';
import { MenuRow } from '@/components/menu-row';
import { Notice } from '@/components/notice';
import { t } from '@/i18n';

const upiFormSchema = z.object({ upiId: upiIdSchema });

/** Shows the user's own UPI ID. A tap opens a sheet to add or change it. */
export function UpiIdRow(): ReactElement {
  const upiId = useMe().data?.upiId;
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <MenuRow
        icon={AtSign}
        label={upiId ?? t('money.upi.add')}
        caption={t(upiId ? 'money.upi.yours' : 'money.upi.purpose')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <UpiIdSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}

/** Says why a UPI ID is needed, and takes it on the spot. */
export function UpiIdNeeded({ message }: { message: string }): ReactElement {
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      <Notice
        tone="warning"
        message={message}
        action={{ label: t('money.upi.add'), onPress: () => setIsAdding(true) }}
      />
      {isAdding && <UpiIdSheet onClose={() => setIsAdding(false)} />}
    </>
  );
}

function UpiIdSheet({ onClose }: { onClose: () => void }): ReactElement {
  const upiId = useMe().data?.upiId;
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(upiFormSchema),
    defaultValues: { upiId: upiId ?? '' },
  });
  const save = useAction(api.updateMe, {
    onSuccess: (user) => {
      setMe(user);
      onClose();
    },
    onError: (error) => setError('upiId', { type: 'server', message: describeFailure(error) }),
  });
  const submit = handleSubmit((changes) => save.mutate(changes));

  return (
    <FormSheet
      title={t('money.upi.yours')}
      subtitle={t('money.upi.purpose')}
      hasUnsavedText={formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="upiId"
        label={t('money.upi.id')}
        hint={t('money.upi.hint')}
        placeholder="name@bank"
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => void submit()}
      />
      <Button label={t('common.save')} loading={save.isPending} onPress={submit} />
      {upiId ? (
        <Button
          variant="quietDanger"
          size="small"
          label={t('money.upi.remove')}
          disabled={save.isPending}
          onPress={() => save.mutate({ upiId: null })}
        />
      ) : null}
    </FormSheet>
  );
}
