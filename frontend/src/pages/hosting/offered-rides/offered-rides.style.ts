import { makeStyles } from '@/theme';

export const useStyles = makeStyles(({ colors, spacing }) => ({
  card: { marginBottom: spacing.md },
  summary: { padding: spacing.lg, gap: spacing.md },
  requests: {
    padding: spacing.lg,
    gap: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  actions: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
