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
  banner: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    borderWidth: 2,
    borderTopWidth: 0,
    borderBottomLeftRadius: radii.xl,
    borderBottomRightRadius: radii.xl,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
    ...shadows.panel,
  },
  summary: { paddingVertical: spacing.sm },
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xl },
  fare: { fontSize: 56, lineHeight: 66 },
  figure: {
    flex: 1,
    padding: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.surfaceMuted,
  },
  riderName: { flexShrink: 1 },
  answer: { minWidth: 116 },
  tallAnswer: { minHeight: 64 },
}));
