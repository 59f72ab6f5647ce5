import { zodResolver } from '@hookform/resolvers/zod';
import { nameSchema } from '@humraah/contract';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { api } from '@/api/api';
import { describeFailure } from '@/api/describe-failure';
import { endSession, setMe } from '@/api/me';
import { useAction } from '@/api/use-action';
import { Button, FormTextField, Mark, Screen } from '@/components';
import { t } from '@/i18n';
import { StepHeading } from '@/features/sign-in/sign-in-screen';
import { useStyles } from '@/features/sign-in/sign-in.style';

const nameFormSchema = z.object({ name: nameSchema });

export function NamePage(): ReactElement {
  const styles = useStyles();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(nameFormSchema),
    defaultValues: { name: '' },
  });
  const save = useAction(api.updateMe, {
    onSuccess: setMe,
    onError: (error) => setError('name', { message: describeFailure(error) }),
  });
  const submit = handleSubmit((changes) => save.mutate(changes));

  return (
    <Screen
      contentStyle={styles.form}
      hero={
        <StepHeading
          above={<Mark tile />}
          title={t('signIn.name.title')}
          subtitle={t('signIn.name.subtitle')}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('signIn.name.label')}
        icon={UserRound}
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => void submit()}
      />
      <Button label={t('common.continue')} loading={save.isPending} onPress={submit} />
      <Button
        variant="quiet"
        size="small"
        label={t('signIn.name.otherNumber')}
        onPress={endSession}
      />
    </Screen>
  );
}
