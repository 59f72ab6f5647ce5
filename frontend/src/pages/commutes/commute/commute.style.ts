import { makeStyles } from '@/theme';

export const SIGN_SIZE = 24;

export const useStyles = makeStyles(({ colors, radii, sizes, spacing }) => ({
  total: {
    flexShrink: 1,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.heroPanel,
  },
  journey: { padding: spacing.lg, paddingBottom: spacing.md },
  strip: { flexDirection: 'row', padding: spacing.sm },
  stripDay: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
  },
  stripToday: { backgroundColor: colors.primaryTint },
  noSign: { height: SIGN_SIZE },
  chips: { paddingTop: spacing.lg, paddingHorizontal: spacing.lg },
  dayHeading: {
    minHeight: sizes.touch,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    backgroundColor: colors.surfaceMuted,
  },
  dayName: { flex: 1 },
}));
