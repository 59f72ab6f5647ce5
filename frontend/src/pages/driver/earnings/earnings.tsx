import { formatRupees, type EarningsWeek } from '@humraah/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Notice, Screen, SectionTitle } from '@/components';
import { AmountHeading } from '@/features/money/amount-heading';
import { QueryView } from '@/features/server-data/query-view';
import { t } from '@/i18n';
import { formatDay } from '@/i18n/format';
import { DayTrips } from './components/day-trips';
import { Figures } from './components/figures';
import { WeekChart } from './components/week-chart';
import { WeekChoice } from './components/week-choice';
import { useStyles } from './earnings.style';
import { useEarningsPage, type EarningsState } from './use-earnings';

export function EarningsPage(): ReactElement {
  const page = useEarningsPage();
  return (
    <Screen title={t('earnings.title')} onRefresh={page.query.refetch}>
      <WeekChoice page={page} />
      <QueryView query={page.query}>{(week) => <Week week={week} page={page} />}</QueryView>
    </Screen>
  );
}

function Week({ week, page }: { week: EarningsWeek; page: EarningsState }): ReactElement {
  const styles = useStyles();
  const day = week.days.find(({ date }) => date === page.chosenDate);
  const daysWithTrips = (day ? [day] : week.days).filter(({ trips }) => trips.length > 0);

  return (
    <>
      <Card padded={false}>
        <View style={styles.weekTotal}>
          <AmountHeading
            label={t('earnings.earned')}
            amountPaise={week.earnedPaise}
            caption={describeWeek(week)}
          />
        </View>
        <WeekChart days={week.days} chosenDate={page.chosenDate} onPressDay={page.toggleDay} />
      </Card>
      <SectionTitle
        title={day ? formatDay(day.date) : t('earnings.wholeWeek')}
        action={day && { label: t('earnings.showWeek'), onPress: () => page.toggleDay(day.date) }}
      />
      <Figures totals={day ?? week} />
      {daysWithTrips.map((each) => (
        <DayTrips key={each.date} day={each} onOpen={page.openTrip} />
      ))}
      {daysWithTrips.length === 0 && (
        <Notice tone="neutral" message={t(day ? 'earnings.emptyDay' : 'earnings.emptyWeek')} />
      )}
    </>
  );
}

function describeWeek({ tripCount, tollsPaise }: EarningsWeek): string {
  const trips = t('driver.earnings.trips', { count: tripCount });
  if (tollsPaise === 0) return trips;
  return `${trips} · ${t('earnings.plusTolls', { amount: formatRupees(tollsPaise) })}`;
}
