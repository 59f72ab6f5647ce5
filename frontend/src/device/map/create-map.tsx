import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/text';
import { useIsInFront } from '@/hooks/use-is-in-front';
import { makeStyles } from '@/theme';
import type { MapProps, MapSurfaceProps } from '../device';

/** Routes and places come from OpenStreetMap, whose licence asks for these words on every map. */
const CREDIT = '© OpenStreetMap contributors';

/** Puts what every map has in common around the part that a map provider draws. */
export function createMap(Surface: ComponentType<MapSurfaceProps>): ComponentType<MapProps> {
  return function FramedMap({
    padding: { top = 0, right = 0, bottom = 0, left = 0 } = {},
    interactive = true,
    accessibilityLabel,
    style,
    ...content
  }: MapProps): ReactElement {
    const styles = useStyles();
    // A live map is too heavy for a cheap phone to keep one behind each screen.
    const isInFront = useIsInFront();

    return (
      <View style={[styles.frame, style, !interactive && styles.still]}>
        <View
          accessible={accessibilityLabel !== undefined}
          role="img"
          aria-label={accessibilityLabel}
          aria-hidden={accessibilityLabel === undefined}
          style={StyleSheet.absoluteFill}
        >
          {isInFront ? (
            <Surface
              {...content}
              padding={{ top, right, bottom, left }}
              interactive={interactive}
            />
          ) : null}
        </View>
        <View style={[styles.credit, { right, bottom }]}>
          <Text color="textSecondary" allowFontScaling={false} style={styles.creditText}>
            {CREDIT}
          </Text>
        </View>
      </View>
    );
  };
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  // This avoids `flex: 1`, whose zero basis would override a height given in `style`.
  frame: { flexGrow: 1, overflow: 'hidden', backgroundColor: colors.surfaceMuted },
  still: { pointerEvents: 'none' },
  credit: {
    position: 'absolute',
    margin: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    backgroundColor: colors.surface,
    opacity: 0.9,
    pointerEvents: 'none',
  },
  creditText: { fontSize: 10, lineHeight: 15 },
}));
