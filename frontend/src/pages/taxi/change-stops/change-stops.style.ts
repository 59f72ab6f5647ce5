import { makeStyles } from '@/theme';

export const useStyles = makeStyles(({ colors, radii, sizes, spacing }) => ({
  stop: { paddingRight: spacing.xs, borderRadius: radii.md, backgroundColor: colors.surfaceMuted },
  place: { flex: 1, minHeight: sizes.input, paddingLeft: spacing.md, borderRadius: radii.md },
}));
