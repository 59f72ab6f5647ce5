import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { useOpenAlerts } from '@/api/staff-safety';
import { Card, EmptyState, Screen } from '@/components';
import { PagedListView } from '@/features/server-data/paged-list-view';
import { AlertSummary } from '@/features/staff/alert-summary';
import { t } from '@/i18n';
import type { ScreenProps } from '@/router/routes';
import { makeStyles } from '@/theme';

export function StaffAlertsPage({ navigation }: ScreenProps<'StaffAlerts'>): ReactElement {
  const styles = useStyles();
  return (
    <Screen title={t('alerts.title')} scroll={false}>
      <PagedListView
        list={useOpenAlerts()}
        renderItem={({ item }) => (
          <Card
            style={styles.card}
            onPress={() => navigation.navigate('ReviewAlert', { id: item.id })}
          >
            <AlertSummary alert={item} />
          </Card>
        )}
        empty={
          <EmptyState
            icon={ShieldCheck}
            tone="brand"
            title={t('alerts.none')}
            message={t('alerts.noneHint')}
            action={{ label: t('staff.backToDesk'), onPress: () => navigation.goBack() }}
          />
        }
      />
    </Screen>
  );
}

const useStyles = makeStyles(({ spacing }) => ({ card: { marginBottom: spacing.md } }));
