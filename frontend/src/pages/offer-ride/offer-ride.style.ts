import { makeStyles } from '../../theme';

export const MAP_HEIGHT = 180;

export const useStyles = makeStyles(({ colors, radii, sizes, spacing }) => ({
  fields: { gap: spacing.lg },
  cardBody: { padding: spacing.lg },
  fill: { flex: 1 },
  stop: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.input,
  },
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
  suggested: { alignSelf: 'center', marginRight: spacing.sm },
  wrong: { borderColor: colors.danger },
  keeps: { padding: spacing.md, borderRadius: radii.md, backgroundColor: colors.primaryTint },
}));
