import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactElement } from 'react';

import {
  Chip,
  EmptyState,
  IconButton,
  MenuGroup,
  MenuRow,
  Row,
  Screen,
  ScrollIntoView,
  SectionTitle,
} from '@/components';
import { describeTimetable } from '@/features/commutes/describe-leg';
import { TaxiQuestion } from '@/features/commutes/taxi-question';
import { WaitingScreen } from '@/features/server-data/waiting-screen';
import { t } from '@/i18n';
import type { ScreenProps } from '@/router/routes';
import { useStyles } from './commute.style';
import { CommuteNotices } from './components/commute-notices';
import { CommuteOverlay } from './components/commute-overlay';
import { DayCard } from './components/day-card';
import { Savings } from './components/savings';
import { WeekCard } from './components/week-card';
import { useCommute, type Day } from './use-commute';

export function CommutePage(props: ScreenProps<'Commute'>): ReactElement {
  const styles = useStyles();
  const {
    query,
    commutes,
    commute,
    stripDays,
    thisWeek,
    nextWeek,
    shownDay,
    showsSavings,
    overlay,
    showDay,
    setOverlay,
    choose,
    edit,
    add,
  } = useCommute(props);

  if (!query.data) return <WaitingScreen title={t('commutes.title')} query={query} />;
  if (!commute) {
    return (
      <Screen title={t('commutes.title')}>
        <EmptyState
          icon={CalendarSync}
          tone="brand"
          title={t('commutes.none')}
          message={t('commutes.pitch')}
          action={add && { label: t('commutes.setUp'), onPress: add }}
        />
      </Screen>
    );
  }

  const drawDay = (day: Day): ReactElement => {
    const card = <DayCard key={day.date} {...day} commute={commute} onOpen={setOverlay} />;
    if (day.date !== shownDay.date) return card;
    return <ScrollIntoView key={shownDay.taps}>{card}</ScrollIntoView>;
  };

  return (
    <Screen
      title={t('commutes.title')}
      subtitle={describeTimetable(commute)}
      actions={
        <IconButton variant="onHero" icon={Pencil} label={t('commutes.form.edit')} onPress={edit} />
      }
      onRefresh={query.refetch}
      hero={
        <>
          {showsSavings && <Savings week={thisWeek} savedPaise={commute.savedPaise} />}
          <WeekCard commute={commute} days={stripDays} onChooseDay={showDay} />
        </>
      }
      toolbar={
        commutes.length > 1 && (
          <Row wrap style={styles.chips}>
            {commutes.map(({ id, destination }) => (
              <Chip
                key={id}
                label={destination.label}
                selected={id === commute.id}
                onPress={() => choose(id)}
              />
            ))}
          </Row>
        )
      }
    >
      {commute.legs
        .filter(({ question }) => question)
        .map((leg) => (
          <TaxiQuestion key={leg.id} commute={commute} leg={leg} />
        ))}
      <CommuteNotices commute={commute} />
      {thisWeek.map(drawDay)}
      {nextWeek.length > 0 && <SectionTitle title={t('commutes.nextWeek')} />}
      {nextWeek.map(drawDay)}
      <MenuGroup>
        <MenuRow
          icon={TreePalm}
          tone="info"
          label={t('commutes.pause.title')}
          onPress={() => setOverlay({ kind: 'pause' })}
        />
        {add && <MenuRow icon={Plus} label={t('commutes.addAnother')} onPress={add} />}
        <MenuRow
          destructive
          icon={CircleStop}
          label={t('commutes.stop.open')}
          onPress={() => setOverlay({ kind: 'stop' })}
        />
      </MenuGroup>
      {overlay && (
        <CommuteOverlay commute={commute} overlay={overlay} onClose={() => setOverlay(null)} />
      )}
    </Screen>
  );
}
