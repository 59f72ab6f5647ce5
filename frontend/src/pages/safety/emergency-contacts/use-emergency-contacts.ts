import type { EmergencyContact } from '@humraah/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useContacts } from '@/api/contacts';

interface EmergencyContacts {
  query: UseQueryResult<EmergencyContact[]>;
  isAdding: boolean;
  setIsAdding: (isAdding: boolean) => void;
}

export function useEmergencyContacts(): EmergencyContacts {
  const query = useContacts();
  const [isAdding, setIsAdding] = useState(false);
  return { query, isAdding, setIsAdding };
}
