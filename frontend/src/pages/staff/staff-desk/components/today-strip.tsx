import type { ReactElement } from 'react';

import { useTodayCounts } from '@/api/staff-safety';
import { Column, Row, Text } from '@/components';
import { useIsInFront } from '@/hooks/use-is-in-front';
import { t } from '@/i18n';
import { makeStyles } from '@/theme';

const COUNTS = ['liveTrips', 'driversOnline', 'failedSearches'] as const;

export function TodayStrip(): ReactElement {
  const styles = useStyles();
  const today = useTodayCounts(useIsInFront()).data;
  return (
    <Row gap="sm" align="flex-start" style={styles.strip}>
      {COUNTS.map((name) => (
        <Column key={name} accessible grow align="center">
          <Text variant="hero" color="onHero">
            {today?.[name] ?? '–'}
          </Text>
          <Text variant="caption" color="onHero" align="center">
            {t(`alerts.today.${name}`)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  strip: { padding: spacing.md, borderRadius: radii.lg, backgroundColor: colors.heroPanel },
}));
