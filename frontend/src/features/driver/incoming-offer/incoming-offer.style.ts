import { makeStyles } from '@/theme';

export const useStyles = makeStyles(({ colors, radii, shadows, spacing }) => ({
  layer: { position: 'absolute', inset: 0, justifyContent: 'flex-end' },
  passesTouches: { pointerEvents: 'box-none' },
  scrim: { backgroundColor: colors.scrim },
  card: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.surface,
    ...shadows.panel,
  },
  compactCard: { borderWidth: 2, borderBottomWidth: 0, borderColor: colors.primary },
  summary: { paddingVertical: spacing.sm, paddingHorizontal: spacing.lg },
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
