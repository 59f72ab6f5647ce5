import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';
import { makeStyles } from '@/theme';

const HEIGHT = 6;

interface ProgressBarProps {
  /** The bar is empty at 0 and full at 1. */
  progress: number;
  /** Takes the room that is left in its row. */
  grow?: boolean;
}

/** Screen readers skip the bar, so put it beside text that gives the same figure. */
export function ProgressBar({ progress, grow }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, grow && styles.grow]}>
      <PaperProgressBar progress={progress} style={styles.track} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii }) => ({
  frame: { height: HEIGHT },
  grow: { flex: 1 },
  track: { height: HEIGHT, borderRadius: radii.full, backgroundColor: colors.divider },
}));
