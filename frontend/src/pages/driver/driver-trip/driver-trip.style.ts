import { makeStyles } from '@/theme';

export const useStyles = makeStyles(({ colors, radii, spacing, tones }) => ({
  mainAction: { minHeight: 62 },
  sideAction: { maxWidth: '40%' },
  waiting: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: tones.warning.tint,
  },
  stopwatch: { fontVariant: ['tabular-nums'] },

  pinBox: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 60,
    minHeight: 68,
    borderRadius: radii.md,
    borderWidth: 2,
    borderColor: colors.divider,
  },
  nextPinBox: { borderColor: colors.primary },
  wrongPinBox: { borderColor: colors.danger },
  pinMessage: { minHeight: 24, justifyContent: 'center' },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 62,
    borderRadius: radii.lg,
  },
  digitKey: { backgroundColor: colors.surfaceMuted },
}));
