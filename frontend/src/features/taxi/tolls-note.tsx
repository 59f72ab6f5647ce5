import { mayHaveTolls, type Quote } from '@humraah/contract';
import type { ReactElement } from 'react';

import { useRules } from '@/api/config';
import { Text } from '@/components';
import { t } from '@/i18n';

/** Warns of tolls on every route where the driver is allowed to add them to the bill. */
export function TollsNote({
  quote,
}: {
  quote: Pick<Quote, 'hasTolls' | 'distanceM'>;
}): ReactElement | null {
  const rules = useRules();
  if (!mayHaveTolls(rules, quote)) return null;
  return (
    <Text variant="caption" color="textSecondary">
      {t(quote.hasTolls ? 'roadside.tolls' : 'roadside.anyTolls')}
    </Text>
  );
}
