import type { ReactElement } from 'react';

import { ChoiceRow, Column } from '@/components';
import { t } from '@/i18n';

export type SeriesScope = 'one' | 'following';

interface SeriesScopeChoiceProps {
  value: SeriesScope;
  followingCount: number;
  followingCaption?: string;
  onChange: (scope: SeriesScope) => void;
}

export function SeriesScopeChoice({
  value,
  followingCount,
  followingCaption,
  onChange,
}: SeriesScopeChoiceProps): ReactElement {
  return (
    <Column gap="sm">
      <ChoiceRow
        label={t('series.onlyThis')}
        selected={value === 'one'}
        onPress={() => onChange('one')}
      />
      <ChoiceRow
        label={t('series.following', { count: followingCount })}
        caption={followingCaption}
        selected={value === 'following'}
        onPress={() => onChange('following')}
      />
    </Column>
  );
}
