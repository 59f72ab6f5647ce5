import { makeStyles } from '@/theme';

export const useStyles = makeStyles(({ colors, radii, shadows, spacing }) => ({
  scrim: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  card: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.surface,
    ...shadows.panel,
  },
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xl },
}));
