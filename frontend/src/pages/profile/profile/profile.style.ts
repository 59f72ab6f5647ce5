import { makeStyles } from '@/theme';

export const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  identity: { paddingTop: spacing.sm },
  verified: { marginTop: spacing.xs },
  stats: { paddingVertical: spacing.md, borderRadius: radii.lg, backgroundColor: colors.heroPanel },
  stat: { paddingHorizontal: spacing.xs },
  statLine: { width: 1, backgroundColor: colors.hero },
}));
