import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import { addSeconds } from 'date-fns/addSeconds';
import { useForm, type Control } from 'react-hook-form';

import { api } from '@/api/api';
import { isRefusal } from '@/api/api-error';
import { useRules } from '@/api/config';
import { describeFailure } from '@/api/describe-failure';
import { useAction } from '@/api/use-action';
import { serverNow } from '@/clock/server-clock';
import type { SignInParams } from '@/router/routes';

interface PhoneStep {
  control: Control<{ phone: string }>;
  isSending: boolean;
  submit: () => Promise<void>;
}

export function usePhone(): PhoneStep {
  const navigation = useNavigation<StackNavigationProp<SignInParams, 'Phone'>>();
  const { resendAfterS } = useRules().signIn;
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(endpoints.requestCode.input),
    defaultValues: { phone: '' },
  });
  const request = useAction(api.requestCode, {
    onSuccess: ({ resendAt }, { phone }) => navigation.navigate('Code', { phone, resendAt }),
    onError: (error, { phone }) => {
      // Someone who came back only to check their number continues with the code that they have.
      if (isRefusal(error, 'code_just_sent')) {
        const resendAt = addSeconds(serverNow(), resendAfterS).toISOString();
        navigation.navigate('Code', { phone, resendAt });
      } else {
        setError('phone', { message: describeFailure(error) });
      }
    },
  });
  const submit = handleSubmit((input) => request.mutate(input));

  return { control, isSending: request.isPending, submit };
}
