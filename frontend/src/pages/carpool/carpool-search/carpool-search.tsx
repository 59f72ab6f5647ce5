import type { ReactElement } from 'react';

import type { TabProps } from '@/router/routes';
import { SearchResults } from './components/search-results';
import { SearchStart } from './components/search-start';
import { useCarpoolSearch } from './use-carpool-search';

export function CarpoolSearchPage(props: TabProps<'Carpool'>): ReactElement {
  const form = useCarpoolSearch(props);
  const { origin, destination, date, seats, womenOnly } = form;
  if (!origin || !destination) return <SearchStart form={form} />;
  return <SearchResults form={form} search={{ origin, destination, date, seats, womenOnly }} />;
}
