import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useLoop } from '@/hooks/use-loop';
import { makeStyles } from '@/theme';

const WAVE_MS = 2700;
/** The waves start apart, so that they show as three rings when motion is reduced. */
const HEAD_STARTS = [1 / 6, 3 / 6, 5 / 6];

/** Draws waves that spread from a point while a driver is being found. */
export function Pulse({ size = 160 }: { size?: number }): ReactElement {
  const styles = useStyles();
  const phase = useLoop(WAVE_MS);
  return (
    <View aria-hidden style={[styles.pulse, { width: size, height: size }]}>
      {HEAD_STARTS.map((headStart) => (
        <Wave key={headStart} phase={phase} headStart={headStart} />
      ))}
      <View style={styles.centre} />
    </View>
  );
}

function Wave({
  phase,
  headStart,
}: {
  phase: SharedValue<number>;
  headStart: number;
}): ReactElement {
  const styles = useStyles();
  const spreading = useAnimatedStyle(() => {
    const reach = (phase.value + headStart) % 1;
    return { opacity: 0.5 * (1 - reach), transform: [{ scale: 0.1 + 0.9 * reach }] };
  });
  return <Animated.View style={[styles.wave, spreading]} />;
}

const useStyles = makeStyles(({ colors, paints, radii }) => ({
  pulse: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  wave: { position: 'absolute', inset: 0, borderRadius: radii.full, backgroundColor: paints.green },
  centre: {
    width: 16,
    height: 16,
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.pickup,
  },
}));
