import { istDate, istMoment, type OtherRideDays } from '@humraah/contract';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import type { ReactElement } from 'react';

import type { RideSearch } from '@/api/carpool';
import { serverNow } from '@/clock/server-clock';
import { AnnouncedText, Column, IconTile, MenuGroup, MenuRow } from '@/components';
import { AlertSwitch } from '@/features/carpool/alert-switch';
import { TaxiInstead } from '@/features/carpool/taxi-instead';
import { t } from '@/i18n';
import { formatDay } from '@/i18n/format';
import type { SearchForm } from '../use-carpool-search';

/** A search has no time of day, so a taxi suggested for a later day leaves at this hour. */
const TAXI_HOUR = 9;

interface NoRidesProps {
  search: RideSearch;
  otherDays: OtherRideDays | undefined;
  onChange: SearchForm['change'];
}

/** Offers the nearest day that has rides, an alert and a taxi, when no ride leaves on the day. */
export function NoRides({ search, otherDays, onChange }: NoRidesProps): ReactElement {
  const now = serverNow();
  const taxiAt = search.date === istDate(now) ? now : istMoment(search.date, TAXI_HOUR);
  const nearestDate = otherDays?.nearestDate ?? search.date;
  return (
    <Column gap="lg">
      {!otherDays?.overnightRides.length && (
        <Column gap="sm" align="center">
          <IconTile icon={CalendarSearch} tone="neutral" size={56} round />
          <AnnouncedText role="heading" variant="section" align="center">
            {t('carpool.search.empty')}
          </AnnouncedText>
        </Column>
      )}
      {nearestDate !== search.date && (
        <MenuGroup>
          <MenuRow
            icon={CalendarDays}
            label={formatDay(istMoment(nearestDate))}
            caption={t('carpool.search.nearestDay')}
            onPress={() => onChange({ date: nearestDate })}
          />
        </MenuGroup>
      )}
      <AlertSwitch search={search} />
      <TaxiInstead journey={search} seats={search.seats} at={taxiAt} />
    </Column>
  );
}
