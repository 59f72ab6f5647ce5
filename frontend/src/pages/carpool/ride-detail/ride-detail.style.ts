import { makeStyles } from '@/theme';

export const useStyles = makeStyles(() => ({
  fill: { flex: 1 },
  seats: { flexGrow: 1 },
}));
