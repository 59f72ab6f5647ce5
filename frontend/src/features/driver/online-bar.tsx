import { formatRupees } from '@humraah/contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactElement } from 'react';

import { useDriverState, useEarnings } from '@/api/driver';
import { Column, Icon, Row, Text, Touchable } from '@/components';
import { t } from '@/i18n';
import { navigationRef } from '@/router/navigation-ref';
import { makeStyles } from '@/theme';

/** This bar sits above the tabs, to remind a waiting driver that they are online. */
export function OnlineBar(): ReactElement | null {
  const state = useDriverState().data;
  return state?.online && !state.tripId ? <Bar /> : null;
}

function Bar(): ReactElement {
  const styles = useStyles();
  const today = useEarnings().data?.today;
  return (
    <Touchable
      accessibilityHint={t('driver.console.open')}
      onPress={() => navigationRef.navigate('DriverConsole')}
      style={styles.bar}
    >
      <Row gap="sm">
        <Icon icon={Radio} color="onHero" />
        <Column grow>
          <Text variant="row" color="onHero">
            {t('driver.console.onDuty')}
          </Text>
        </Column>
        {today && (
          <Text variant="label" color="onHero">
            {`${t('driver.earnings.today')} ${formatRupees(today.totalPaise)}`}
          </Text>
        )}
        <Icon icon={ChevronRight} color="onHero" />
      </Row>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  bar: {
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.hero,
  },
}));
