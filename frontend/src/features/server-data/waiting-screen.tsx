import type { ComponentProps, ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { QueryView } from './query-view';

interface WaitingScreenProps extends Pick<ComponentProps<typeof QueryView>, 'query'> {
  title: string;
}

/** Stands in for a page whose whole layout depends on data that it does not have yet. */
export function WaitingScreen({ title, query }: WaitingScreenProps): ReactElement {
  return (
    <Screen title={title}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
