import { makeStyles } from '@/theme';

export const MAP_HEIGHT = 180;

export const useStyles = makeStyles(({ spacing }) => ({
  journey: { padding: spacing.lg, gap: spacing.md },
}));
