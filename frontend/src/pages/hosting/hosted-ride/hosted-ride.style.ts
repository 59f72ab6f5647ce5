import { makeStyles } from '@/theme';

export const MAP_HEIGHT = 180;

export const useStyles = makeStyles(({ colors, radii, sizes, spacing }) => ({
  cardBody: { padding: spacing.lg },
  passenger: { padding: spacing.sm, borderRadius: radii.md, backgroundColor: colors.page },
  passengerButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touch,
  },
  mainAction: { minHeight: 62 },
}));
