import type { ReactElement } from 'react';

import { Screen } from '../../components';
import { t } from '../../i18n';

export function TripsPage(): ReactElement {
  return <Screen title={t('shell.tabs.Trips')} />;
}
