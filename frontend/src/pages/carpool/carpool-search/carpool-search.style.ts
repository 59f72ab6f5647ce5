import { makeStyles } from '@/theme';

export const useStyles = makeStyles(({ colors, radii, sizes, spacing }) => ({
  searchCard: { gap: spacing.xs, paddingTop: spacing.sm, paddingBottom: spacing.md },
  dateAndSeats: { paddingTop: spacing.sm },
  shortcut: { flex: 1, gap: spacing.sm, padding: spacing.md },
  toolbar: {
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  toolbarRow: { paddingLeft: spacing.xs },
  well: {
    flex: 1,
    marginRight: spacing.lg,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.lg,
    backgroundColor: colors.surfaceMuted,
  },
  days: { flex: 1, marginRight: spacing.lg },
  day: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.touch,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  chosenDay: { backgroundColor: colors.primary },
  listHeader: { paddingBottom: spacing.md },
  result: { paddingBottom: spacing.md },
}));
