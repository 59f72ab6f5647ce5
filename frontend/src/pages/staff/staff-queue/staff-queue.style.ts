import { makeStyles } from '@/theme';

export const useStyles = makeStyles(({ colors, radii, sizes, spacing }) => ({
  filters: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  item: { paddingBottom: spacing.md },
  comment: { padding: spacing.md, borderRadius: radii.md, backgroundColor: colors.surfaceMuted },
  upiId: {
    minHeight: sizes.touch,
    paddingLeft: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceMuted,
  },
}));
