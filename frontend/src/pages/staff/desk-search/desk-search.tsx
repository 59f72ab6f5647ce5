import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';

import { EmptyState, FormTextField, IconButton, Notice, Screen } from '@/components';
import { QueryView } from '@/features/server-data/query-view';
import { t } from '@/i18n';
import { SearchResults } from './components/search-results';
import { useDeskSearch } from './use-desk-search';

export function DeskSearchPage(): ReactElement {
  const { control, results, refusal, search, openTrip } = useDeskSearch();
  return (
    <Screen title={t('alerts.search.title')}>
      <FormTextField
        control={control}
        name="query"
        label={t('alerts.search.label')}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        onSubmitEditing={search}
        trailing={<IconButton icon={Search} label={t('alerts.search.action')} onPress={search} />}
      />
      {refusal ? <Notice tone="warning" message={refusal} /> : null}
      {results && !refusal && (
        <QueryView query={results}>
          {(found) => <SearchResults found={found} onOpenTrip={openTrip} />}
        </QueryView>
      )}
      {!results && (
        <EmptyState
          icon={Search}
          title={t('alerts.search.start')}
          message={t('alerts.search.examples')}
        />
      )}
    </Screen>
  );
}
