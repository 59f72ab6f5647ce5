import Navigation from 'lucide-react-native/icons/navigation';
import { useSyncExternalStore, type ReactElement } from 'react';

import { useIsOnline } from '@/api/connection';
import { describeFailure } from '@/api/describe-failure';
import { Column } from '@/components/column';
import { Icon } from '@/components/icon';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { t } from '@/i18n';
import { formatDistance } from '@/i18n/format';
import { makeStyles } from '@/theme';
import { ownCar } from './engine/own-car';
import { TurnArrow } from './turn-arrow';
import { useProgress, type Guidance } from './use-guidance';

const TURN_NOW_M = 25;
const FULL_STOP = /[.।]$/;

export function TurnBanner({ guidance }: { guidance: Guidance }): ReactElement {
  const styles = useStyles();
  const progress = useProgress(guidance);
  if (!progress) return <NoDirections guidance={guidance} />;

  const { step, closeStep, toTurnM, hasArrived } = progress;
  const turn = hasArrived || !step ? 'arrive' : step.turn;
  const when = toTurnM < TURN_NOW_M ? t('tracking.guidance.now') : formatDistance(toTurnM);
  return (
    <Row accessible gap="md" style={styles.banner}>
      <TurnArrow turn={turn} size={40} />
      <Column grow>
        <Row justify="space-between" wrap>
          <Text variant="hero" color="onBanner">
            {hasArrived ? t('tracking.guidance.arrived') : when}
          </Text>
          {closeStep && !hasArrived ? (
            <Row gap="xs">
              <Text variant="label" color="onBanner">
                {t('tracking.guidance.then')}
              </Text>
              <TurnArrow turn={closeStep.turn} size={22} />
            </Row>
          ) : null}
        </Row>
        <Text variant="bodyLarge" weight="medium" color="onBanner" numberOfLines={3}>
          {turn === 'arrive'
            ? guidance.directions?.stop.label
            : step?.instruction.replace(FULL_STOP, '')}
        </Text>
      </Column>
    </Row>
  );
}

function NoDirections({ guidance: { failure, retry } }: { guidance: Guidance }): ReactElement {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const hasPosition = useSyncExternalStore(ownCar.subscribe, () => ownCar.current() !== null);

  if (isOnline && failure) {
    return (
      <Touchable onPress={retry} style={styles.banner}>
        <Text variant="bodyLarge" color="onBanner">
          {describeFailure(failure)}
        </Text>
        <Text variant="section" color="bannerAccent">
          {t('common.tryAgain')}
        </Text>
      </Touchable>
    );
  }

  const waitingFor = isOnline ? 'finding' : 'offline';
  return (
    <Row gap="md" style={styles.banner}>
      <Icon icon={Navigation} color="bannerAccent" />
      <Column grow>
        <Text variant="bodyLarge" weight="medium" color="onBanner">
          {t(`tracking.guidance.${hasPosition ? waitingFor : 'noPosition'}`)}
        </Text>
      </Column>
    </Row>
  );
}

const useStyles = makeStyles(({ colors, radii, shadows, spacing }) => ({
  banner: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.banner,
    ...shadows.floating,
  },
}));
