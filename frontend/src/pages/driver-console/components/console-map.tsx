import type { ReactElement } from 'react';

import { device } from '../../../device/current';
import type { MapProps } from '../../../device/device';
import { t } from '../../../i18n';

export function ConsoleMap({
  padding,
}: Pick<MapProps, 'padding'> & { isWaiting: boolean }): ReactElement {
  const { Map } = device();
  return <Map accessibilityLabel={t('driver.console.map')} padding={padding} />;
}
