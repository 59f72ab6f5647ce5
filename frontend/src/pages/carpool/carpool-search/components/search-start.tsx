import { istMoment } from '@humraah/contract';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Route from 'lucide-react-native/icons/route';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';

import { Card, Chip, Divider, MenuGroup, MenuRow, Row, Screen } from '@/components';
import { JourneyFields } from '@/features/carpool/journey-fields';
import { SeatStepper } from '@/features/carpool/seat-stepper';
import { NotificationBell } from '@/features/trips';
import { t } from '@/i18n';
import { formatDay } from '@/i18n/format';
import { useRecentSearches } from '@/store/recent-searches-store';
import { useStyles } from '../carpool-search.style';
import type { SearchForm } from '../use-carpool-search';
import { useSearchOrigin } from '../use-search-origin';
import { AlertList } from './alert-list';
import { CommuteShortcut } from './commute-shortcut';
import { DayPicker } from './day-picker';
import { HostShortcuts } from './host-shortcuts';
import { RecentSearches } from './recent-searches';

/** Fills the Carpool tab until both ends of the journey are chosen. */
export function SearchStart({ form }: { form: SearchForm }): ReactElement {
  const hasSearched = useRecentSearches().length > 0;
  return (
    <Screen
      title={t('shell.tabs.Carpool')}
      subtitle={t('carpool.search.tagline')}
      actions={<NotificationBell variant="onHero" />}
      hero={<SearchCard form={form} />}
    >
      <CommuteShortcut />
      <HostShortcuts />
      {hasSearched ? <RecentSearches onChoose={form.change} /> : <HowItWorks />}
      <AlertList onChoose={form.change} />
    </Screen>
  );
}

function SearchCard({ form }: { form: SearchForm }): ReactElement {
  const styles = useStyles();
  const { origin, isLocating } = useSearchOrigin(form);
  return (
    <Card variant="floating" style={styles.searchCard}>
      <JourneyFields
        origin={origin}
        destination={form.destination}
        isLocating={isLocating}
        onChange={form.change}
      />
      <Divider />
      <Row justify="space-between" wrap style={styles.dateAndSeats}>
        <DayChip form={form} />
        <SeatStepper seats={form.seats} onChange={(seats) => form.change({ seats })} />
      </Row>
    </Card>
  );
}

function DayChip({ form }: { form: SearchForm }): ReactElement {
  const [isPicking, setIsPicking] = useState(false);
  const day = formatDay(istMoment(form.date));
  return (
    <>
      <Chip
        icon={CalendarDays}
        label={day}
        accessibilityLabel={t('carpool.search.chosen', {
          field: t('carpool.search.date'),
          value: day,
        })}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && <DayPicker form={form} onClose={() => setIsPicking(false)} />}
    </>
  );
}

function HowItWorks(): ReactElement {
  return (
    <MenuGroup title={t('carpool.how.title')}>
      <MenuRow icon={Route} label={t('carpool.how.find')} caption={t('carpool.how.findHint')} />
      <MenuRow
        icon={ShieldCheck}
        label={t('carpool.how.trust')}
        caption={t('carpool.how.trustHint')}
      />
      <MenuRow icon={Undo2} label={t('carpool.how.cancel')} caption={t('carpool.how.cancelHint')} />
    </MenuGroup>
  );
}
