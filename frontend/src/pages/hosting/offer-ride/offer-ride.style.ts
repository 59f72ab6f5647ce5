import { makeStyles } from '@/theme';

/** This is tall enough to keep five stops apart on a route that runs north to south. */
export const MAP_HEIGHT = 220;

export const useStyles = makeStyles(({ colors, radii, sizes, spacing }) => ({
  cardBody: { padding: spacing.lg },
  fill: { flex: 1 },
  stop: { flex: 1, minHeight: sizes.input, paddingVertical: spacing.sm },
  recommended: { padding: spacing.md, borderRadius: radii.md, backgroundColor: colors.primaryTint },
  suggested: { alignSelf: 'center', marginRight: spacing.sm },
  keeps: { padding: spacing.md, borderRadius: radii.md, backgroundColor: colors.primaryTint },
}));
