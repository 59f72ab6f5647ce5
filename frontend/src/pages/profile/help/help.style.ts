import { makeStyles } from '@/theme';

export const useStyles = makeStyles(({ spacing }) => ({
  rule: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
