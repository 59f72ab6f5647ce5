import { makeStyles } from '@/theme';

export const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  call: { padding: spacing.lg, borderRadius: radii.xl, backgroundColor: colors.danger },
  sos: {
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: colors.danger,
    borderRadius: radii.xl,
    backgroundColor: colors.surface,
  },
  sosContent: { padding: spacing.lg - 2 },
  sosFill: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    backgroundColor: colors.danger,
    opacity: 0.2,
  },
}));
