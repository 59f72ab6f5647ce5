import { makeStyles } from '@/theme';

export const useStyles = makeStyles(({ colors, fontFamilies, radii, spacing }) => ({
  codeBoxes: { gap: spacing.sm },
  codeBox: {
    flex: 1,
    minWidth: 0,
    height: 58,
    margin: 0,
    padding: 0,
    borderWidth: 1.5,
    borderBottomWidth: 1.5,
    borderRadius: radii.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
    backgroundColor: colors.surface,
    color: colors.heading,
    fontFamily: fontFamilies.bold,
    fontSize: 24,
    fontWeight: 'normal',
  },
}));
