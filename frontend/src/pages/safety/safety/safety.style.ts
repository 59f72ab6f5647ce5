import { makeStyles } from '@/theme';

export const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  call: { padding: spacing.lg, borderRadius: radii.xl, backgroundColor: colors.danger },
}));
