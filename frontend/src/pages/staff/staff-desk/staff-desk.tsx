import type { DeskCounts } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import IdCard from 'lucide-react-native/icons/id-card';
import Landmark from 'lucide-react-native/icons/landmark';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import Percent from 'lucide-react-native/icons/percent';
import type { ReactElement } from 'react';

import { refreshDesk, useDeskCounts, type QueueName } from '@/api/staff';
import { useOpenAlerts } from '@/api/staff-safety';
import { MenuGroup, MenuRow, Screen, Text } from '@/components';
import { QueryView } from '@/features/server-data/query-view';
import { t } from '@/i18n';
import type { Tone } from '@/theme';
import { SafetyGroup } from './components/safety-group';
import { TodayStrip } from './components/today-strip';

export function StaffDeskPage(): ReactElement {
  const query = useDeskCounts();
  const alertCount = useOpenAlerts().data?.length ?? 0;

  return (
    <Screen
      hero={<TodayStrip />}
      title={t('staff.title')}
      subtitle={query.data && t('staff.waiting', { count: alertCount + countWaiting(query.data) })}
      onRefresh={refreshDesk}
    >
      <SafetyGroup />
      <QueryView query={query}>
        {(counts) => (
          <>
            <MenuGroup title={t('staff.groups.review')}>
              <QueueRow queue="documents" icon={IdCard} tone="info" counts={counts} />
              <QueueRow queue="reports" icon={MessageSquareWarning} tone="danger" counts={counts} />
              <QueueRow queue="flagged" icon={Flag} tone="dropOff" counts={counts} />
              <QueueRow queue="suspended" icon={Ban} tone="neutral" counts={counts} />
            </MenuGroup>
            <MenuGroup title={t('staff.groups.money')}>
              <QueueRow queue="payouts" icon={Landmark} tone="brand" counts={counts} />
              <QueueRow queue="commission" icon={Percent} tone="seats" counts={counts} />
              <QueueRow queue="indebted" icon={Archive} tone="neutral" counts={counts} />
            </MenuGroup>
            <Text variant="caption" align="center">
              {t('staff.logged')}
            </Text>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

/** Suspensions and returned debts need no decision until their user asks for one. */
function countWaiting({ documents, reports, flagged, payouts, commission }: DeskCounts): number {
  return documents + reports + flagged + payouts + commission;
}

interface QueueRowProps {
  queue: QueueName;
  icon: LucideIcon;
  tone: Tone;
  counts: DeskCounts;
}

function QueueRow({ queue, icon, tone, counts }: QueueRowProps): ReactElement {
  const navigation = useNavigation();
  return (
    <MenuRow
      icon={icon}
      tone={tone}
      label={t(`staff.queues.${queue}.title`)}
      caption={t(`staff.queues.${queue}.hint`)}
      trailing={
        <Text variant="title" color={counts[queue] > 0 ? 'heading' : 'textMuted'}>
          {counts[queue]}
        </Text>
      }
      onPress={() => navigation.navigate('StaffQueue', { queue })}
    />
  );
}
