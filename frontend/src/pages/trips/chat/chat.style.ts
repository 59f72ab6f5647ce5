import { makeStyles } from '@/theme';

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
    // The fixed height shrinks the box back to one line after a long message is sent.
    emptyInput: { height: sizes.input },
    input: {
      flex: 1,
      minHeight: sizes.input,
      maxHeight: 120,
      textAlignVertical: 'top',
      paddingHorizontal: spacing.lg,
      paddingTop: 14,
      paddingBottom: spacing.sm,
      borderRadius: radii.xl,
      borderWidth: 1,
      borderColor: colors.outline,
      color: colors.heading,
      fontFamily: fontFamilies.regular,
      fontSize: typography.bodyLarge.fontSize,
    },
  }),
);
