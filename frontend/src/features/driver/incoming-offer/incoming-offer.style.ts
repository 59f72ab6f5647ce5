import { makeStyles } from '@/theme';

export const useStyles = makeStyles(({ colors, radii, shadows, spacing }) => ({
  cover: { position: 'absolute', inset: 0, backgroundColor: colors.surfaceMuted },
  // The map runs on under the card's rounded corners.
  map: { minHeight: 170, marginBottom: -radii.hero },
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
  content: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.sm },
  fare: { fontSize: 44, lineHeight: 52 },
  figure: {
    flex: 1,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.surfaceMuted,
  },
  riderName: { flexShrink: 1 },
  answer: { minWidth: 116 },
  tallAnswer: { minHeight: 64 },
}));
