import { zodResolver } from '@hookform/resolvers/zod';
import { nameSchema } from '@humraah/contract';
import { useForm, type Control } from 'react-hook-form';
import { z } from 'zod';

import { api } from '@/api/api';
import { describeFailure } from '@/api/describe-failure';
import { endSession, setMe } from '@/api/me';
import { useAction } from '@/api/use-action';

const nameFormSchema = z.object({ name: nameSchema });

interface NameStep {
  control: Control<{ name: string }>;
  isSaving: boolean;
  submit: () => Promise<void>;
  changeNumber: () => Promise<void>;
}

export function useName(): NameStep {
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(nameFormSchema),
    defaultValues: { name: '' },
  });
  const save = useAction(api.updateMe, {
    onSuccess: setMe,
    onError: (error) => setError('name', { message: describeFailure(error) }),
  });
  const submit = handleSubmit((changes) => save.mutate(changes));

  return { control, isSaving: save.isPending, submit, changeNumber: endSession };
}
