import type { EmergencyContact } from '@humraah/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useConfig } from '@/api/config';
import { useContacts } from '@/api/contacts';

interface EmergencyContacts {
  query: UseQueryResult<EmergencyContact[]>;
  serverTextsSos: boolean;
  canAutoShare: boolean;
  isAdding: boolean;
  setIsAdding: (isAdding: boolean) => void;
}

export function useEmergencyContacts(): EmergencyContacts {
  const query = useContacts();
  const config = useConfig().data;
  const [isAdding, setIsAdding] = useState(false);
  return {
    query,
    serverTextsSos: config?.textsSos ?? false,
    canAutoShare: config?.textsTripLinks ?? false,
    isAdding,
    setIsAdding,
  };
}
