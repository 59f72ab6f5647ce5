import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { t } from '@/i18n';
import { makeStyles, useTheme } from '@/theme';
import { Touchable } from './touchable';

const SCORES = [1, 2, 3, 4, 5];

interface StarsProps {
  value: number;
  /** If this is left out, the stars show a rating and cannot be tapped. */
  onChange?: (stars: number) => void;
  size?: number;
}

export function Stars({ value, onChange, size = onChange ? 36 : 18 }: StarsProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const drawStar = (score: number): ReactElement => (
    <Star
      key={score}
      size={size}
      strokeWidth={1.5}
      color={score <= value ? colors.star : colors.outline}
      fill={score <= value ? colors.star : 'none'}
    />
  );

  if (!onChange) {
    return (
      <View
        accessible
        role="img"
        aria-label={t('common.rated', { rating: value })}
        style={styles.shown}
      >
        {SCORES.map(drawStar)}
      </View>
    );
  }
  return (
    <View role="radiogroup" style={styles.choices}>
      {SCORES.map((score) => (
        <Touchable
          key={score}
          accessibilityRole="radio"
          aria-label={t('common.stars', { count: score })}
          aria-checked={score === value}
          onPress={() => onChange(score)}
          style={styles.choice}
        >
          {drawStar(score)}
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ radii, sizes }) => ({
  shown: { flexDirection: 'row', gap: 2 },
  choices: { flexDirection: 'row', justifyContent: 'center' },
  choice: {
    width: sizes.input,
    height: sizes.input,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
}));
