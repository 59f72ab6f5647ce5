import type { ReactElement } from 'react';
import { View } from 'react-native';

import { makeStyles } from '@/theme';
import { StopDot, type StopKind } from '../stop-dot';

/** Draws a stop's dot on a disc that sets it off from the map. Its middle marks the place. */
export function SmallStopMarker(dot: { kind: StopKind; number?: number }): ReactElement {
  return (
    <View style={useStyles().disc}>
      <StopDot {...dot} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii }) => ({
  disc: { padding: 1, borderRadius: radii.full, backgroundColor: colors.surface },
}));
