import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/theme';
import { Text } from './text';

export type StopKind = 'pickup' | 'stop' | 'dropOff';

export function stopKindAt(index: number, stopCount: number): StopKind {
  if (index === 0) return 'pickup';
  return index === stopCount - 1 ? 'dropOff' : 'stop';
}

/** The pickup is a ring and the drop-off is a square, so that colour is not the only sign. */
export function StopDot({ kind, number }: { kind: StopKind; number?: number }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, kind === 'stop' && styles.stop]}>
      {kind === 'stop' ? (
        <Text variant="badge" color="onPrimary" allowFontScaling={false}>
          {number}
        </Text>
      ) : (
        <View style={[styles.end, styles[kind]]} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii }) => ({
  frame: { width: 20, height: 20, alignItems: 'center', justifyContent: 'center' },
  stop: { borderRadius: radii.full, backgroundColor: colors.stop },
  end: { width: 14, height: 14, borderWidth: 4 },
  pickup: { borderRadius: radii.full, borderColor: colors.pickup },
  dropOff: { borderRadius: 3, borderColor: colors.dropOff },
}));
