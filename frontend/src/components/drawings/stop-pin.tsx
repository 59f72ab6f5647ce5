import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { useTheme } from '@/theme';
import type { StopKind } from '../stop-dot';
import { Text } from '../text';

const PIN_WIDTH = 32;
export const PIN_HEIGHT = 42;

/** Draws a map pin, whose tip is at the middle of its bottom edge. */
export function StopPin({ kind, number }: { kind: StopKind; number?: number }): ReactElement {
  const { colors, paints } = useTheme();
  const isNumbered = kind === 'stop' && number !== undefined;
  return (
    <View style={styles.pin}>
      <Svg width={PIN_WIDTH} height={PIN_HEIGHT}>
        <Ellipse cx={16} cy={40} rx={6} ry={2} fill={paints.ink} opacity={0.25} />
        <Path
          d="M16 40.5C12.5 33.5 1.5 26 1.5 16a14.5 14.5 0 0 1 29 0c0 10-11 17.5-14.5 24.5Z"
          fill={colors[kind]}
          stroke={colors.surface}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {kind !== 'dropOff' && !isNumbered && (
          <Circle cx={16} cy={16} r={5.5} fill={colors.onPrimary} />
        )}
        {kind === 'dropOff' && (
          <Rect x={11} y={11} width={10} height={10} rx={2} fill={colors.onPrimary} />
        )}
      </Svg>
      {isNumbered && (
        <Text
          variant="row"
          weight="bold"
          color="onPrimary"
          align="center"
          allowFontScaling={false}
          style={styles.number}
        >
          {number}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { width: PIN_WIDTH, height: PIN_HEIGHT },
  number: { position: 'absolute', top: 5, width: PIN_WIDTH },
});
