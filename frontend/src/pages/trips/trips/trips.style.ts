import { makeStyles } from '@/theme';

export const useStyles = makeStyles(({ colors, sizes, spacing }) => ({
  toolbar: { backgroundColor: colors.surface },
  roles: { marginTop: spacing.md, marginBottom: spacing.sm },
  chipDivider: { width: 1, marginVertical: spacing.sm, backgroundColor: colors.divider },
  switch: { paddingLeft: spacing.lg, paddingRight: spacing.lg, paddingVertical: spacing.md },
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
}));
