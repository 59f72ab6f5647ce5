import { zodResolver } from '@hookform/resolvers/zod';
import { deskSearchSchema, type DeskResults } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { isRefusal } from '@/api/api-error';
import { useDeskResults } from '@/api/staff-safety';
import { useIsInFront } from '@/hooks/use-is-in-front';

interface DeskSearch {
  control: Control<{ query: string }>;
  /** This is null until the first search. */
  results: UseQueryResult<DeskResults> | null;
  /** Says why the server would not search, such as that the number is incomplete. */
  refusal: string | null;
  search: () => void;
  openTrip: (tripRef: string) => void;
}

export function useDeskSearch(): DeskSearch {
  const navigation = useNavigation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(deskSearchSchema),
    defaultValues: { query: '' },
  });
  const [searched, setSearched] = useState('');
  const results = useDeskResults(searched, useIsInFront());

  const submit = handleSubmit(({ query }) => {
    Keyboard.dismiss();
    if (query === searched) void results.refetch();
    else setSearched(query);
  });

  return {
    control,
    results: searched ? results : null,
    refusal: isRefusal(results.error) ? results.error.message : null,
    search: () => void submit(),
    openTrip: (tripRef) => navigation.navigate('ReviewTrip', { tripRef }),
  };
}
