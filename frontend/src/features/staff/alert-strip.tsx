import type { SafetyAlert } from '@humraah/contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Siren from 'lucide-react-native/icons/siren';
import { useEffect, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';

import { useMe } from '@/api/me';
import { useOpenAlerts } from '@/api/staff-safety';
import {
  AnnouncedText,
  Column,
  Icon,
  IconTile,
  Row,
  Text,
  Touchable,
  WithBottomStrip,
} from '@/components';
import { device } from '@/device/current';
import { nameOf } from '@/features/trips/names';
import { t } from '@/i18n';
import { navigationRef, onRouteChange } from '@/router/navigation-ref';
import { makeStyles } from '@/theme';
import { describeMainCause } from './alert-summary';

/**
 * Shows staff an alert under every screen. It cannot be dismissed: it stays until a colleague takes
 * the alert, or until the person who took it has closed it.
 */
export function WithAlertStrip({ children }: { children: ReactNode }): ReactElement {
  const me = useMe().data;
  const isStaff = me?.roles.includes('verifier') === true && !me.suspendedReason;
  const open = useOpenAlerts({ enabled: isStaff }).data ?? [];
  const shownId = useSyncExternalStore(onRouteChange, readShownAlertId);
  const [first, ...others] = open.filter(
    ({ id, takenBy }) => id !== shownId && (!takenBy || takenBy.id === me?.id),
  );
  const strip = isStaff && first ? <Strip alert={first} moreCount={others.length} /> : null;
  return (
    <WithBottomStrip color="danger" strip={strip}>
      {children}
    </WithBottomStrip>
  );
}

function Strip({ alert, moreCount }: { alert: SafetyAlert; moreCount: number }): ReactElement {
  const styles = useStyles();
  const { id, takenBy, causes } = alert;
  const isWaiting = !takenBy;
  useEffect(() => {
    if (isWaiting) device().haptics.play('error');
  }, [id, isWaiting, causes.length]);

  const state = t(isWaiting ? 'alerts.strip.waiting' : 'alerts.strip.yours');
  return (
    <Touchable onPress={() => navigationRef.navigate('ReviewAlert', { id })} style={styles.strip}>
      <Row gap="md">
        <IconTile icon={Siren} tone="danger" size={40} round />
        <Column grow>
          <AnnouncedText variant="row" color="onPrimary" numberOfLines={2}>
            {`${describeMainCause(alert)} · ${nameOf(alert.user)}`}
          </AnnouncedText>
          <Text variant="caption" color="onPrimary">
            {moreCount > 0 ? `${state} · ${t('alerts.strip.more', { count: moreCount })}` : state}
          </Text>
        </Column>
        <Icon icon={ChevronRight} color="onPrimary" />
      </Row>
    </Touchable>
  );
}

function readShownAlertId(): string | null {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  return route?.name === 'ReviewAlert' ? route.params.id : null;
}

const useStyles = makeStyles(({ spacing }) => ({
  strip: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
