import type { TripRole } from '@humraah/contract';
import type { ReactElement } from 'react';

import { api } from '@/api/api';
import { useAllowsCalls } from '@/api/me';
import { useAction } from '@/api/use-action';
import { Button, Column, Row, Text } from '@/components';
import { t } from '@/i18n';
import { makeStyles } from '@/theme';

/** Asks in place, so that it never covers a trip. It draws nothing once the user has answered. */
export function CallConsentQuestion({ caller }: { caller: TripRole }): ReactElement | null {
  const styles = useStyles();
  const answer = useAction((allowsCalls: boolean) => api.updateMe({ allowsCalls }));
  if (useAllowsCalls() !== null) return null;

  return (
    <Column gap="sm" style={styles.question}>
      <Column>
        <Text variant="row">{t(`calls.consent.${caller}`)}</Text>
        <Text variant="caption" color="textSecondary">
          {t('calls.consent.terms')}
        </Text>
      </Column>
      <Row align="stretch">
        {[false, true].map((allowsCalls) => (
          <Button
            key={String(allowsCalls)}
            grow
            size="small"
            variant="secondary"
            label={t(allowsCalls ? 'calls.consent.yes' : 'calls.consent.no')}
            loading={answer.isPending && answer.variables === allowsCalls}
            onPress={() => answer.mutate(allowsCalls)}
          />
        ))}
      </Row>
    </Column>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  question: { padding: spacing.md, borderRadius: radii.lg, backgroundColor: colors.surfaceMuted },
}));
