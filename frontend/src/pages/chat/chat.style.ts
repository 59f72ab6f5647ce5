import { makeStyles } from '../../theme';

export const useStyles = makeStyles(
  ({ colors, fontFamilies, radii, sizes, spacing, typography }) => ({
    thread: { flexGrow: 1, padding: spacing.lg, gap: spacing.sm },
    message: { maxWidth: '82%', gap: 2 },
    myMessage: { alignSelf: 'flex-end', alignItems: 'flex-end' },
    theirMessage: { alignSelf: 'flex-start', alignItems: 'flex-start' },
    bubble: {
      maxWidth: '100%',
      paddingHorizontal: 14,
      paddingVertical: spacing.sm,
      borderRadius: 20,
    },
    myBubble: { backgroundColor: colors.hero, borderBottomRightRadius: 6 },
    theirBubble: {
      backgroundColor: colors.surface,
      borderWidth: 1,
      borderColor: colors.divider,
      borderBottomLeftRadius: 6,
    },
    unsentBubble: { backgroundColor: colors.divider },
    note: { paddingHorizontal: spacing.xs },
    input: {
      flex: 1,
      minHeight: sizes.touch,
      maxHeight: 120,
      paddingHorizontal: spacing.lg,
      paddingTop: 11,
      paddingBottom: 11,
      borderRadius: radii.xl,
      borderWidth: 1,
      borderColor: colors.outline,
      color: colors.heading,
      fontFamily: fontFamilies.regular,
      fontSize: typography.bodyLarge.fontSize,
    },
  }),
);
