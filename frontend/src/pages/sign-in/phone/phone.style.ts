import { makeStyles } from '@/theme';

export const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  language: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 44,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.heroPanel,
  },
  benefits: { gap: spacing.lg, marginTop: spacing.md },
}));
