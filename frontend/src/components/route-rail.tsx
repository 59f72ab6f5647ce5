import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '@/i18n';
import { makeStyles } from '@/theme';
import { Column } from './column';
import { Row } from './row';
import { StopDot, stopKindAt } from './stop-dot';
import { Text } from './text';

interface RailStop {
  label: string;
  caption?: string;
  /** The time is already formatted, such as "6:30 pm". */
  time?: string;
  /** Dims a stop that has been passed, or is outside this passenger's part of the ride. */
  muted?: boolean;
  /** This is shown under the stop, for example the people who board there. */
  extra?: ReactNode;
}

interface RouteRailProps {
  stops: readonly RailStop[];
  /** Cuts each stop to one line and sets the stops closer, for a card in a list. */
  compact?: boolean;
}

export function RouteRail({ stops, compact }: RouteRailProps): ReactElement {
  const styles = useStyles();
  const numberOfLines = compact ? 1 : undefined;
  return (
    <View>
      {stops.map(({ label, caption, time, muted, extra }, index) => {
        const kind = stopKindAt(index, stops.length);
        const kindName =
          kind === 'stop' ? t('common.stopNumber', { number: index }) : t(`common.${kind}`);
        const isLast = index === stops.length - 1;
        return (
          <Row key={index} gap="md" align="stretch">
            <View style={[styles.rail, muted && styles.muted]}>
              <StopDot kind={kind} number={index} />
              {!isLast && <View style={styles.line} />}
            </View>
            <Column grow style={!isLast && (compact ? styles.close : styles.apart)}>
              <Row align="flex-start">
                <Text
                  aria-label={`${kindName}: ${label}`}
                  variant="row"
                  weight="medium"
                  color={muted ? 'textMuted' : 'heading'}
                  numberOfLines={numberOfLines}
                  style={styles.label}
                >
                  {label}
                </Text>
                {time ? (
                  <Text
                    variant="label"
                    color={muted ? 'textMuted' : 'textSecondary'}
                    style={styles.time}
                  >
                    {time}
                  </Text>
                ) : null}
              </Row>
              {caption ? (
                <Text variant="caption" numberOfLines={numberOfLines}>
                  {caption}
                </Text>
              ) : null}
              {extra ? <View style={styles.extra}>{extra}</View> : null}
            </Column>
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  rail: { alignItems: 'center', paddingTop: 1 },
  muted: { opacity: 0.45 },
  line: { flex: 1, width: 2, marginTop: 1, borderRadius: 1, backgroundColor: colors.divider },
  close: { paddingBottom: spacing.md },
  apart: { paddingBottom: spacing.lg },
  label: { flex: 1 },
  time: { paddingTop: 1 },
  extra: { paddingTop: spacing.xs },
}));
