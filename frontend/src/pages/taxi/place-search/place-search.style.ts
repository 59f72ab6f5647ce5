import { makeStyles } from '@/theme';

export const useStyles = makeStyles(({ colors, radii, sizes, spacing }) => ({
  editor: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  field: { flex: 1, marginLeft: spacing.xs },
  restingField: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceMuted,
  },
  place: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.input,
    paddingLeft: 15,
    borderRadius: radii.md,
  },
  side: { width: sizes.touch },
  options: { marginLeft: 28, marginBottom: -spacing.xs, rowGap: 0 },
  choices: { padding: spacing.lg, paddingTop: spacing.md },
}));
