import { makeStyles } from '@/theme';

export const useStyles = makeStyles(({ colors, radii, sizes, spacing }) => ({
  toolbar: { backgroundColor: colors.surface },
  roles: { marginTop: spacing.md, marginBottom: spacing.sm },
  day: { marginBottom: spacing.sm },
  item: { paddingBottom: spacing.lg },

  body: { padding: spacing.lg, gap: spacing.md },
  picture: { width: sizes.touch, alignItems: 'center' },
  action: {
    minHeight: sizes.input,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.primaryTint,
  },

  liveBar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.hero,
  },
  liveIcon: { padding: spacing.sm, borderRadius: radii.full, backgroundColor: colors.heroPanel },
}));
