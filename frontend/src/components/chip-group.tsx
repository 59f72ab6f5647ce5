import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/theme';

/** Wraps its chips onto more lines when they do not fit on one. */
export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().group}>{children}</View>;
}

const useStyles = makeStyles(({ spacing }) => ({
  // A chip's touch target already keeps the lines apart.
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
