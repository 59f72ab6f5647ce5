import { makeStyles } from '@/theme';

export const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  figures: { fontVariant: ['tabular-nums'] },
  // When large text wraps the row, the plate goes above the driver so that it stays in view.
  plateFirst: { flexWrap: 'wrap-reverse' },
  driver: { flexGrow: 1, flexBasis: 136 },
  vehicle: { flexShrink: 1 },
  pin: {
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: colors.primaryTint,
  },
  digit: {
    minWidth: 40,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    borderWidth: 1.5,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
}));
