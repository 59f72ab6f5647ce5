import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import { Column, MenuGroup, MenuRow, SectionTitle } from '@/components';
import { describeJourney } from '@/features/carpool/describe-match';
import { t } from '@/i18n';
import { forgetRecentSearches, useRecentSearches } from '@/store/recent-searches-store';
import type { SearchForm } from '../use-carpool-search';

export function RecentSearches({ onChoose }: { onChoose: SearchForm['change'] }): ReactElement {
  const searches = useRecentSearches();
  return (
    <Column gap="sm">
      <SectionTitle
        title={t('carpool.search.recent')}
        action={{
          label: t('carpool.search.clearRecent'),
          onPress: () => void forgetRecentSearches(),
        }}
      />
      <MenuGroup>
        {searches.map((search, idx) => (
          <MenuRow
            key={idx}
            icon={Clock}
            tone="neutral"
            label={describeJourney(search)}
            caption={t('common.seats', { count: search.seats })}
            onPress={() => onChoose(search)}
          />
        ))}
      </MenuGroup>
    </Column>
  );
}
