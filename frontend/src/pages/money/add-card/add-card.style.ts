import { makeStyles } from '@/theme';

export const useStyles = makeStyles(({ colors, paints, radii, spacing }) => ({
  face: { padding: 20, gap: spacing.lg },
  disc: {
    position: 'absolute',
    top: -90,
    right: -60,
    width: 220,
    height: 220,
    borderRadius: radii.full,
    backgroundColor: colors.heroPanel,
  },
  chip: { width: 40, height: 30, borderRadius: 6, backgroundColor: paints.headlamp },
  number: { letterSpacing: 1.5 },
  holder: { flex: 1, textTransform: 'uppercase' },
  half: { flex: 1 },
}));
