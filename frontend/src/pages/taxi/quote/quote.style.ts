import { makeStyles } from '@/theme';

export const useStyles = makeStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 6,
    paddingLeft: 10,
    paddingRight: 14,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    ...shadows.raised,
  },
  stopName: { flexShrink: 1 },
  heading: { rowGap: 0 },
  options: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touch,
    marginVertical: -spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  chosenOptions: { flex: 1 },
  tile: {
    flex: 1,
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.lg,
    borderWidth: 2,
    borderColor: colors.divider,
  },
  selectedTile: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
