import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';

import { useRideSeries } from '@/api/hosting';
import { Notice } from '@/components';
import { describeWeekdays } from '@/features/commutes/describe-leg';
import { EndingSeries } from '@/features/hosting/ending-series';
import { t } from '@/i18n';
import { formatDayTime } from '@/i18n/format';

/** Says how a ride repeats, and offers more weeks when its series is about to end. */
export function SeriesNotice({ seriesId }: { seriesId: string }): ReactElement | null {
  const series = useRideSeries().data?.find(({ id }) => id === seriesId);
  if (!series) return null;
  if (series.isAboutToEnd) return <EndingSeries series={series} />;
  return (
    <Notice
      tone="neutral"
      icon={Repeat}
      title={t('series.repeats', { days: describeWeekdays(series.weekdays) })}
      message={t('series.until', { when: formatDayTime(series.lastDepartAt) })}
    />
  );
}
