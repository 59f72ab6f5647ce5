import { formatRupees } from '@humraah/contract';
import type { ReactElement } from 'react';

import { Column } from '@/components/column';
import { Text } from '@/components/text';

interface AmountHeadingProps {
  label: string;
  amountPaise: number;
  caption?: string;
}

export function AmountHeading({ label, amountPaise, caption }: AmountHeadingProps): ReactElement {
  return (
    <Column accessible>
      <Text variant="label" color="textSecondary" align="center">
        {label}
      </Text>
      <Text variant="display" align="center">
        {formatRupees(amountPaise)}
      </Text>
      {caption ? (
        <Text variant="caption" align="center">
          {caption}
        </Text>
      ) : null}
    </Column>
  );
}
