import { makeStyles } from '../../theme';

export const useStyles = makeStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  header: { pointerEvents: 'box-none' },
  greeting: {
    flexShrink: 1,
    marginRight: 'auto',
    padding: spacing.xs,
    paddingRight: spacing.lg,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...shadows.raised,
  },
  greetingWords: { flexShrink: 1 },
  drive: { borderWidth: 1, borderColor: colors.border, ...shadows.raised },
  // Clear of the map's credit line.
  locate: { marginBottom: spacing.lg },
  pickup: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touch,
    marginVertical: -6,
    paddingHorizontal: 15,
    borderRadius: radii.md,
  },
  pickupName: { flex: 1 },
  searchBar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    borderRadius: radii.lg,
    borderWidth: 1.5,
    borderColor: colors.primary,
  },
  whereTo: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 11,
    minHeight: 56,
    paddingLeft: 13,
    borderRadius: radii.lg,
  },
  time: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  recent: { marginHorizontal: -spacing.lg, marginVertical: -spacing.sm },
}));
