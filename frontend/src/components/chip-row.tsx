import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
// This ScrollView, unlike React Native's, also scrolls inside a sheet on Android.
import { ScrollView } from 'react-native-gesture-handler';
import { makeStyles } from '@/theme';

interface ChipRowProps {
  children: ReactNode;
  /** Scrolls out through its parent's gutter. Turn it off in a parent that has none. */
  bleed?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ChipRow({ children, bleed = true, style }: ChipRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, bleed && styles.bleed, style]}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  row: { flexGrow: 0, flexShrink: 0 },
  bleed: { marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
