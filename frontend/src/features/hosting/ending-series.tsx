import type { RideSeries } from '@humraah/contract';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';

import { api } from '@/api/api';
import { useIsOnline } from '@/api/connection';
import { useAction } from '@/api/use-action';
import { Notice, showToast } from '@/components';
import { describeWeekdays } from '@/features/commutes/describe-leg';
import { t } from '@/i18n';
import { formatDate, formatDayTime } from '@/i18n/format';

/** Offers to extend a series that is about to end. */
export function EndingSeries({ series }: { series: RideSeries }): ReactElement {
  const isOnline = useIsOnline();
  const extend = useAction(api.extendRideSeries, {
    onSuccess: ({ lastDepartAt }) =>
      showToast(t('series.ending.extended', { date: formatDate(lastDepartAt) }), {
        kind: 'success',
      }),
  });
  return (
    <Notice
      icon={Repeat}
      title={t('series.ending.title', { place: series.destination.label })}
      message={t('series.ending.body', {
        days: describeWeekdays(series.weekdays),
        when: formatDayTime(series.lastDepartAt),
      })}
      action={{
        label: t('series.ending.extend', { count: series.weeks }),
        disabled: !isOnline,
        loading: extend.isPending,
        onPress: () => extend.mutate({ id: series.id }),
      }}
    />
  );
}
