import { formatPlate } from '@humraah/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/theme';
import { Text } from './text';

interface NumberPlateProps {
  plate: string;
  /** Taxis in India carry yellow plates, and private cars white ones. */
  taxi?: boolean;
  size?: 'large' | 'small';
}

export function NumberPlate({ plate, taxi, size = 'large' }: NumberPlateProps): ReactElement {
  const styles = useStyles();
  return (
    // The outer row keeps the plate as narrow as its number, in a column too.
    <View style={styles.frame}>
      <View style={[styles.plate, taxi && styles.taxi]}>
        <View style={styles.band} />
        <Text
          variant={size === 'large' ? 'title' : 'badge'}
          weight="bold"
          maxFontSizeMultiplier={1.3}
          style={[styles.number, styles[size]]}
        >
          {formatPlate(plate)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ paints, spacing }) => ({
  frame: { flexDirection: 'row' },
  plate: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: paints.ink,
    backgroundColor: paints.white,
  },
  taxi: { backgroundColor: paints.taxiPlate },
  band: { width: 6, backgroundColor: paints.blue },
  number: { color: paints.ink, letterSpacing: 0.5 },
  large: { paddingVertical: 3, paddingHorizontal: spacing.sm },
  small: { paddingVertical: 1, paddingHorizontal: 6 },
}));
