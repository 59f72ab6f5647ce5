import { makeStyles } from '@/theme';

export const useStyles = makeStyles(() => ({ quickAmount: { flexGrow: 1 } }));
