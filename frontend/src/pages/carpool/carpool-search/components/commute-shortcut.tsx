import { useNavigation } from '@react-navigation/native';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { useCommutes } from '@/api/commutes';
import { Card, Column, Icon, IconTile, Row, Text } from '@/components';
import { nameLeg } from '@/features/commutes/describe-leg';
import { listOpenLegs } from '@/features/commutes/open-legs';
import { t } from '@/i18n';
import { formatDayTime } from '@/i18n/format';

/** Opens the week of the user's commute, or the form if they are known to have none. */
export function CommuteShortcut(): ReactElement {
  const navigation = useNavigation();
  const commutes = useCommutes({ refetchOnMount: false }).data;
  const hasNone = commutes?.length === 0;
  const next = listOpenLegs(commutes ?? [])[0]?.leg;
  const idleHint = commutes?.some(({ pause }) => pause)
    ? 'commutes.status.paused'
    : 'commutes.pitch';

  return (
    <Card onPress={() => navigation.navigate(hasNone ? 'CommuteForm' : 'Commute')}>
      <Row gap="md">
        <IconTile icon={CalendarSync} solid />
        <Column grow>
          <Text variant="row">{t(hasNone ? 'commutes.setUp' : 'commutes.title')}</Text>
          <Text variant="caption">
            {next
              ? `${formatDayTime(next.seat?.boardAt ?? next.at)} · ${nameLeg(next)}`
              : t(idleHint)}
          </Text>
        </Column>
        <Icon icon={ChevronRight} size={18} color="textMuted" />
      </Row>
    </Card>
  );
}
