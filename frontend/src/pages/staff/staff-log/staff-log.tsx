import { STAFF_LOOKS, type StaffLogEntry } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Eye from 'lucide-react-native/icons/eye';
import PenLine from 'lucide-react-native/icons/pen-line';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState, type ReactElement } from 'react';

import { useStaffLog, type LogFilter } from '@/api/staff-safety';
import { Card, Column, EmptyState, Icon, IconTile, Row, Screen, Tabs, Text } from '@/components';
import { PagedListView } from '@/features/server-data/paged-list-view';
import { nameOf } from '@/features/trips/names';
import { t } from '@/i18n';
import { formatDayTime } from '@/i18n/format';
import { makeStyles } from '@/theme';

const FILTERS: LogFilter[] = ['all', 'looks'];

export function StaffLogPage(): ReactElement {
  const [filter, setFilter] = useState<LogFilter>('all');
  const tabs = FILTERS.map((value) => ({ value, label: t(`alerts.log.filter.${value}`) }));
  return (
    <Screen
      title={t('alerts.log.title')}
      toolbar={<Tabs tabs={tabs} value={filter} onChange={setFilter} />}
      scroll={false}
    >
      <PagedListView
        list={useStaffLog(filter)}
        renderItem={({ item }) => <EntryCard entry={item} />}
        empty={
          <EmptyState icon={ScrollText} title={t('alerts.log.empty')} message={t('staff.logged')} />
        }
      />
    </Screen>
  );
}

function EntryCard({ entry }: { entry: StaffLogEntry }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { action, staffName, userName, tripRef, note, at } = entry;
  const isLook = STAFF_LOOKS.some((look) => look === action);
  const by = staffName === null ? t('alerts.log.command') : nameOf({ name: staffName });
  return (
    <Card
      style={styles.card}
      onPress={tripRef ? () => navigation.navigate('ReviewTrip', { tripRef }) : undefined}
    >
      <Row gap="md">
        <IconTile icon={isLook ? Eye : PenLine} tone={isLook ? 'info' : 'neutral'} size={36} />
        <Column grow>
          <Text variant="row">{t(`alerts.log.action.${action}`)}</Text>
          <Text>{nameOf({ name: userName })}</Text>
          {note ? <Text color="textSecondary">{`“${note}”`}</Text> : null}
          <Text variant="caption">{`${t('alerts.log.by', { name: by })} · ${formatDayTime(at)}`}</Text>
        </Column>
        {tripRef ? <Icon icon={ChevronRight} size={18} color="textMuted" /> : null}
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({ spacing }) => ({ card: { marginBottom: spacing.md } }));
