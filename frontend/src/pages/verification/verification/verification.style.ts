import { makeStyles } from '@/theme';

export const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  step: { width: 40, height: 6, borderRadius: radii.full, backgroundColor: colors.divider },
  stepDone: { backgroundColor: colors.primary },
  reason: { marginHorizontal: spacing.lg, marginBottom: spacing.lg },
  vehicle: { paddingVertical: spacing.md, paddingLeft: spacing.lg, paddingRight: spacing.sm },
}));
