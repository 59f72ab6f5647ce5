import { makeStyles } from '@/theme';

export const MAP_HEIGHT = 180;

export const useStyles = makeStyles(({ colors, radii, sizes, spacing }) => ({
  cardBody: { padding: spacing.lg },
  fill: { flex: 1 },
  stop: { flex: 1, minHeight: sizes.input },
  moment: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.input,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.md,
    borderColor: colors.outline,
  },
  // The row extends into the card's padding, so that each day is wide enough to tap on a small
  // phone.
  week: { flexDirection: 'row', marginHorizontal: -spacing.sm },
  weekday: { flex: 1, padding: 2, borderRadius: radii.full },
  weekdayDisc: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 40,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceMuted,
  },
  chosenWeekday: { backgroundColor: colors.primary },
  suggested: { alignSelf: 'center', marginRight: spacing.sm },
  wrong: { borderColor: colors.danger },
  keeps: { padding: spacing.md, borderRadius: radii.md, backgroundColor: colors.primaryTint },
}));
