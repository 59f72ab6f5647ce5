import type { ReactElement } from 'react';

import { Card, Column, SectionTitle } from '@/components';
import type { LegOfCommute } from '@/features/commutes/describe-leg';
import { LegRow } from '@/features/commutes/leg-row';
import { TaxiQuestion } from '@/features/commutes/taxi-question';
import { t } from '@/i18n';

/** Shows what a commute has done about a lost seat, so that the passenger does not book twice. */
export function CommuteInstead(props: LegOfCommute & { onPress: () => void }): ReactElement {
  if (props.leg.question) return <TaxiQuestion {...props} />;
  return (
    <Column gap="sm">
      <SectionTitle title={t('commutes.instead')} />
      <Card padded={false}>
        <LegRow {...props} />
      </Card>
    </Column>
  );
}
