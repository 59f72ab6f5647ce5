import { makeStyles } from '@/theme';

export const useStyles = makeStyles(({ colors, radii, sizes, spacing }) => ({
  list: { padding: spacing.lg },
  header: { paddingBottom: spacing.md },
  day: { paddingBottom: spacing.lg },
  tabs: { overflow: 'hidden', borderRadius: radii.md },

  balance: { padding: spacing.xl },
  disc: {
    position: 'absolute',
    top: -70,
    right: -50,
    width: 180,
    height: 180,
    borderRadius: radii.full,
    borderWidth: 30,
    borderColor: colors.heroPanel,
    opacity: 0.6,
  },
  strip: { flexDirection: 'row', gap: 1 },
  stripAction: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    padding: spacing.sm,
    backgroundColor: colors.heroPanel,
  },
  stripLabel: { flexShrink: 1 },
}));
