import { formatRupees } from '@humraah/contract';
import type { ReactElement } from 'react';

import { DetailRow } from '@/components';
import { t } from '@/i18n';

interface TotalWithDuesProps {
  farePaise: number;
  duesPaise: number;
}

export function TotalWithDues({ farePaise, duesPaise }: TotalWithDuesProps): ReactElement {
  const parts = { fare: formatRupees(farePaise), dues: formatRupees(duesPaise) };
  return (
    <DetailRow
      strong
      label={t('money.bill.withDues')}
      caption={t('money.bill.farePlusDues', parts)}
      value={formatRupees(farePaise + duesPaise)}
    />
  );
}
