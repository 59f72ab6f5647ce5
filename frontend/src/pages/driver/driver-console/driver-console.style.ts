import { makeStyles } from '@/theme';

export const useStyles = makeStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  status: {
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.xl,
    backgroundColor: colors.banner,
    ...shadows.raised,
  },
  workingStatus: { backgroundColor: colors.hero },
  method: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceMuted,
  },
  vehicle: { minHeight: sizes.touch, justifyContent: 'center', borderRadius: radii.md },
}));
