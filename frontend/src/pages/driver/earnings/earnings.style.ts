import { makeStyles } from '@/theme';

export const TALLEST_BAR = 96;

export const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  weekTotal: { paddingTop: spacing.lg },
  chart: { flexDirection: 'row', padding: spacing.sm },
  day: { flex: 1, paddingVertical: spacing.sm, borderRadius: radii.md, justifyContent: 'flex-end' },
  chosenDay: { backgroundColor: colors.primaryTint },
  bar: { width: 24, minHeight: 3, borderRadius: spacing.xs, backgroundColor: colors.primary },
  emptyBar: { backgroundColor: colors.divider },
  figure: {
    flexGrow: 1,
    flexBasis: '40%',
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceMuted,
  },
}));
