import { makeStyles } from '@/theme';

export const useStyles = makeStyles(({ spacing }) => ({
  item: { marginBottom: spacing.md },
}));
