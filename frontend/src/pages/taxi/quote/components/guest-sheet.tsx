import { zodResolver } from '@hookform/resolvers/zod';
import { guestSchema, type Guest } from '@humraah/contract';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { useConfig } from '@/api/config';
import { useMe } from '@/api/me';
import { Button, FormTextField } from '@/components';
import { FormSheet } from '@/components/form-sheet';
import { t } from '@/i18n';

const COUNTRY_CODE = '+91';

interface GuestSheetProps {
  guest: Guest | null;
  onSave: (guest: Guest) => void;
  onClose: () => void;
}

export function GuestSheet({ guest, onSave, onClose }: GuestSheetProps): ReactElement {
  const ownPhone = useMe().data?.phone;
  const textsGuests = useConfig().data?.textsGuests;
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(guestSchema),
    defaultValues: { name: guest?.name ?? '', phone: guest?.phone.replace(COUNTRY_CODE, '') ?? '' },
  });
  const submit = handleSubmit((typed) => {
    if (typed.phone === ownPhone) {
      return setError('phone', { message: t('taxiOptions.guest.ownNumber') });
    }
    onSave(typed);
    onClose();
  });

  return (
    <FormSheet
      title={t('taxiOptions.guest.title')}
      subtitle={t(textsGuests ? 'taxiOptions.guest.texted' : 'taxiOptions.guest.notTexted')}
      hasUnsavedText={formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('taxiOptions.guest.name')}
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
        label={t('taxiOptions.guest.phone')}
        prefix={COUNTRY_CODE}
        keyboardType="phone-pad"
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={() => void submit()}
      />
      <Button label={t('common.save')} onPress={submit} />
    </FormSheet>
  );
}
