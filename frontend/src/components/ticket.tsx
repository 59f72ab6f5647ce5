import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { makeStyles, useTheme } from '@/theme';

const NOTCH = 24;

interface TicketProps {
  /** This is centred above the tear line, and usually holds the total. */
  head: ReactNode;
  children: ReactNode;
}

/** Draws a receipt. Its notches have the page's colour, so put it directly on the page. */
export function Ticket({ head, children }: TicketProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.ticket}>
      <View style={styles.head}>{head}</View>
      <View style={styles.tear}>
        <View style={styles.notch} />
        <View style={styles.dashes}>
          <Svg width="100%" height={2}>
            <Line
              x1={0}
              y1={1}
              x2="100%"
              y2={1}
              stroke={colors.divider}
              strokeWidth={2}
              strokeDasharray="6 6"
            />
          </Svg>
        </View>
        <View style={styles.notch} />
      </View>
      <View style={styles.body}>{children}</View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  ticket: {
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  head: { alignItems: 'center', gap: spacing.xs, padding: spacing.xl, paddingBottom: spacing.md },
  tear: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -1, overflow: 'hidden' },
  notch: {
    width: NOTCH,
    height: NOTCH,
    marginHorizontal: -NOTCH / 2,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.page,
  },
  dashes: { flex: 1, marginHorizontal: 20 },
  body: { gap: spacing.md, padding: 20, paddingTop: spacing.md },
}));
