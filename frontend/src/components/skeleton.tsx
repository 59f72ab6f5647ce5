import type { ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useLoop } from '@/hooks/use-loop';
import { t } from '@/i18n';
import { useTheme } from '@/theme';
import { Card } from './card';
import { Column } from './column';
import { Row } from './row';

const BREATH_MS = 1400;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

/** Draws a grey block where something is about to appear. */
export function Skeleton({ width = '100%', height = 14, radius = 8 }: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const phase = useLoop(BREATH_MS);
  const breathing = useAnimatedStyle(() => ({ opacity: 0.45 + Math.abs(phase.value - 0.5) }));
  return (
    <Animated.View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.divider }, breathing]}
    />
  );
}

/** Draws the outline of a list of cards while a whole screen is loading. */
export function SkeletonList({ count = 3 }: { count?: number }): ReactElement {
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')} gap="md">
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <Skeleton width={44} height={44} radius={22} />
            <Column grow gap="sm">
              <Skeleton width="60%" />
              <Skeleton width="35%" height={10} />
            </Column>
          </Row>
          <Skeleton height={12} />
          <Skeleton width="75%" height={12} />
        </Card>
      ))}
    </Column>
  );
}
