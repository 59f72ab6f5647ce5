import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';
import { Text } from '@/components';
import { t } from '@/i18n';
import { useTheme } from '@/theme';

const RADIUS = 45;
const LENGTH = 2 * Math.PI * RADIUS;
const URGENT_SHARE = 0.25;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface CountdownRingProps {
  secondsLeft: number;
  totalSeconds: number;
  size?: number;
}

export function CountdownRing({
  secondsLeft,
  totalSeconds,
  size = 72,
}: CountdownRingProps): ReactElement {
  const { colors } = useTheme();
  const count = Math.max(0, Math.ceil(secondsLeft));
  const share = Math.min(1, count / totalSeconds);
  const color = share <= URGENT_SHARE ? 'danger' : 'primary';

  const drawnShare = useSharedValue(share);
  useEffect(() => {
    drawnShare.set(withTiming(share, { duration: 1000, easing: Easing.linear }));
  }, [drawnShare, share]);
  const arc = useAnimatedProps(() => ({ strokeDashoffset: LENGTH * (1 - drawnShare.value) }));

  return (
    <View
      accessible
      role="timer"
      aria-label={t('common.secondsLeft', { count })}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <G fill="none" strokeWidth={9} transform="rotate(-90 50 50)">
          <Circle cx={50} cy={50} r={RADIUS} stroke={colors.divider} />
          <AnimatedCircle
            cx={50}
            cy={50}
            r={RADIUS}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[LENGTH, LENGTH]}
            animatedProps={arc}
          />
        </G>
      </Svg>
      <Text
        weight="bold"
        color={color}
        allowFontScaling={false}
        style={{ fontSize: size * 0.34, lineHeight: size * 0.5 }}
      >
        {count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ ring: { alignItems: 'center', justifyContent: 'center' } });
